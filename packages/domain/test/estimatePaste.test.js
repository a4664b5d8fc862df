import {describe, expect, test} from 'vitest';
import {parsePastedRows, proposePasteMapping} from '../src/estimatePaste.js';

const HEADER = ['Наименование', 'Кол-во', 'Ед.', 'Цена'];

const parseRows = (rows, language = 'ru') =>
  parsePastedRows(rows, {
    ...proposePasteMapping(rows),
    section: 'Холл',
    language,
  });

describe('proposePasteMapping', () => {
  test('follows the titles of a header in any order', () => {
    expect(
      proposePasteMapping([
        ['Цена', 'Работа', 'Количество'],
        ['450', 'Демонтаж', '28'],
      ]),
    ).toEqual({
      mapping: {name: 1, qty: 2, unit: null, price: 0},
      firstRowIndex: 1,
    });
  });

  test('skips the row number and the line amount without a header', () => {
    expect(
      proposePasteMapping([['7', 'Демонтаж', 'м2', '28', '450', '12 600']])
        .mapping,
    ).toEqual({name: 1, unit: 2, qty: 3, price: 4});
  });

  test('leaves a single numeric column unmapped', () => {
    expect(proposePasteMapping([['Демонтаж', '28']]).mapping).toEqual({
      name: 0,
      unit: null,
      qty: null,
      price: null,
    });
  });

  test.each(['Сумма', 'Стоимость, руб.', 'Amount'])(
    'does not take «%s» beside a quantity as the unit price',
    title => {
      expect(
        proposePasteMapping([
          ['Работа', 'Кол-во', title],
          ['Демонтаж', '28', '12 600'],
        ]).mapping.price,
      ).toBeNull();
    },
  );
});

describe('parsePastedRows', () => {
  test('reads sections and skips empty rows and totals', () => {
    expect(
      parseRows([
        HEADER,
        ['Грунтовка', '22,5', 'м²', '90'],
        [''],
        ['2. Кухня'],
        ['Плитка', '1 200', 'шт.', '1 200,50 руб.'],
        ['Итого', '', '', '1 442 625'],
      ]),
    ).toEqual({
      lines: [
        {
          name: 'Грунтовка',
          qty: 22.5,
          unit: 'м²',
          price_kopecks: 9000,
          section: 'Холл',
        },
        {
          name: 'Плитка',
          qty: 1200,
          unit: 'шт.',
          price_kopecks: 120_050,
          section: 'Кухня',
        },
      ],
      rowErrors: [],
    });
  });

  test.each([
    [['Плитка', '1', 'м²', '1.200'], 'price', 'number_ambiguous'],
    [['Плитка', '1.200', 'м²', '500'], 'qty', 'number_ambiguous'],
    [['Плитка', '', 'м²', '500'], 'qty', 'required'],
    [['Плитка', '02.май', 'м²', '500'], 'qty', 'number_invalid'],
    [['Плитка', '1', 'м²', 'от 500'], 'price', 'number_invalid'],
    [['', '1', 'м²', '500'], 'name', 'required'],
    [['я'.repeat(501), '1', 'м²', '500'], 'name', 'text_too_long:500'],
    [['Плитка', '9 000 000', 'м²', '5000'], 'price', 'line_amount_too_large'],
    [['Вывоз мусора'], 'qty', 'required'],
  ])('reports case %# with its column and code', (row, column, code) => {
    expect(parseRows([HEADER, row])).toMatchObject({
      lines: [],
      rowErrors: [{rowNumber: 2, column, code}],
    });
  });

  test('keeps a priced row above the header and skips a title there', () => {
    expect(
      parseRows([['Смета № 4'], ['Грунтовка', '2', 'м²', '90'], HEADER]),
    ).toMatchObject({
      lines: [{name: 'Грунтовка', section: 'Холл'}],
      rowErrors: [],
    });
  });

  test.each([
    ['ru', '12,345'],
    ['en', '12.345'],
  ])('in %s, reads the quantity %s as a fraction', (language, text) => {
    expect(
      parseRows([HEADER, ['Бетон', text, 'м³', '500']], language).lines[0].qty,
    ).toBe(12.345);
  });
});
