// Calendar periods and the arrangement of overlapping visits. A `view` is one of CALENDAR_VIEWS.
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonth,
  getMonthRange,
  getWeekStart,
  isValidDate,
} from './dates.js';
import {MIN_DATE} from './limits.js';

export const CALENDAR_VIEWS = ['month', 'week', 'day'];
export const WEEK_DAY_COUNT = 7;

/** Returns the first and last date of the period that contains `date`. */
export function getPeriodRange(view, date) {
  if (view === 'month') {
    return getMonthRange(getMonth(date));
  }
  if (view === 'week') {
    const startDate = getWeekStart(date);
    return {startDate, endDate: addDays(startDate, WEEK_DAY_COUNT - 1)};
  }
  return {startDate: date, endDate: date};
}

/** Returns the range of the whole weeks that cover the month of `date`. */
export function getMonthGridRange(date) {
  const {startDate, endDate} = getPeriodRange('month', date);
  return {
    startDate: getWeekStart(startDate),
    endDate: getPeriodRange('week', endDate).endDate,
  };
}

/** Returns an integer that grows by 1 from each period to the next. */
export function getPeriodIndex(view, date) {
  if (view === 'month') {
    const [year, month] = date.split('-').map(Number);
    return year * 12 + month;
  }
  const dayIndex = countDaysBetween(getWeekStart(MIN_DATE), date);
  return view === 'week' ? Math.floor(dayIndex / WEEK_DAY_COUNT) : dayIndex;
}

/** Returns the same day `periodCount` periods later. In a shorter month, that is its last day. */
export function addPeriods(view, date, periodCount) {
  if (view === 'month') {
    const month = addMonths(getMonth(date), periodCount);
    const sameDay = `${month}-${date.slice(8)}`;
    return isValidDate(sameDay) ? sameDay : getMonthRange(month).endDate;
  }
  return addDays(date, periodCount * (view === 'week' ? WEEK_DAY_COUNT : 1));
}

export function listDates(startDate, endDate) {
  return Array.from(
    {length: countDaysBetween(startDate, endDate) + 1},
    (_, dayIndex) => addDays(startDate, dayIndex),
  );
}

/**
 * Puts overlapping intervals side by side.
 * @param {{top: number, bottom: number}[]} intervals Sorted by `top`.
 * @returns Each interval with its `laneIndex` and the `laneCount` of its cluster of overlaps.
 */
export function assignLanes(intervals) {
  let laneBottoms = [];
  const assignments = intervals.map(interval => {
    const isFree = bottom => bottom <= interval.top;
    if (laneBottoms.every(isFree)) {
      laneBottoms = [];
    }
    const freeIndex = laneBottoms.findIndex(isFree);
    const laneIndex = freeIndex === -1 ? laneBottoms.length : freeIndex;
    laneBottoms[laneIndex] = interval.bottom;
    return {interval, laneIndex, clusterLanes: laneBottoms};
  });
  return assignments.map(({interval, laneIndex, clusterLanes}) => ({
    ...interval,
    laneIndex,
    laneCount: clusterLanes.length,
  }));
}
