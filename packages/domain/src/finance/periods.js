// The periods that Finances reports on.
import {addMonths, getMonth, getMonthRange} from '../dates.js';

/**
 * @typedef {object} Period Includes both of its dates.
 * @property {string} startDate
 * @property {string} endDate
 * @property {string | null} month Null for a custom range.
 */

const TREND_MONTH_COUNT = 12;
const QUARTER_MONTH_COUNT = 3;

export function buildMonthPeriod(month) {
  return {...getMonthRange(month), month};
}

export function buildRangePeriod({startDate, endDate}) {
  return {startDate, endDate, month: null};
}

/** Returns the month `monthCount` months after `period`, or null when `period` is a custom range. */
export function shiftMonthPeriod({month}, monthCount) {
  return month && buildMonthPeriod(addMonths(month, monthCount));
}

export function isMonthInPeriod(month, {startDate, endDate}) {
  return month >= getMonth(startDate) && month <= getMonth(endDate);
}

/** Returns `monthCount` consecutive months that start with `firstMonth`. */
export function listMonths(firstMonth, monthCount) {
  return Array.from({length: monthCount}, (_, index) =>
    addMonths(firstMonth, index),
  );
}

function buildMonthsPeriod(firstMonth, monthCount) {
  return buildRangePeriod({
    startDate: getMonthRange(firstMonth).startDate,
    endDate: getMonthRange(addMonths(firstMonth, monthCount - 1)).endDate,
  });
}

/** Returns the ranges that an accountant usually asks for, by name. */
export function getPresetPeriods(today) {
  const month = getMonth(today);
  const monthIndex = Number(month.slice(5)) - 1;
  const quarterStart = addMonths(month, -(monthIndex % QUARTER_MONTH_COUNT));
  const yearStart = addMonths(month, -monthIndex);
  return {
    currentQuarter: buildMonthsPeriod(quarterStart, QUARTER_MONTH_COUNT),
    previousQuarter: buildMonthsPeriod(
      addMonths(quarterStart, -QUARTER_MONTH_COUNT),
      QUARTER_MONTH_COUNT,
    ),
    currentYear: buildMonthsPeriod(yearStart, 12),
    previousYear: buildMonthsPeriod(addMonths(yearStart, -12), 12),
  };
}

/**
 * Returns the 12 months of the trend that shows `period`. They end with the current month, or a whole
 * number of years from it, so choosing one of them does not move the chart.
 */
export function listTrendMonths({startDate, endDate}, today) {
  let firstMonth = addMonths(getMonth(today), 1 - TREND_MONTH_COUNT);
  while (getMonth(endDate) < firstMonth) {
    firstMonth = addMonths(firstMonth, -TREND_MONTH_COUNT);
  }
  while (getMonth(startDate) >= addMonths(firstMonth, TREND_MONTH_COUNT)) {
    firstMonth = addMonths(firstMonth, TREND_MONTH_COUNT);
  }
  return listMonths(firstMonth, TREND_MONTH_COUNT);
}
