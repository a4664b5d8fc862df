import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {visitSchema} from '../src/forms/visitSchema.js';

const parseVisit = values =>
  visitSchema.safeParse({
    order_id: 'order',
    date: '2027-01-19',
    start_time: '10:00',
    end_date: null,
    end_time: '12:00',
    reminders: [1440],
    has_custom_reminder: false,
    reminder_date: null,
    reminder_time: null,
    ...values,
  });

const buildCustomReminder = (date, time) => ({
  has_custom_reminder: true,
  reminder_date: date,
  reminder_time: time,
});

beforeEach(() => {
  vi.setSystemTime('2027-01-18T09:41+03:00');
});
afterEach(() => vi.useRealTimers());

test('a visit can end on the next day', () => {
  const {data} = parseVisit({
    start_time: '22:00',
    end_date: '2027-01-20',
    end_time: '06:00',
  });

  expect(data).toEqual({
    order_id: 'order',
    starts_at: '2027-01-19T19:00:00.000Z',
    ends_at: '2027-01-20T03:00:00.000Z',
    reminders: [1440],
  });
});

test('a custom reminder is stored as minutes before the start', () => {
  const {data} = parseVisit(buildCustomReminder('2027-01-18', '20:30'));

  expect(data.reminders).toEqual([1440, 810]);
});

test('a custom reminder that repeats another is stored once', () => {
  const {data} = parseVisit(buildCustomReminder('2027-01-18', '10:00'));

  expect(data.reminders).toEqual([1440]);
});

test.each([
  ['order_id', 'required', {order_id: null}],
  ['start_time', 'time_invalid', {start_time: '25:00'}],
  ['end_time', 'end_before_start', {end_time: '10:00'}],
  ['reminder_time', 'time_invalid', buildCustomReminder('2027-01-19', null)],
  [
    'reminder_time',
    'reminder_after_start',
    buildCustomReminder('2027-01-19', '10:01'),
  ],
  [
    'reminder_time',
    'reminder_in_past',
    buildCustomReminder('2027-01-18', '09:00'),
  ],
  [
    'reminder_date',
    'reminder_too_early:60',
    {date: '2027-06-01', ...buildCustomReminder('2027-01-19', '10:00')},
  ],
  [
    'reminders',
    'too_many_items:5',
    {reminders: [1, 2, 3, 4, 5], ...buildCustomReminder('2027-01-19', '09:00')},
  ],
])('%s reports %s', (name, expectedCode, values) => {
  expect(parseVisit(values).error.issues).toMatchObject([
    {path: [name], message: expectedCode},
  ]);
});
