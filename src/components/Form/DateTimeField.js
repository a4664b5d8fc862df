import {useAdapters} from '@smetka/core/hooks/useAdapters';
import {useFormField} from '@smetka/core/hooks/useFormField';
import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import useTheme from '~theme/useTheme';
import PickerButton from './PickerButton';

/** The part that DateField and TimeField share. iOS shows the picker inline, so the field needs the full width. */
const DateTimeField = ({
  name,
  mode,
  isOptional,
  formatValue,
  convertToInstant,
  convertFromInstant,
  ...buttonProps
}) => {
  const {t, i18n} = useTranslation();
  const {isDark} = useTheme();
  const {DateTimePicker} = useAdapters();
  const {value, onChange, errorText} = useFormField(
    useFormContext().control,
    name,
  );
  const [isOpen, setIsOpen] = useState(false);

  const handleConfirm = instant => {
    setIsOpen(false);
    onChange(convertFromInstant(instant));
  };

  return (
    <PickerButton
      {...buttonProps}
      text={value && formatValue(value)}
      errorText={errorText}
      isOpen={isOpen}
      onPress={() => setIsOpen(!isOpen)}
      onClear={isOptional ? () => onChange(null) : undefined}>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={convertToInstant(value)}
          language={i18n.language}
          isDark={isDark}
          title={buttonProps.label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </PickerButton>
  );
};

export default DateTimeField;
