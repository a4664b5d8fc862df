import {describe, expect, test} from 'vitest';
import {getCellText, parseAmountCell} from '../../src/spreadsheet/cells.js';
import {getThrownCode} from '../errorCodes.js';

describe('parseAmountCell', () => {
  test.each([
    ['1200', 120_000],
    ['1 200 руб.', 120_000],
    ['1\u00A0200,50\u00A0₽', 120_050],
    ['1200р', 120_000],
    ['₽1,200.50', 120_050],
    ['1.200,50', 120_050],
    ['1,200,000', 120_000_000],
    ["1'200", 120_000],
    ['1200,-', 120_000],
    ['191,5', 19_150],
    ['9,05E+01', 9050],
    ['0', 0],
    [21.99, 2199],
  ])('reads %j as %i kopecks', (cell, expectedKopecks) => {
    expect(parseAmountCell(cell)).toBe(expectedKopecks);
  });

  test.each([
    [1.005, 101],
    [0.1 + 0.2, 30],
    [1100 / 3, 36_667],
    ['191,499999', 19_150],
    ['0,125', 13],
    ['1 200,504', 120_050],
  ])('rounds the formula result %j to %i kopecks', (cell, expectedKopecks) => {
    expect(parseAmountCell(cell)).toBe(expectedKopecks);
  });

  test.each([
    ['1.200', 'number_ambiguous'],
    ['1,200 руб.', 'number_ambiguous'],
    ['от 500', 'number_invalid'],
    ['500-700', 'number_invalid'],
    ['мар.50', 'number_invalid'],
    ['09.01.2027', 'number_invalid'],
    ['$15', 'number_invalid'],
    ['руб.', 'number_invalid'],
    ['15%', 'number_invalid'],
    ['12 50', 'number_invalid'],
    [new Date('2027-03-01'), 'number_invalid'],
    [true, 'number_invalid'],
    [-5, 'number_negative'],
    [1e10, 'number_too_large'],
    [null, 'required'],
  ])('rejects %j with %s', (cell, expectedCode) => {
    expect(getThrownCode(() => parseAmountCell(cell))).toBe(expectedCode);
  });
});

describe('getCellText', () => {
  test('joins the lines of a wrapped cell', () => {
    expect(getCellText(' Укладка\r\nплитки ')).toBe('Укладка плитки');
  });

  test('removes zero-width characters', () => {
    expect(getCellText('\uFEFFГрун\u00ADтовка\u200B')).toBe('Грунтовка');
  });

  test('composes a letter and its combining mark', () => {
    expect(getCellText('Слои\u0306')).toBe('Слой');
  });
});
