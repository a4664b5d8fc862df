import {expect, test} from 'vitest';
import {extendProUntil} from '../src/billing.js';

test.each([
  ['starts today for a free account', 'free', null, 'month', '2027-02-18'],
  [
    'starts today when Pro has ended',
    'pro',
    '2026-11-30',
    'year',
    '2028-01-18',
  ],
  ['keeps the remaining days', 'pro', '2027-06-01', 'month', '2027-07-01'],
  [
    'ends on the last day of a shorter month',
    'pro',
    '2027-01-31',
    'month',
    '2027-02-28',
  ],
  ['keeps Pro with no end date', 'pro', null, 'month', null],
  ['stops at the maximum date', 'pro', '2099-06-01', 'year', '2099-12-31'],
])('a payment on 2027-01-18 %s', (_, plan, proUntil, period, expectedDate) => {
  expect(
    extendProUntil({plan, pro_until: proUntil}, period, '2027-01-18'),
  ).toBe(expectedDate);
});
