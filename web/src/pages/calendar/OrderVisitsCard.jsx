import {ActionIcon, Button, Text, UnstyledButton} from '@mantine/core';
import {splitOrderVisits} from '@smetka/core/hooks/calendar/calendarItems';
import {useVisitFormat} from '@smetka/core/hooks/calendar/useVisitFormat';
import {getLocalDate} from '@smetka/domain/dates';
import {ChevronDown, ChevronUp, Plus} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import classes from './OrderVisitsCard.module.css';
import VisitModal from './VisitModal';

// A longer history is collapsed.
const MAX_SHOWN_PAST_COUNT = 2;

const OrderVisitsCard = ({group, onOpenEditor}) => {
  const {t} = useTranslation();
  const {formatDay, formatHours} = useVisitFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const {upcomingRows, pastRows} = splitOrderVisits(group);
  const isCollapsible = pastRows.length > MAX_SHOWN_PAST_COUNT;

  const editVisit = visitId =>
    onOpenEditor(VisitModal, {orderId: group.order.id, visitId});
  const renderRow = ({id, visit}, isPast) => (
    <UnstyledButton
      key={id}
      className={classes.row}
      mod={{past: isPast}}
      onClick={() => editVisit(id)}>
      <span className={classes.day}>
        {formatDay(getLocalDate(visit.starts_at))}
      </span>{' '}
      <SyncStatusLabel record={visit} isCompact />
      <span className={classes.hours}>{formatHours(visit)}</span>
    </UnstyledButton>
  );

  return (
    <Card
      isFlush
      title={t('visits.title')}
      action={
        <ActionIcon
          variant="subtle"
          my={-8}
          mr={-8}
          aria-label={t('visits.addLabel')}
          onClick={() => editVisit()}>
          <Plus size={20} />
        </ActionIcon>
      }>
      {upcomingRows.length + pastRows.length === 0 && (
        <Text size="sm" c="dimmed" px="md" pb="xs">
          {t('visits.empty.message')}
        </Text>
      )}
      {upcomingRows.map(row => renderRow(row, false))}
      {isCollapsible && (
        <Button
          variant="subtle"
          color="neutral"
          size="compact-sm"
          mx={8}
          aria-expanded={isExpanded}
          rightSection={
            isExpanded ? <ChevronUp size={16} /> : <ChevronDown size={16} />
          }
          onClick={() => setIsExpanded(!isExpanded)}>
          {t('visits.showPast', {total: pastRows.length})}
        </Button>
      )}
      {(isExpanded || !isCollapsible) &&
        pastRows.map(row => renderRow(row, true))}
    </Card>
  );
};

export default OrderVisitsCard;
