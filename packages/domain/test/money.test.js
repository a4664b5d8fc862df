import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {MAX_AMOUNT_KOPECKS} from '../src/limits.js';
import {
  calculateLineKopecks,
  calculatePercentKopecks,
  formatAmount,
  parseAmount,
  parsePercent,
  parseQuantity,
} from '../src/money.js';
import {getThrownCode} from './errorCodes.js';

describe('parseAmount', () => {
  test.each(['1 234,50', '1234.5', '1 234,50 ₽', '1234,5 руб.', '1234,50р'])(
    'reads "%s" as 123450 kopecks',
    text => {
      expect(parseAmount(text)).toBe(123_450);
    },
  );

  test.each([
    ['', 'required'],
    ['сто', 'number_invalid'],
    ['-5', 'number_negative'],
    ['1,005', 'number_too_precise'],
    ['1 000 000 000', 'number_too_large'],
  ])('rejects "%s" with %s', (text, expectedCode) => {
    expect(getThrownCode(() => parseAmount(text))).toBe(expectedCode);
  });

  test('keeps 123,00 when it is saved, reopened and saved', () => {
    const reopenedText = formatAmount(parseAmount('123,00'), {
      hasCurrency: false,
    });

    expect(parseAmount(reopenedText)).toBe(12_300);
  });

  test.each(['ru', 'en'])('reads back any amount formatted in %s', language => {
    fc.assert(
      fc.property(fc.integer({min: 0, max: MAX_AMOUNT_KOPECKS}), kopecks => {
        expect(parseAmount(formatAmount(kopecks, {language}))).toBe(kopecks);
      }),
    );
  });
});

describe('parseQuantity', () => {
  test('reads three decimals', () => {
    expect(parseQuantity('0,333')).toBe(0.333);
  });

  test.each([
    ['0', 'number_not_positive'],
    ['0,0001', 'number_too_precise'],
    ['10000000', 'number_too_large'],
  ])('rejects "%s" with %s', (text, expectedCode) => {
    expect(getThrownCode(() => parseQuantity(text))).toBe(expectedCode);
  });
});

describe('parsePercent', () => {
  test('ignores the percent sign', () => {
    expect(parsePercent('12,5 %')).toBe(12.5);
  });

  test('rejects more than 100 by default', () => {
    expect(getThrownCode(() => parsePercent('100,01'))).toBe(
      'number_too_large',
    );
  });

  test('accepts a value up to a given maximum', () => {
    expect(parsePercent('250', 1000)).toBe(250);
  });
});

test.each([
  [0.333, 10_050, 3347],
  [1.005, 100, 101],
  [0.001, 499, 0],
  [22.5, 80_000, 1_800_000],
])('a line of %d × %i kopecks is %i', (qty, priceKopecks, expectedKopecks) => {
  expect(calculateLineKopecks(qty, priceKopecks)).toBe(expectedKopecks);
});

test.each([
  [10, 1005, 101],
  [1.15, 1000, 12],
  [100, 777, 777],
])('%d percent of %i kopecks is %i', (percent, kopecks, expectedKopecks) => {
  expect(calculatePercentKopecks(kopecks, percent)).toBe(expectedKopecks);
});

test.each([
  [18_640_000, {}, '186\u00A0400\u00A0₽'],
  [5, {}, '0,05\u00A0₽'],
  [150, {language: 'en'}, '1.50\u00A0₽'],
  [100, {hasZeroKopecks: true, hasCurrency: false}, '1,00'],
  [-640_000, {hasPlusSign: true}, '−6\u00A0400\u00A0₽'],
  [100, {hasPlusSign: true}, '+1\u00A0₽'],
  [0, {hasPlusSign: true}, '0\u00A0₽'],
])('formats %i kopecks with %j as "%s"', (kopecks, options, expectedText) => {
  expect(formatAmount(kopecks, options)).toBe(expectedText);
});
