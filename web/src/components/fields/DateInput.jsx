// Mantine's DateInput keeps the previous date when the text is invalid. This one reports the text.
import {useFormat} from '@smetka/core/hooks/useFormat';
import {isValidDate} from '@smetka/domain/dates';
import {useTranslation} from 'react-i18next';
import DatePickerButton from '../DatePickerButton';
import ParsedInput from './ParsedInput';
import {formatDateText, parseDateText} from './dateTimeText';

/** `value` is a YYYY-MM-DD date, null for blank text, or the text itself when it is not a date. */
const DateInput = ({value, onChange, ...inputProps}) => {
  const {t} = useTranslation();
  const {today} = useFormat();
  // Tab goes to the next field, because a keyboard user types the date.
  const picker = (
    <DatePickerButton
      date={isValidDate(value) ? value : null}
      disabled={inputProps.disabled}
      tabIndex={-1}
      onPick={onChange}
    />
  );

  return (
    <ParsedInput
      value={value}
      onChange={onChange}
      parseText={text => parseDateText(text, today)}
      formatValue={formatDateText}
      placeholder={t('web.datePlaceholder')}
      rightSection={picker}
      {...inputProps}
    />
  );
};

export default DateInput;
