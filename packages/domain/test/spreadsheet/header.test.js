import {expect, test} from 'vitest';
import {findHeader} from '../../src/spreadsheet/header.js';

test('maps the columns of an estimate', () => {
  expect(
    findHeader([['№', 'Работа', 'Кол-во', 'Ед.', 'Цена, ₽', 'Сумма, ₽']])
      .mapping,
  ).toEqual({name: 1, qty: 2, unit: 3, price: 4, workType: null});
});

test('prefers the header to a title that resembles one', () => {
  const rows = [
    ['Услуги мастера', 'Цены на 2027 год'],
    [],
    ['Название', 'Ед. изм.', 'Цена'],
  ];

  expect(findHeader(rows).rowIndex).toBe(2);
});

test.each([
  [['Название', 'Сумма', 'Цена за ед.']],
  [['Название', 'Себестоимость', 'Стоимость работ']],
  [['Название', 'Цена закупки', 'Цена']],
  [['Название', 'Стоимость всего', 'Стоимость за единицу']],
  [['item_name', 'cost', 'unit_price']],
])('takes the price from the last column of %j', titles => {
  expect(findHeader([titles]).mapping.price).toBe(2);
});

test('reads «Вид работ» as the work type beside a name column', () => {
  expect(
    findHeader([['Вид работ', 'Наименование', 'Цена']]).mapping,
  ).toMatchObject({workType: 0, name: 1});
});

test('reads «Вид работ» as the name when no other column is', () => {
  expect(findHeader([['Вид работ', 'Цена']]).mapping).toMatchObject({
    workType: null,
    name: 0,
  });
});

test('does not take an item with a negotiable price for a header', () => {
  expect(findHeader([['Работа на высоте', 'ч', 'цена договорная']])).toBeNull();
});
