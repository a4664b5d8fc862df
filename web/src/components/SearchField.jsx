import {CloseButton, TextInput} from '@mantine/core';
import {Search} from 'lucide-react';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

const SearchField = ({value, onChange, label, ...inputProps}) => {
  const {t} = useTranslation();
  const inputRef = useRef(null);
  const handleClear = () => {
    inputRef.current.focus();
    onChange('');
  };
  return (
    <TextInput
      ref={inputRef}
      role="searchbox"
      inputMode="search"
      autoComplete="off"
      aria-label={label}
      placeholder={label}
      value={value}
      onChange={event => onChange(event.target.value)}
      leftSection={<Search size={16} />}
      rightSection={
        value && (
          <CloseButton aria-label={t('common.clear')} onClick={handleClear} />
        )
      }
      {...inputProps}
    />
  );
};

export default SearchField;
