// Visits by time. A cancelled order's visits appear only in that order.
import {createSelector} from '@reduxjs/toolkit';
import {sortBy} from '@smetka/domain/collections';
import {MAX_DATE} from '@smetka/domain/limits';
import {getDateRangeTimes} from '@smetka/domain/visits';
import {memoizeByObject} from '../../memoize.js';
import {createChunkedSelector} from './chunkedSelector.js';
import {getListedRecords, selectListedGroupChunks} from './recordSelectors.js';

/**
 * A row keeps its identity while its order group does.
 * @typedef {{id: string, visit: object, group: object, startMs: number, endMs: number}} VisitRow
 */

const sortByStart = rows => sortBy(rows, row => row.startMs);

/** Returns the VisitRows of one order group, in time order. */
export const getVisitRows = memoizeByObject(group =>
  sortByStart(
    getListedRecords(group, 'visits').map(visit => ({
      id: visit.id,
      visit,
      group,
      startMs: Date.parse(visit.starts_at),
      endMs: Date.parse(visit.ends_at),
    })),
  ),
);

/** Returns the `rows` that share any time with `times`, in time order. */
export function filterOverlappingRows(rows, times) {
  const startMs = Date.parse(times.starts_at);
  const endMs = Date.parse(times.ends_at);
  return sortByStart(
    rows.filter(row => row.startMs < endMs && row.endMs > startMs),
  );
}

// Stored timestamps have this format, so they compare as text.
const normalizeTimestamp = timestamp => new Date(timestamp).toISOString();

const selectUnsortedVisitsBetween = createChunkedSelector(
  [
    selectListedGroupChunks,
    (_state, startsAt) => normalizeTimestamp(startsAt),
    (_state, _startsAt, endsAt) => normalizeTimestamp(endsAt),
  ],
  (groups, startsAt, endsAt) => {
    const isOverlapping = visit =>
      visit.ends_at > startsAt && visit.starts_at < endsAt;
    return groups
      .filter(
        group =>
          group.order.status !== 'cancelled' &&
          getListedRecords(group, 'visits').some(isOverlapping),
      )
      .flatMap(getVisitRows)
      .filter(row => isOverlapping(row.visit));
  },
);

/** `(state, startsAt, endsAt)` returns the VisitRows that overlap the two ISO timestamps. */
export const selectVisitsBetween = createSelector(
  [selectUnsortedVisitsBetween],
  sortByStart,
);

/** Returns the VisitRows of the local dates `startDate` to `endDate`, including a visit that started earlier. */
export function selectVisitsInRange(state, startDate, endDate) {
  const times = getDateRangeTimes(startDate, endDate);
  return selectVisitsBetween(state, times.starts_at, times.ends_at);
}

export const selectVisitsOnDate = (state, date) =>
  selectVisitsInRange(state, date, date);

/** `(state, date)` returns the VisitRows that start after the local `date`, in time order. */
export const selectVisitsAfterDate = createSelector(
  [
    (state, date) => selectVisitsInRange(state, date, MAX_DATE),
    (_state, date) => date,
  ],
  (rows, date) => {
    const dayEndMs = Date.parse(getDateRangeTimes(date, date).ends_at);
    return rows.filter(row => row.startMs >= dayEndMs);
  },
);
