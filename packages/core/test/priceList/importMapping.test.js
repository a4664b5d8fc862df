import {assignColumn} from '@smetka/domain/spreadsheet/columns';
import {expect, test} from 'vitest';
import {isMappingComplete} from '../../src/hooks/priceList/importMapping.js';

const MAPPING = {
  name_column: 0,
  unit_column: 1,
  price_column: 2,
  work_type_column: null,
};

test('swaps the columns of two fields', () => {
  expect(assignColumn(MAPPING, 'name_column', 1)).toEqual({
    ...MAPPING,
    name_column: 1,
    unit_column: 0,
  });
});

test('clears one field without moving its column to another', () => {
  expect(assignColumn(MAPPING, 'unit_column', null)).toEqual({
    ...MAPPING,
    unit_column: null,
  });
});

test('is incomplete after another field takes the price column', () => {
  expect(isMappingComplete(assignColumn(MAPPING, 'work_type_column', 2))).toBe(
    false,
  );
});
