import {expect, test} from 'vitest';
import {sortRows} from '../src/components/sortRows';

const getValue = row => row;

test('sorts text by the Russian alphabet, ignoring case', () => {
  expect(sortRows(['Яна', 'ёлка', 'анна', 'Жанна'], getValue, false)).toEqual([
    'анна',
    'ёлка',
    'Жанна',
    'Яна',
  ]);
});

test('sorts numbers inside text by value', () => {
  expect(sortRows(['кв. 10', 'кв. 9'], getValue, false)).toEqual([
    'кв. 9',
    'кв. 10',
  ]);
});

test.each([
  [false, [-5, 0, 20, null]],
  [true, [20, 0, -5, null]],
])(
  'puts missing values last when isDescending is %s',
  (isDescending, expectedRows) => {
    expect(sortRows([null, 20, -5, 0], getValue, isDescending)).toEqual(
      expectedRows,
    );
  },
);
