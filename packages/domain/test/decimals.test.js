import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  formatDecimal,
  hasDecimalCount,
  multiplyAndRound,
  parseScaledDecimal,
  regroupDigits,
} from '../src/decimals.js';
import {getThrownCode} from './errorCodes.js';

describe('parseScaledDecimal', () => {
  test.each([
    ['1 234,5', 123_450],
    ['1\u00A0234.56', 123_456],
    [',5', 50],
    ['12,', 1200],
    [' 007 ', 700],
    ['1.15', 115],
  ])('scales "%s" to %i', (text, expectedValue) => {
    expect(parseScaledDecimal(text, 2)).toBe(expectedValue);
  });

  test.each([
    [' ', 'required'],
    ['-1', 'number_negative'],
    ['−1', 'number_negative'],
    [',', 'number_invalid'],
    ['1e3', 'number_invalid'],
    ['12 50', 'number_invalid'],
    ['1,2,3', 'number_invalid'],
    ['1.200', 'number_too_precise'],
  ])('rejects "%s" with %s', (text, expectedCode) => {
    expect(getThrownCode(() => parseScaledDecimal(text, 2))).toBe(expectedCode);
  });
});

describe('multiplyAndRound', () => {
  test.each([
    [14, 1],
    [15, 2],
    [25, 3],
  ])('rounds %i tenths to %i', (value, expectedValue) => {
    expect(multiplyAndRound(value, 1, 10)).toBe(expectedValue);
  });

  test('stays exact when the product exceeds the safe integer range', () => {
    expect(multiplyAndRound(99_999_999_999, 1_000_501, 1000)).toBe(
      100_050_099_998_999,
    );
  });
});

test.each([
  [1.005, true],
  [12, true],
  [1.0005, false],
  [1e-7, false],
])('hasDecimalCount(%d, 3) is %s', (value, expectedResult) => {
  expect(hasDecimalCount(value, 3)).toBe(expectedResult);
});

describe('formatDecimal', () => {
  test.each([
    [1234.5, 'ru', '1\u00A0234,5'],
    [1234.5, 'en', '1\u00A0234.5'],
    [0.001, 'ru', '0,001'],
    [28, 'ru', '28'],
  ])('formats %d in %s as "%s"', (value, language, expectedText) => {
    expect(formatDecimal(value, language)).toBe(expectedText);
  });

  test('prints any quantity so that it parses to the same value', () => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: 9_999_999_999}), thousandths => {
        expect(parseScaledDecimal(formatDecimal(thousandths / 1000), 3)).toBe(
          thousandths,
        );
      }),
    );
  });
});

test.each([
  ['18 0000', '180\u00A0000'],
  ['1 00', '100'],
  ['1234,', '1\u00A0234,'],
  ['1234.5678', '1\u00A0234.5678'],
  ['1.234,50', '1.234,50'],
  ['1500 ₽', '1500 ₽'],
])('regroupDigits turns "%s" into "%s"', (text, expectedText) => {
  expect(regroupDigits(text)).toBe(expectedText);
});
