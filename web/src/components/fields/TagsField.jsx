import {TagsInput} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {useInputProps} from './useInputProps';

const TagsField = ({control, name, suggestions, ...inputProps}) => {
  const {t} = useTranslation();
  const field = useInputProps(control, name);
  return (
    <TagsInput
      label={t('common.tags.label')}
      placeholder={t('common.tags.placeholder')}
      data={[...new Set(suggestions)]}
      {...field}
      {...inputProps}
    />
  );
};

export default TagsField;
