// The visit editor's fields. `end_date` is null while the visit ends on the day of its start.
import {
  MINUTE_MS,
  createLocalInstant,
  getLocalDate,
  getLocalTime,
} from '@smetka/domain/dates';
import {MAX_REMINDER_COUNT, MAX_REMINDER_MINUTES} from '@smetka/domain/limits';
import {DAY_MINUTES, countVisitMinutes} from '@smetka/domain/visits';
import * as z from 'zod';
import {dateSchema, timeSchema} from './fieldSchemas.js';

/** Returns the ISO timestamp of a typed local `date` and `time`, or null when either is invalid. */
export function parseTimestamp(date, time) {
  return dateSchema.safeParse(date).success &&
    timeSchema.safeParse(time).success
    ? createLocalInstant(date, time).toISOString()
    : null;
}

/** Returns `{starts_at, ends_at}`, or null unless the typed `values` end after they start. */
export function parseVisitTimes(values) {
  const times = {
    starts_at: parseTimestamp(values.date, values.start_time),
    ends_at: parseTimestamp(values.end_date ?? values.date, values.end_time),
  };
  return countVisitMinutes(times) > 0 ? times : null;
}

export function getTimeValues({starts_at, ends_at}) {
  const date = getLocalDate(starts_at);
  const endDate = getLocalDate(ends_at);
  return {
    date,
    start_time: getLocalTime(starts_at),
    has_end_date: endDate !== date,
    end_date: endDate === date ? null : endDate,
    end_time: getLocalTime(ends_at),
  };
}

function parseCustomReminder(values, startsAt, reportIssue) {
  const {reminder_date: date, reminder_time: time} = values;
  if (!dateSchema.safeParse(date).success) {
    return reportIssue('reminder_date', 'date_invalid');
  }
  if (!timeSchema.safeParse(time).success) {
    return reportIssue('reminder_time', 'time_invalid');
  }
  const reminderMs = createLocalInstant(date, time).getTime();
  const minutesBefore = (Date.parse(startsAt) - reminderMs) / MINUTE_MS;
  if (minutesBefore < 0) {
    return reportIssue('reminder_time', 'reminder_after_start');
  }
  if (reminderMs <= Date.now()) {
    return reportIssue('reminder_time', 'reminder_in_past');
  }
  if (minutesBefore > MAX_REMINDER_MINUTES) {
    return reportIssue(
      'reminder_date',
      `reminder_too_early:${MAX_REMINDER_MINUTES / DAY_MINUTES}`,
    );
  }
  return minutesBefore;
}

function buildVisitFields(values, context) {
  function reportIssue(name, message) {
    context.addIssue({code: 'custom', path: [name], message});
    return z.NEVER;
  }

  const times = parseVisitTimes(values);
  if (!times) {
    return reportIssue('end_time', 'end_before_start');
  }
  const reminders = new Set(values.reminders);
  if (values.has_custom_reminder) {
    reminders.add(parseCustomReminder(values, times.starts_at, reportIssue));
  }
  if (reminders.size > MAX_REMINDER_COUNT) {
    return reportIssue('reminders', `too_many_items:${MAX_REMINDER_COUNT}`);
  }
  return {order_id: values.order_id, ...times, reminders: [...reminders]};
}

export const visitSchema = z
  .object({
    order_id: z.string('required'),
    date: dateSchema,
    start_time: timeSchema,
    end_date: dateSchema.nullable(),
    end_time: timeSchema,
    reminders: z.array(z.number()),
    has_custom_reminder: z.boolean(),
    reminder_date: z.string().nullable(),
    reminder_time: z.string().nullable(),
  })
  .transform(buildVisitFields);
