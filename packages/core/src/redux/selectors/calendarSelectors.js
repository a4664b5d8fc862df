import {createSelector} from '@reduxjs/toolkit';
import {listDates} from '@smetka/domain/calendar';
import {groupBy, sortBy} from '@smetka/domain/collections';
import {listScheduleItems} from '@smetka/domain/device/scheduleItems';
import {getDateRangeTimes} from '@smetka/domain/visits';
import {createChunkedSelector} from './chunkedSelector.js';
import {selectListedGroupChunks} from './recordSelectors.js';
import {filterOverlappingRows, selectVisitsInRange} from './visitSelectors.js';

/**
 * @typedef {{id: string, kind: 'deadline' | 'task', date: string, order: object, task?: object}} DueItem
 * @typedef {{date: string, visitRows: import('./visitSelectors.js').VisitRow[], dueItems: DueItem[]}} CalendarDay
 */

const selectStartDate = (_state, startDate) => startDate;
const selectEndDate = (_state, _startDate, endDate) => endDate;

const selectUnsortedDueItems = createChunkedSelector(
  [selectListedGroupChunks, selectStartDate, selectEndDate],
  (groups, startDate, endDate) =>
    listScheduleItems(
      groups.map(({order, tasks}) => ({order, tasks, visits: []})),
      startDate,
      endDate,
    ),
);

/** `(state, startDate, endDate)` returns the deadlines, then the open tasks, of those dates. */
export const selectDueItemsInRange = createSelector(
  [selectUnsortedDueItems],
  items => sortBy(items, ({kind, id}) => `${kind}/${id}`),
);

const selectDueItemsByDate = createSelector([selectDueItemsInRange], items =>
  groupBy(items, item => item.date),
);

/** `(state, startDate, endDate)` returns one CalendarDay for each date. */
export const selectCalendarDays = createSelector(
  [selectVisitsInRange, selectDueItemsByDate, selectStartDate, selectEndDate],
  (visitRows, dueItemsByDate, startDate, endDate) =>
    listDates(startDate, endDate).map(date => ({
      date,
      visitRows: filterOverlappingRows(
        visitRows,
        getDateRangeTimes(date, date),
      ),
      dueItems: dueItemsByDate.get(date) ?? [],
    })),
);
