// The Android date and time picker: a native dialog.
import DatePicker from 'react-native-date-picker';
import {LOCALES} from '@smetka/domain/dateFormats';

const DateTimePicker = ({
  mode,
  value,
  language,
  isDark,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) => (
  <DatePicker
    modal
    open
    mode={mode}
    date={value}
    locale={LOCALES[language]}
    // Both locales use 24-hour time.
    is24hourSource="locale"
    theme={isDark ? 'dark' : 'light'}
    title={title}
    confirmText={confirmLabel}
    cancelText={cancelLabel}
    onConfirm={onConfirm}
    onCancel={onCancel}
  />
);

export default DateTimePicker;
