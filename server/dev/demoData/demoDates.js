import {addMonths, getMonth} from '@smetka/domain/dates';

/** Returns the ISO timestamp of `date` and `time` in the demo accounts' time zone. */
export function formatMoscowTimestamp(date, time) {
  return new Date(`${date}T${time}+03:00`).toISOString();
}

/** Returns the first date of the month that is `monthOffset` months from the month of `today`. */
export function getMonthStart(today, monthOffset) {
  return `${addMonths(getMonth(today), monthOffset)}-01`;
}
