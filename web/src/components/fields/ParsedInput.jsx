import {TextInput} from '@mantine/core';
import {useState} from 'react';

/** Reports the parsed value on every keystroke, and shows the text as typed until focus leaves. */
const ParsedInput = ({
  value,
  onChange,
  onBlur,
  parseText,
  formatValue = String,
  ...inputProps
}) => {
  const [typedText, setTypedText] = useState(null);

  const handleChange = ({target}) => {
    setTypedText(target.value);
    onChange(parseText(target.value));
  };
  const handleBlur = event => {
    setTypedText(null);
    onBlur?.(event);
  };

  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      value={typedText ?? formatValue(value ?? '')}
      onChange={handleChange}
      onBlur={handleBlur}
      {...inputProps}
    />
  );
};

export default ParsedInput;
