// The times of a visit. `times` is `{starts_at, ends_at}`; a minute counts from local midnight.
import {sortBy} from './collections.js';
import {
  MINUTE_MS,
  addDays,
  countDaysBetween,
  createLocalInstant,
  getLocalDate,
} from './dates.js';

export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;
export const VISIT_STEP_MINUTES = 15;
const DEFAULT_VISIT_MINUTES = HOUR_MINUTES;

const DEFAULT_START_MINUTE = 10 * HOUR_MINUTES;

/** Returns the minute of `date` at `instant`: negative on an earlier day, DAY_MINUTES or more on a later one. */
export function getMinuteOfDay(instant, date = getLocalDate(instant)) {
  const value = new Date(instant);
  return (
    countDaysBetween(date, getLocalDate(value)) * DAY_MINUTES +
    value.getHours() * HOUR_MINUTES +
    value.getMinutes()
  );
}

/** Returns the ISO timestamp at which the clock shows `minute` of `date`. `minute` may lie outside the day. */
export function getTimestampAtMinute(date, minute) {
  const instant = createLocalInstant(date, '12:00');
  instant.setHours(0, minute);
  return instant.toISOString();
}

/** Returns the start of a new visit on `date`: the next full hour today, and 10:00 on other days. */
export function getDefaultVisitStart(date, now = Date.now()) {
  const nextHour = Math.floor(getMinuteOfDay(now) / HOUR_MINUTES) + 1;
  return getTimestampAtMinute(
    date,
    date === getLocalDate(now) ? nextHour * HOUR_MINUTES : DEFAULT_START_MINUTE,
  );
}

export function buildVisitTimes(start, minuteCount = DEFAULT_VISIT_MINUTES) {
  const startMs = new Date(start).getTime();
  return {
    starts_at: new Date(startMs).toISOString(),
    ends_at: new Date(startMs + minuteCount * MINUTE_MS).toISOString(),
  };
}

export function countVisitMinutes(times) {
  return (Date.parse(times.ends_at) - Date.parse(times.starts_at)) / MINUTE_MS;
}

/** Moves the start by the local clock and keeps the duration. */
export function moveVisitTimes(times, minuteCount) {
  const start = getTimestampAtMinute(
    getLocalDate(times.starts_at),
    getMinuteOfDay(times.starts_at) + minuteCount,
  );
  return buildVisitTimes(start, countVisitMinutes(times));
}

/**
 * Returns the times of a new visit of the order `group`: the hours of its last visit one day later
 * while that visit is not past, or else the default hour of the order's start date or of today.
 */
export function getNextVisitTimes({order, visits}, now = Date.now()) {
  const today = getLocalDate(now);
  const lastVisit = sortBy(visits, visit => Date.parse(visit.starts_at)).pop();
  if (lastVisit && getLocalDate(lastVisit.starts_at) >= today) {
    const dayCount = Math.ceil(countVisitMinutes(lastVisit) / DAY_MINUTES);
    return moveVisitTimes(lastVisit, dayCount * DAY_MINUTES);
  }
  const date =
    order.start_date && order.start_date > today ? order.start_date : today;
  return buildVisitTimes(getDefaultVisitStart(date, now));
}

/** Returns the times that cover the local dates `startDate` to `endDate`, both included. */
export function getDateRangeTimes(startDate, endDate) {
  return {
    starts_at: getTimestampAtMinute(startDate, 0),
    ends_at: getTimestampAtMinute(addDays(endDate, 1), 0),
  };
}
