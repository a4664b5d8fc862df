import {ActionIcon, Button, Group} from '@mantine/core';
import {CalendarCheck, ChevronLeft, ChevronRight} from 'lucide-react';
import {useTranslation} from 'react-i18next';

const IconButton = ({icon: Icon, label, onClick}) => (
  <ActionIcon
    variant="default"
    size="input-md"
    aria-label={label}
    onClick={onClick}>
    <Icon size={18} />
  </ActionIcon>
);

const PeriodButtons = ({
  calendar: {view, shiftPeriod, selectToday},
  isCompact,
}) => {
  const {t} = useTranslation();
  return (
    <Group gap={6} wrap="nowrap" flex="none">
      <IconButton
        icon={ChevronLeft}
        label={t(`calendar.previous.${view}`)}
        onClick={() => shiftPeriod(-1)}
      />
      {isCompact ? (
        <IconButton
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
        icon={ChevronRight}
        label={t(`calendar.next.${view}`)}
        onClick={() => shiftPeriod(1)}
      />
    </Group>
  );
};

export default PeriodButtons;
