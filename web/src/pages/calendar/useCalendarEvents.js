import {
  describeDueItem,
  getVisitTone,
} from '@smetka/core/hooks/calendar/calendarItems';
import {selectDueItemsInRange} from '@smetka/core/redux/selectors/calendarSelectors';
import {selectVisitsInRange} from '@smetka/core/redux/selectors/visitSelectors';
import {getMonthGridRange, getPeriodRange} from '@smetka/domain/calendar';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {getToneStyle} from '../../components/toneStyle';

function getEventColors(tone) {
  const {color, background} = getToneStyle(tone);
  return {color: background, contrastColor: color};
}

const buildVisitEvent = row => ({
  id: row.id,
  title: row.group.order.title,
  start: row.visit.starts_at,
  end: row.visit.ends_at,
  editable: true,
  extendedProps: {order: row.group.order, visit: row.visit},
  ...getEventColors(getVisitTone(row)),
});

function buildDueEvent(item, t) {
  const {title, tone} = describeDueItem(item, t);
  return {
    id: item.id,
    title,
    start: item.date,
    allDay: true,
    extendedProps: {order: item.order, task: item.task},
    ...getEventColors(tone),
  };
}

/** Returns FullCalendar's events for the period. `extendedProps` has the `order` and its `visit` or `task`, if any. */
export function useCalendarEvents(view, date) {
  const {t} = useTranslation();
  const {startDate, endDate} =
    view === 'month' ? getMonthGridRange(date) : getPeriodRange(view, date);
  const visitRows = useSelector(state =>
    selectVisitsInRange(state, startDate, endDate),
  );
  const dueItems = useSelector(state =>
    selectDueItemsInRange(state, startDate, endDate),
  );
  return useMemo(
    () => [
      ...visitRows.map(buildVisitEvent),
      ...dueItems.map(item => buildDueEvent(item, t)),
    ],
    [dueItems, t, visitRows],
  );
}
