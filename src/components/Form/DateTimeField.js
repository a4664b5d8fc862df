import {useAdapters} from '@smetka/core/hooks/useAdapters';
import {useFormField} from '@smetka/core/hooks/useFormField';
import {useRef, useState} from 'react';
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
  const initialValueRef = useRef(value);

  const handlePress = () => {
    initialValueRef.current = value;
    setIsOpen(!isOpen);
  };
  // Save stays enabled beside the inline picker, so the form must hold the value that it shows.
  const handleChange = instant => onChange(convertFromInstant(instant));
  const handleConfirm = instant => {
    setIsOpen(false);
    handleChange(instant);
  };
  const handleCancel = () => {
    setIsOpen(false);
    if (value !== initialValueRef.current) {
      onChange(initialValueRef.current);
    }
  };
  const handleClear = () => {
    setIsOpen(false);
    onChange(null);
  };

  return (
    <PickerButton
      {...buttonProps}
      text={value && formatValue(value)}
      errorText={errorText}
      isOpen={isOpen}
      onPress={handlePress}
      onClear={isOptional ? handleClear : undefined}>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={convertToInstant(value)}
          language={i18n.language}
          isDark={isDark}
          title={buttonProps.label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onChange={handleChange}
          onConfirm={handleConfirm}
          onCancel={handleCancel}
        />
      )}
    </PickerButton>
  );
};

export default DateTimeField;
