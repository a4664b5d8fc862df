import {
  describeDueItem,
  getVisitTone,
} from '@smetka/core/hooks/calendar/calendarItems';
import {useCalendarDays} from '@smetka/core/hooks/calendar/useCalendar';
import {useVisitFormat} from '@smetka/core/hooks/calendar/useVisitFormat';
import {getPeriodRange} from '@smetka/domain/calendar';
import {joinDetails} from '@smetka/domain/text';
import {getDefaultVisitStart} from '@smetka/domain/visits';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {useTranslation} from 'react-i18next';
import {
  IconTile,
  ListCard,
  ListRow,
  SectionTitle,
  SyncStatusLabel,
} from '~components/Common';
import {DUE_ITEM_ICONS} from './dueItemIcons';

/** The visits, deadlines and tasks of `date`. */
const DayAgenda = ({date, isDownloading, actions}) => {
  const {t} = useTranslation();
  const {formatDay, formatHours} = useVisitFormat();
  const [{visitRows, dueItems}] = useCalendarDays(getPeriodRange('day', date));
  const isEmpty = visitRows.length + dueItems.length === 0;

  const renderVisit = row => (
    <ListRow
      key={row.id}
      leading={<IconTile icon={CalendarClock} tone={getVisitTone(row)} />}
      title={row.group.order.title}
      subtitle={joinDetails([
        formatHours(row.visit, date),
        row.group.order.address,
      ])}
      hasChevron
      onPress={() => actions.openVisit(row.visit)}>
      <SyncStatusLabel record={row.visit} />
    </ListRow>
  );

  const renderDueItem = item => {
    const {title, subtitle, tone} = describeDueItem(item, t);
    return (
      <ListRow
        key={item.id}
        leading={<IconTile icon={DUE_ITEM_ICONS[item.kind]} tone={tone} />}
        title={title}
        subtitle={subtitle}
        hasChevron
        onPress={() => actions.openDueItem(item)}
      />
    );
  };

  if (isEmpty && isDownloading) {
    return null;
  }
  return (
    <>
      <SectionTitle title={formatDay(date)} />
      <ListCard>
        {visitRows.map(renderVisit)}
        {dueItems.map(renderDueItem)}
        {isEmpty && (
          <ListRow
            leading={<IconTile icon={CalendarPlus} tone="warning" />}
            title={t('visits.addLabel')}
            subtitle={t('calendar.freeDay')}
            hasChevron
            onPress={() => actions.addVisit(getDefaultVisitStart(date))}
          />
        )}
      </ListCard>
    </>
  );
};

export default DayAgenda;
