import {Button, Group} from '@mantine/core';
import {CalendarCheck, ChevronLeft, ChevronRight} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import DatePickerButton from '../../components/DatePickerButton';
import IconButton from '../../components/IconButton';

const PeriodButtons = ({
  calendar: {view, date, selectDate, shiftPeriod, selectToday},
  isCompact,
}) => {
  const {t} = useTranslation();
  return (
    <Group gap={6} wrap="nowrap" flex="none">
      {!isCompact && (
        <DatePickerButton
          variant="default"
          size="input-md"
          date={date}
          onPick={selectDate}
        />
      )}
      <IconButton
        size="input-md"
        icon={ChevronLeft}
        label={t(`calendar.previous.${view}`)}
        onClick={() => shiftPeriod(-1)}
      />
      {isCompact ? (
        <IconButton
          size="input-md"
          icon={CalendarCheck}
          label={t('calendar.showToday')}
          onClick={selectToday}
        />
      ) : (
        <Button variant="default" onClick={selectToday}>
          {t('common.today')}
        </Button>
      )}
      <IconButton
        size="input-md"
        icon={ChevronRight}
        label={t(`calendar.next.${view}`)}
        onClick={() => shiftPeriod(1)}
      />
    </Group>
  );
};

export default PeriodButtons;
