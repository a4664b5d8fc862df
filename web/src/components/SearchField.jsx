import {CloseButton, TextInput} from '@mantine/core';
import {Search} from 'lucide-react';
import {useTranslation} from 'react-i18next';

const SearchField = ({value, onChange, label, ...inputProps}) => {
  const {t} = useTranslation();
  return (
    <TextInput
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
          <CloseButton
            aria-label={t('common.clear')}
            onClick={() => onChange('')}
          />
        )
      }
      {...inputProps}
    />
  );
};

export default SearchField;
