import {expect, test} from 'vitest';
import {isMappingComplete} from '../../src/hooks/priceList/importMapping.js';

test.each([
  [0, 1, true],
  [0, null, false],
  [null, 1, false],
])(
  'with name_column %s and price_column %s, isMappingComplete is %s',
  (name_column, price_column, expectedResult) => {
    expect(
      isMappingComplete({
        name_column,
        price_column,
        unit_column: null,
        work_type_column: null,
      }),
    ).toBe(expectedResult);
  },
);
