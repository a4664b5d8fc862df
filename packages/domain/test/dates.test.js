import {describe, expect, test, vi} from 'vitest';
import {
  addDays,
  addMonths,
  countDaysBetween,
  createLocalInstant,
  getDateInTimeZone,
  getLocalDate,
  getLocalTime,
  getMonth,
  getMonthRange,
  getWeekStart,
  isValidDate,
} from '../src/dates.js';

describe('isValidDate', () => {
  test.each(['2000-01-01', '2028-02-29', '2099-12-31'])('accepts %s', date => {
    expect(isValidDate(date)).toBe(true);
  });

  test.each([
    '2027-02-29',
    '2027-13-01',
    '2027-1-5',
    '05.01.2027',
    '1999-12-31',
    '2100-01-01',
    '',
    null,
  ])('rejects %j', date => {
    expect(isValidDate(date)).toBe(false);
  });
});

describe('time zones', () => {
  const VLADIVOSTOK_FEBRUARY_INSTANT = '2027-01-31T14:30:00Z';

  test.each(['Europe/Moscow', 'Asia/Kamchatka', 'America/Los_Angeles'])(
    'converts a date to a local instant and back in %s',
    timeZone => {
      vi.stubEnv('TZ', timeZone);

      expect(getLocalDate(createLocalInstant('2027-01-05'))).toBe('2027-01-05');
    },
  );

  test('counts 00:30 on 1 February in Vladivostok in February', () => {
    vi.stubEnv('TZ', 'Asia/Vladivostok');

    expect(getMonth(getLocalDate(VLADIVOSTOK_FEBRUARY_INSTANT))).toBe(
      '2027-02',
    );
  });

  test('returns the local time with leading zeros', () => {
    vi.stubEnv('TZ', 'Asia/Vladivostok');

    expect(getLocalTime(VLADIVOSTOK_FEBRUARY_INSTANT)).toBe('00:30');
  });

  test('creates the instant of a local date and time', () => {
    expect(createLocalInstant('2027-01-18', '10:00').toISOString()).toBe(
      '2027-01-18T07:00:00.000Z',
    );
  });

  test.each([
    ['Asia/Vladivostok', '2027-02-01'],
    ['Europe/Moscow', '2027-01-31'],
  ])('returns the date in the account zone %s', (timeZone, expectedDate) => {
    expect(getDateInTimeZone(VLADIVOSTOK_FEBRUARY_INSTANT, timeZone)).toBe(
      expectedDate,
    );
  });

  test('counts whole days across a daylight saving change', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');

    expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
  });
});

describe('calendar arithmetic', () => {
  test.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
  ])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
  });

  test('counts days to an earlier date as negative', () => {
    expect(countDaysBetween('2027-01-18', '2027-01-08')).toBe(-10);
  });

  test.each([
    ['2027-01-18', '2027-01-18'],
    ['2027-01-24', '2027-01-18'],
    ['2027-01-01', '2026-12-28'],
  ])('the week of %s starts on Monday %s', (date, expectedDate) => {
    expect(getWeekStart(date)).toBe(expectedDate);
  });

  test.each([
    ['2027-01', -1, '2026-12'],
    ['2027-11', 14, '2029-01'],
  ])('%s plus %i months is %s', (month, monthCount, expectedMonth) => {
    expect(addMonths(month, monthCount)).toBe(expectedMonth);
  });

  test('ends February of a leap year on the 29th', () => {
    expect(getMonthRange('2028-02')).toEqual({
      startDate: '2028-02-01',
      endDate: '2028-02-29',
    });
  });
});
