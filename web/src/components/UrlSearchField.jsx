import {useState} from 'react';
import SearchField from './SearchField';

/** A SearchField whose `value` is in the URL. The URL changes asynchronously, and an input that followed it would lose its caret position. */
const UrlSearchField = ({value, onChange, ...fieldProps}) => {
  const [typedText, setTypedText] = useState(null);
  const handleChange = text => {
    setTypedText(text);
    onChange(text);
  };
  return (
    <SearchField
      value={typedText ?? value}
      onChange={handleChange}
      onBlur={() => setTypedText(null)}
      {...fieldProps}
    />
  );
};

export default UrlSearchField;
