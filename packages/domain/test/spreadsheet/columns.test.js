import {expect, test} from 'vitest';
import {assignColumn} from '../../src/spreadsheet/columns.js';

const MAPPING = {name: 0, unit: 1, price: 2, workType: null};

test('swaps the columns of two fields', () => {
  expect(assignColumn(MAPPING, 'name', 1)).toEqual({
    name: 1,
    unit: 0,
    price: 2,
    workType: null,
  });
});

test('clears one field without moving its column to another', () => {
  expect(assignColumn(MAPPING, 'unit', null)).toEqual({
    name: 0,
    unit: null,
    price: 2,
    workType: null,
  });
});
