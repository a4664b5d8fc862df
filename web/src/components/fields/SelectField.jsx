import {Select} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {useChoiceProps} from './useChoiceProps';

const SelectField = ({control, name, options, ...inputProps}) => {
  const {t} = useTranslation();
  const field = useChoiceProps(control, name, options);
  return (
    <Select
      allowDeselect={false}
      checkIconPosition="right"
      nothingFoundMessage={t('common.noResults.title')}
      {...field}
      {...inputProps}
    />
  );
};

export default SelectField;
