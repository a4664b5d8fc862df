import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {formatCsv} from '../src/csv.js';

const formatCell = (type, value) =>
  formatCsv(
    {columns: [{title: 'A', type}], rows: [[value]]},
    Papa.unparse,
  ).split('\r\n')[1];

test('writes a BOM, semicolons and CRLF', () => {
  const table = {
    columns: [
      {title: 'Дата', type: 'date'},
      {title: 'Сумма', type: 'amount'},
    ],
    rows: [['2027-01-09', 123_450]],
  };

  expect(formatCsv(table, Papa.unparse)).toBe(
    '\uFEFFДата;Сумма\r\n09.01.2027;1234,50\r\n',
  );
});

test.each([
  ['=1+1', "'=1+1"],
  ['+79005550142', "'+79005550142"],
  ['-5', "'-5"],
  ['@name', "'@name"],
])('escapes the text %s', (text, expectedCell) => {
  expect(formatCell('text', text)).toBe(expectedCell);
});

test('leaves markup as plain text', () => {
  expect(formatCell('text', '<b>x</b>')).toBe('<b>x</b>');
});

test('quotes a text that has a separator or a quote', () => {
  expect(formatCell('text', 'Труба 1/2"; муфта')).toBe('"Труба 1/2""; муфта"');
});

test('leaves a negative amount as a number', () => {
  expect(formatCell('amount', -50_005)).toBe('-500,05');
});

test('writes a quantity with a decimal comma', () => {
  expect(formatCell('number', 22.5)).toBe('22,5');
});

test('writes null as an empty cell', () => {
  expect(formatCell('date', null)).toBe('');
});
