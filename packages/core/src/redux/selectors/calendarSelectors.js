import {createSelector} from '@reduxjs/toolkit';
import {listDates} from '@smetka/domain/calendar';
import {sortBy} from '@smetka/domain/collections';
import {listScheduleItems} from '@smetka/domain/device/scheduleItems';
import {MIN_DATE} from '@smetka/domain/limits';
import {getDateRangeTimes} from '@smetka/domain/visits';
import {memoizeByObject} from '../../memoize.js';
import {selectListedOrderGroups} from './recordSelectors.js';
import {filterOverlappingRows, selectVisitsInRange} from './visitSelectors.js';

/**
 * @typedef {{id: string, kind: 'deadline' | 'task', date: string, order: object, task?: object}} DueItem
 * @typedef {{date: string, visitRows: import('./visitSelectors.js').VisitRow[], dueItems: DueItem[]}} CalendarDay
 */

const getDueItems = memoizeByObject(group =>
  listScheduleItems([{...group, visits: []}], MIN_DATE).map(item => ({
    ...item,
    id: (item.task ?? item.order).id,
  })),
);

const selectDueItems = createSelector([selectListedOrderGroups], groups =>
  groups.flatMap(getDueItems),
);

const selectStartDate = (_state, startDate) => startDate;
const selectEndDate = (_state, _startDate, endDate) => endDate;

/** `(state, startDate, endDate)` returns the deadlines, then the open tasks, of those dates. */
export const selectDueItemsInRange = createSelector(
  [selectDueItems, selectStartDate, selectEndDate],
  (items, startDate, endDate) =>
    sortBy(
      items.filter(({date}) => date >= startDate && date <= endDate),
      ({kind, id}) => `${kind}/${id}`,
    ),
);

/** `(state, startDate, endDate)` returns one CalendarDay for each date. */
export const selectCalendarDays = createSelector(
  [selectVisitsInRange, selectDueItemsInRange, selectStartDate, selectEndDate],
  (visitRows, dueItems, startDate, endDate) =>
    listDates(startDate, endDate).map(date => ({
      date,
      visitRows: filterOverlappingRows(
        visitRows,
        getDateRangeTimes(date, date),
      ),
      dueItems: dueItems.filter(item => item.date === date),
    })),
);
