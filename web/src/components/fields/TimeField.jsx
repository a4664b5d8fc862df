import {Clock} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import ParsedInput from './ParsedInput';
import {parseTimeText} from './dateTimeText';
import {useInputProps} from './useInputProps';

const TimeField = ({control, name, ...inputProps}) => {
  const {t} = useTranslation();
  const field = useInputProps(control, name);
  return (
    <ParsedInput
      parseText={parseTimeText}
      placeholder={t('web.timePlaceholder')}
      rightSection={<Clock size={18} />}
      rightSectionPointerEvents="none"
      {...field}
      {...inputProps}
    />
  );
};

export default TimeField;
