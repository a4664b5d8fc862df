import {ActionIcon, Popover} from '@mantine/core';
import {DatePicker} from '@mantine/dates';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {MAX_DATE, MIN_DATE} from '@smetka/domain/limits';
import {CalendarDays} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

/** An icon button that opens a month of dates. `date` is YYYY-MM-DD or null. */
const DatePickerButton = ({date, onPick, ...buttonProps}) => {
  const {t} = useTranslation();
  const {today} = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  const handlePick = pickedDate => {
    onPick(pickedDate);
    setIsOpen(false);
  };

  return (
    <Popover
      opened={isOpen}
      onChange={setIsOpen}
      position="bottom-end"
      trapFocus
      returnFocus>
      <Popover.Target>
        <ActionIcon
          aria-label={t('web.datePicker.open')}
          title={t('web.datePicker.open')}
          onClick={() => setIsOpen(!isOpen)}
          {...buttonProps}>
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
};

export default DatePickerButton;
