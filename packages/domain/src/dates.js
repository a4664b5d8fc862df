// A date is a YYYY-MM-DD string, a month is YYYY-MM and a time is HH:mm. None has a time zone.
import {MAX_DATE, MIN_DATE} from './limits.js';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const padNumber = value => String(value).padStart(2, '0');

// UTC serves only as a calendar without daylight saving time.
const getDayIndex = date => Date.parse(`${date}T00:00:00Z`) / DAY_MS;
const formatDayIndex = dayIndex =>
  new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);

/** Returns whether `date` is an existing date between MIN_DATE and MAX_DATE. */
export function isValidDate(date) {
  const dayIndex = getDayIndex(date);
  return (
    date >= MIN_DATE &&
    date <= MAX_DATE &&
    !Number.isNaN(dayIndex) &&
    formatDayIndex(dayIndex) === date
  );
}

/** Returns the device's local date at `instant` (a Date, an ISO timestamp or milliseconds). */
export function getLocalDate(instant = Date.now()) {
  const value = new Date(instant);
  return `${value.getFullYear()}-${padNumber(value.getMonth() + 1)}-${padNumber(value.getDate())}`;
}

/** Returns the device's local time at `instant`. */
export function getLocalTime(instant = Date.now()) {
  const value = new Date(instant);
  return `${padNumber(value.getHours())}:${padNumber(value.getMinutes())}`;
}

/** Returns the Date at which the device's clock shows `date` and `time`. */
export function createLocalInstant(date, time = '00:00') {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

const dateFormatsByTimeZone = new Map();

/** Returns the date at `instant` in the IANA `timeZone`. For the server; devices use getLocalDate. */
export function getDateInTimeZone(instant, timeZone) {
  if (!dateFormatsByTimeZone.has(timeZone)) {
    // The Swedish locale prints YYYY-MM-DD.
    dateFormatsByTimeZone.set(
      timeZone,
      new Intl.DateTimeFormat('sv', {timeZone}),
    );
  }
  return dateFormatsByTimeZone.get(timeZone).format(new Date(instant));
}

export function addDays(date, dayCount) {
  return formatDayIndex(getDayIndex(date) + dayCount);
}

/** Returns the days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return getDayIndex(endDate) - getDayIndex(startDate);
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date) {
  // Day 0, 1 January 1970, was a Thursday.
  return (getDayIndex(date) + 3) % 7;
}

export function getWeekStart(date) {
  return addDays(date, -getWeekdayIndex(date));
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function addMonths(month, monthCount) {
  const [year, monthNumber] = month.split('-').map(Number);
  const monthIndex = year * 12 + monthNumber - 1 + monthCount;
  return `${Math.floor(monthIndex / 12)}-${padNumber((monthIndex % 12) + 1)}`;
}

/** Returns the first and last date of `month`. */
export function getMonthRange(month) {
  return {
    startDate: `${month}-01`,
    endDate: addDays(`${addMonths(month, 1)}-01`, -1),
  };
}
