// Mantine's DateInput keeps the previous date when the text is invalid. This one reports the text.
import {ActionIcon, Popover} from '@mantine/core';
import {DatePicker} from '@mantine/dates';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {isValidDate} from '@smetka/domain/dates';
import {MAX_DATE, MIN_DATE} from '@smetka/domain/limits';
import {CalendarDays} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ParsedInput from './ParsedInput';
import {formatDateText, parseDateText} from './dateTimeText';

/** `value` is a YYYY-MM-DD date, null for blank text, or the text itself when it is not a date. */
const DateInput = ({value, onChange, ...inputProps}) => {
  const {t} = useTranslation();
  const {today} = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = isValidDate(value) ? value : null;

  const handlePick = pickedDate => {
    onChange(pickedDate);
    setIsPickerOpen(false);
  };

  const picker = (
    <Popover
      opened={isPickerOpen}
      onChange={setIsPickerOpen}
      position="bottom-end"
      trapFocus
      returnFocus>
      <Popover.Target>
        <ActionIcon
          aria-label={t('web.datePicker.open')}
          disabled={inputProps.disabled}
          onClick={() => setIsPickerOpen(!isPickerOpen)}>
          <CalendarDays size={18} />
        </ActionIcon>
      </Popover.Target>
      <Popover.Dropdown>
        <DatePicker
          value={date}
          defaultDate={date ?? today}
          minDate={MIN_DATE}
          maxDate={MAX_DATE}
          highlightToday
          previousLabel={t('web.datePicker.previous')}
          nextLabel={t('web.datePicker.next')}
          onChange={handlePick}
        />
      </Popover.Dropdown>
    </Popover>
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
