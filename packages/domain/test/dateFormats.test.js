import {describe, expect, test, vi} from 'vitest';
import {
  LOCALES,
  formatDate,
  formatNearDate,
  formatTime,
} from '../src/dateFormats.js';
import {addDays} from '../src/dates.js';

test.each([
  ['dayMonth', 'ru', '18 января'],
  ['dayMonth', 'en', '18 January'],
  ['weekdayDayMonth', 'ru', 'понедельник, 18 января'],
  ['numeric', 'ru', '18.01.2027'],
  ['shortWeekday', 'ru', 'пн'],
  ['month', 'ru', 'январь'],
  ['shortMonth', 'en', 'Jan'],
])('formats the style %s in %s as "%s"', (style, language, expectedText) => {
  expect(formatDate('2027-01-18', style, language)).toBe(expectedText);
});

test('prints the same day in a zone 14 hours ahead of UTC', () => {
  vi.stubEnv('TZ', 'Pacific/Kiritimati');

  expect(formatDate('2027-01-31', 'numeric', 'en')).toBe('31/01/2027');
});

test('omits the current year', () => {
  expect(formatNearDate('2027-06-01', '2027-01-18', 'en')).toBe('1 June');
});

test('prints any other year', () => {
  expect(formatNearDate('2026-12-31', '2027-01-18', 'en')).toBe(
    '31 December 2026',
  );
});

test.each([
  ['09:20', '9:20'],
  ['00:05', '0:05'],
  ['10:00', '10:00'],
])('formats the time %s as %s', (time, expectedText) => {
  expect(formatTime(time)).toBe(expectedText);
});

describe.each(['ru', 'en'])('every date of a year in %s', language => {
  const dates = Array.from({length: 365}, (_, index) =>
    addDays('2027-01-01', index),
  );

  test.each([
    ['dayMonth', {day: 'numeric', month: 'long'}],
    ['numeric', {day: '2-digit', month: '2-digit', year: 'numeric'}],
    ['shortWeekday', {weekday: 'short'}],
    ['month', {month: 'long'}],
    ['shortMonth', {month: 'short'}],
  ])('matches Intl in style %s', (style, options) => {
    const reference = new Intl.DateTimeFormat(LOCALES[language], {
      ...options,
      timeZone: 'UTC',
    });

    expect(dates.map(date => formatDate(date, style, language))).toEqual(
      dates.map(date => reference.format(new Date(date))),
    );
  });
});
