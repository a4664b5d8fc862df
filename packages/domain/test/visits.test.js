import {expect, test, vi} from 'vitest';
import {
  getDefaultVisitStart,
  getMinuteOfDay,
  moveVisitTimes,
} from '../src/visits.js';

test.each([
  ['2027-01-18', '2027-01-18T09:41+03:00', '2027-01-18T07:00:00.000Z'],
  ['2027-01-18', '2027-01-18T23:10+03:00', '2027-01-18T21:00:00.000Z'],
  ['2027-01-20', '2027-01-18T16:00+03:00', '2027-01-20T07:00:00.000Z'],
])(
  'a new visit for %s, opened at %s, starts at %s',
  (date, now, expectedStart) => {
    expect(getDefaultVisitStart(date, now)).toBe(expectedStart);
  },
);

test.each([
  ['2027-01-17T22:00+03:00', -120],
  ['2027-01-18T00:30+03:00', 30],
  ['2027-01-19T02:00+03:00', 1560],
])('%s is minute %i of 18 January', (instant, expectedMinute) => {
  expect(getMinuteOfDay(instant, '2027-01-18')).toBe(expectedMinute);
});

test('moving by a day keeps the local hour across a daylight saving change', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const times = {
    starts_at: '2027-03-27T09:00:00.000Z',
    ends_at: '2027-03-27T11:00:00.000Z',
  };

  expect(moveVisitTimes(times, 1440)).toEqual({
    starts_at: '2027-03-28T08:00:00.000Z',
    ends_at: '2027-03-28T10:00:00.000Z',
  });
});
