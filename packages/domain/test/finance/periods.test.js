import {expect, test} from 'vitest';
import {
  buildMonthPeriod,
  getPresetPeriods,
  listTrendMonths,
  shiftMonthPeriod,
} from '../../src/finance/periods.js';

const TODAY = '2027-02-18';

test('the month before March of a leap year ends on 29 February', () => {
  expect(shiftMonthPeriod(buildMonthPeriod('2028-03'), -1)).toEqual({
    month: '2028-02',
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

test('presets are whole calendar quarters and years', () => {
  expect(getPresetPeriods(TODAY)).toMatchObject({
    currentQuarter: {startDate: '2027-01-01', endDate: '2027-03-31'},
    previousQuarter: {startDate: '2026-10-01', endDate: '2026-12-31'},
    currentYear: {startDate: '2027-01-01', endDate: '2027-12-31'},
    previousYear: {startDate: '2026-01-01', endDate: '2026-12-31'},
  });
});

test.each([
  ['2027-02', ['2026-03', '2027-02']],
  ['2026-03', ['2026-03', '2027-02']],
  ['2026-02', ['2025-03', '2026-02']],
  ['2027-03', ['2027-03', '2028-02']],
])('the trend that shows %s spans %j', (month, expectedBounds) => {
  const months = listTrendMonths(buildMonthPeriod(month), TODAY);

  expect([months[0], months.at(-1)]).toEqual(expectedBounds);
});

test('the trend of the current year ends with the current month', () => {
  expect(
    listTrendMonths(getPresetPeriods(TODAY).currentYear, TODAY).at(-1),
  ).toBe('2027-02');
});
