import {describe, expect, test} from 'vitest';
import {
  addPeriods,
  assignLanes,
  getMonthGridRange,
  getPeriodIndex,
  getPeriodRange,
} from '../src/calendar.js';

describe('periods', () => {
  test.each([
    ['month', '2027-01-01', '2027-01-31'],
    ['week', '2026-12-28', '2027-01-03'],
    ['day', '2027-01-03', '2027-01-03'],
  ])(
    'the %s of Sunday, 3 January runs from %s to %s',
    (view, startDate, endDate) => {
      expect(getPeriodRange(view, '2027-01-03')).toEqual({startDate, endDate});
    },
  );

  test('the month grid covers whole weeks', () => {
    expect(getMonthGridRange('2027-04-15')).toEqual({
      startDate: '2027-03-29',
      endDate: '2027-05-02',
    });
  });

  test('the month after 31 January selects 28 February', () => {
    expect(addPeriods('month', '2027-01-31', 1)).toBe('2027-02-28');
  });

  test.each([
    ['month', '2026-12-31', '2027-01-01', 1],
    ['week', '2027-01-17', '2027-01-18', 1],
    ['week', '2027-01-18', '2027-01-24', 0],
    ['day', '2026-12-31', '2027-01-01', 1],
  ])(
    'the %s index from %s to %s grows by %i',
    (view, date, laterDate, expectedDifference) => {
      expect(getPeriodIndex(view, laterDate) - getPeriodIndex(view, date)).toBe(
        expectedDifference,
      );
    },
  );
});

describe('assignLanes', () => {
  const listLanes = (...bounds) =>
    assignLanes(bounds.map(([top, bottom]) => ({top, bottom}))).map(
      ({laneIndex, laneCount}) => `${laneIndex + 1} of ${laneCount}`,
    );

  test('consecutive intervals each take the full width', () => {
    expect(listLanes([9, 10], [10, 11])).toEqual(['1 of 1', '1 of 1']);
  });

  test('a lane is reused once its interval has ended', () => {
    expect(listLanes([9, 14], [10, 11], [11, 12])).toEqual([
      '1 of 2',
      '2 of 2',
      '2 of 2',
    ]);
  });

  test('an overlap does not narrow a later interval', () => {
    expect(listLanes([9, 11], [9, 11], [10, 12], [15, 16])).toEqual([
      '1 of 3',
      '2 of 3',
      '3 of 3',
      '1 of 1',
    ]);
  });
});
