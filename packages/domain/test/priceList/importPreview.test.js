import {describe, expect, test} from 'vitest';
import {buildImportPreview} from '../../src/priceList/importPreview.js';

const HEADER_ROW = ['Наименование', 'Ед. изм.', 'Цена'];
const PRIMING_ROW = ['Грунтовка стен', 'м²', '90'];
const PRIMING_ITEM = {
  name: 'Грунтовка стен',
  unit: 'м²',
  price_kopecks: 9000,
  work_type: '',
};

const listErrors = rows =>
  buildImportPreview(rows).row_errors.map(error => [
    error.row_number,
    error.code,
  ]);
const listWorkTypes = rows =>
  buildImportPreview(rows).price_items.map(item => item.work_type);

describe('layouts', () => {
  test.each([
    ['a title above the header', [['Прайс-лист'], [], HEADER_ROW, PRIMING_ROW]],
    [
      'reordered columns',
      [
        ['Price', 'Name', 'Unit'],
        ['90', 'Грунтовка стен', 'м²'],
      ],
    ],
    ['empty rows', [HEADER_ROW, ['', ' ', null], PRIMING_ROW, ['']]],
    ['a total row', [HEADER_ROW, PRIMING_ROW, ['Итого:', '', '90']]],
    ['a repeated header', [HEADER_ROW, PRIMING_ROW, HEADER_ROW]],
    [
      'number and supplier columns',
      [
        ['№', ...HEADER_ROW, 'Поставщик'],
        [1, ...PRIMING_ROW, 'База на Лесной'],
      ],
    ],
    [
      'an unknown title of the name column',
      [['Что делаем', 'Ед.', 'Цена'], PRIMING_ROW],
    ],
    ['no header', [PRIMING_ROW]],
    ['row numbers and no header', [['1', ...PRIMING_ROW]]],
  ])('reads a table with %s', (_, rows) => {
    expect(buildImportPreview(rows)).toMatchObject({
      price_items: [PRIMING_ITEM],
      row_errors: [],
    });
  });

  test('keeps an item whose name starts like a total', () => {
    expect(
      buildImportPreview([HEADER_ROW, ['Итоговая уборка', '', '5000']])
        .price_items,
    ).toHaveLength(1);
  });

  test('keeps a first item whose cells resemble column titles', () => {
    expect(
      buildImportPreview([['Работа электрика', 'ед.', '900'], PRIMING_ROW])
        .price_items,
    ).toHaveLength(2);
  });
});

describe('sections', () => {
  test('gives items the nearest section title, without its number', () => {
    const rows = [
      HEADER_ROW,
      ['1. Отделка'],
      ['1.1 Стены'],
      PRIMING_ROW,
      ['2) Пол:', '', ''],
      PRIMING_ROW,
      ['3D-панели'],
      PRIMING_ROW,
    ];

    expect(listWorkTypes(rows)).toEqual(['Стены', 'Пол', '3D-панели']);
  });

  test('reads a merged section title from the number column', () => {
    expect(
      listWorkTypes([
        ['№', ...HEADER_ROW],
        ['Стены', null, null, null],
        [1, ...PRIMING_ROW],
      ]),
    ).toEqual(['Стены']);
  });

  test('prefers the work type cell to the section title', () => {
    expect(
      listWorkTypes([
        [...HEADER_ROW, 'Категория'],
        ['Отделка'],
        [...PRIMING_ROW, 'Стены'],
      ]),
    ).toEqual(['Стены']);
  });
});

describe('row errors', () => {
  test.each([
    ['price_missing', ['Откосы', 'пог. м', '']],
    ['name_missing', ['', 'м²', '100']],
    ['name_missing', ['', '', 'руб.']],
    ['number_invalid', ['Откосы', 'пог. м', 'договорная']],
    ['number_ambiguous', ['Откосы', 'пог. м', '1.100']],
    ['too_many_cells', ['Откосы', 'пог. м', '1100', '50']],
    ['text_too_long', ['я'.repeat(501), 'м²', '100']],
  ])('reports %s and keeps the other rows', (expectedCode, row) => {
    expect(
      buildImportPreview([HEADER_ROW, [], row, PRIMING_ROW]),
    ).toMatchObject({
      price_items: [PRIMING_ITEM],
      row_errors: [{row_number: 3, code: expectedCode}],
    });
  });

  test('reports a last row that has only a name', () => {
    expect(listErrors([HEADER_ROW, PRIMING_ROW, ['Откосы']])).toEqual([
      [3, 'price_missing'],
    ]);
  });

  test.each(['Цена, тыс. руб.', 'Price, $'])(
    'reports prices under the title %s',
    title => {
      expect(
        listErrors([
          ['Название', title],
          ['Баня', '350'],
        ]),
      ).toEqual([[2, 'price_not_in_roubles']]);
    },
  );
});

describe('column mapping', () => {
  const TWO_PRICE_ROWS = [[...PRIMING_ROW, '120']];

  test('describes each column with its title and sample cells', () => {
    expect(
      buildImportPreview([
        HEADER_ROW,
        ['Стены'],
        PRIMING_ROW,
        ['Откосы', 'пог. м', 1100],
      ]).columns,
    ).toEqual([
      {
        index: 0,
        title: 'Наименование',
        sample_cells: ['Грунтовка стен', 'Откосы'],
      },
      {index: 1, title: 'Ед. изм.', sample_cells: ['м²', 'пог. м']},
      {index: 2, title: 'Цена', sample_cells: ['90', '1100']},
    ]);
  });

  test('lists a titled column that has no values', () => {
    expect(
      buildImportPreview([HEADER_ROW, ['Замер', '', '500']]).columns[1],
    ).toEqual({index: 1, title: 'Ед. изм.', sample_cells: []});
  });

  test('does not choose between two untitled numeric columns', () => {
    expect(buildImportPreview(TWO_PRICE_ROWS)).toMatchObject({
      price_items: [],
      row_errors: [{row_number: 1, code: 'columns_not_found'}],
      mapping: {name_column: 0, unit_column: 1, price_column: null},
    });
  });

  test('applies a corrected mapping', () => {
    const preview = buildImportPreview(TWO_PRICE_ROWS, {
      name: 0,
      unit: null,
      price: 3,
      workType: null,
    });

    expect(preview.price_items).toEqual([
      {name: 'Грунтовка стен', unit: '', price_kopecks: 12_000, work_type: ''},
    ]);
  });
});
