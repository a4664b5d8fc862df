import {expect, test} from 'vitest';
import {changePricesByPercent} from '../../src/priceList/repricing.js';
import {getThrownCode} from '../errorCodes.js';

const changePrice = (priceKopecks, options) =>
  changePricesByPercent([{id: 'item', price_kopecks: priceKopecks}], options);

test.each([
  [42_000, 10, 1, 46_200],
  [42_000, -12.5, 1, 36_750],
  [1005, 10, 1, 1106],
  [42_000, 7, 1000, 45_000],
  [45_000, 10, 1000, 50_000],
])(
  'changes %i kopecks by %d percent in steps of %i to %i',
  (priceKopecks, percent, stepKopecks, expectedKopecks) => {
    expect(changePrice(priceKopecks, {percent, stepKopecks})).toEqual([
      {id: 'item', price_kopecks: expectedKopecks},
    ]);
  },
);

test('does not let rounding turn an increase into a decrease', () => {
  expect(
    changePrice(12_000, {percent: 5, stepKopecks: 10_000})[0].price_kopecks,
  ).toBe(12_600);
});

test('does not let rounding make an item free', () => {
  expect(
    changePrice(4000, {percent: -10, stepKopecks: 10_000})[0].price_kopecks,
  ).toBe(3600);
});

test('omits an item whose price stays the same', () => {
  expect(changePrice(0, {percent: 10})).toEqual([]);
});

test.each([-100, 1001, NaN])('rejects the percentage %d', percent => {
  expect(getThrownCode(() => changePrice(100, {percent}))).toBe(
    'number_too_large',
  );
});

test('rejects a new price above the maximum amount', () => {
  expect(getThrownCode(() => changePrice(99_999_999_999, {percent: 1}))).toBe(
    'number_too_large',
  );
});
