import {expect, test, vi} from 'vitest';
import {
  getDefaultVisitStart,
  getMinuteOfDay,
  getNextVisitTimes,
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

test('the next visit repeats the hours of the last one a day later', () => {
  const visits = [
    {
      starts_at: '2027-01-20T06:00:00.000Z',
      ends_at: '2027-01-20T15:00:00.000Z',
    },
    {
      starts_at: '2027-01-19T08:00:00.000Z',
      ends_at: '2027-01-19T09:00:00.000Z',
    },
  ];

  expect(
    getNextVisitTimes({order: {}, visits}, '2027-01-18T09:41+03:00'),
  ).toEqual({
    starts_at: '2027-01-21T06:00:00.000Z',
    ends_at: '2027-01-21T15:00:00.000Z',
  });
});

test.each([
  ['2027-01-25', '2027-01-25T07:00:00.000Z'],
  ['2027-01-11', '2027-01-18T13:00:00.000Z'],
  [null, '2027-01-18T13:00:00.000Z'],
])(
  'after a past visit, an order with start_date %s gets a visit at %s',
  (start_date, expectedStart) => {
    const visits = [
      {
        starts_at: '2027-01-12T06:00:00.000Z',
        ends_at: '2027-01-12T15:00:00.000Z',
      },
    ];

    const times = getNextVisitTimes(
      {order: {start_date}, visits},
      '2027-01-18T15:41+03:00',
    );

    expect(times.starts_at).toBe(expectedStart);
  },
);
