import {
  describeDueItem,
  getVisitTone,
} from '@smetka/core/hooks/calendar/calendarItems';
import {selectDueItemsInRange} from '@smetka/core/redux/selectors/calendarSelectors';
import {selectClientsById} from '@smetka/core/redux/selectors/recordSelectors';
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

const buildVisitEvent = (row, clientsById) => ({
  id: row.id,
  title: row.group.order.title,
  start: row.visit.starts_at,
  end: row.visit.ends_at,
  editable: true,
  extendedProps: {
    order: row.group.order,
    client: clientsById.get(row.group.order.client_id),
    visit: row.visit,
  },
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

/** Returns FullCalendar's events for the period. `extendedProps` has the `order` and its `task`, or its `visit` and `client`. */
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
  const clientsById = useSelector(selectClientsById);
  return useMemo(
    () => [
      ...visitRows.map(row => buildVisitEvent(row, clientsById)),
      ...dueItems.map(item => buildDueEvent(item, t)),
    ],
    [clientsById, dueItems, t, visitRows],
  );
}
