import {describe, expect, test} from 'vitest';
import {
  addSummaries,
  compareValues,
  diffArrays,
  groupBy,
  indexById,
  isEqualValue,
  sortBy,
  sumBy,
  takeSorted,
} from '../src/collections.js';

const getLength = text => text.length;

test('sums the selected values', () => {
  expect(sumBy(['a', 'bcd'], getLength)).toBe(4);
});

test('adds summaries by property', () => {
  expect(
    addSummaries({count: 0, sum: 0}, [
      {count: 1, sum: 5},
      {count: 2, sum: -7},
    ]),
  ).toEqual({count: 3, sum: -2});
});

test.each([
  ['abcd', 'abcd', '', ''],
  ['abcd', 'axcd', 'b', 'x'],
  ['abcd', 'dcba', '', ''],
  ['abcd', 'bc', 'ad', ''],
  ['', 'ab', '', 'ab'],
])(
  'the change from "%s" to "%s" removes "%s" and adds "%s"',
  (previous, next, removed, added) => {
    expect(diffArrays([...previous], [...next])).toEqual({
      removedItems: [...removed],
      addedItems: [...added],
    });
  },
);

test('groups items in their original order', () => {
  expect([...groupBy(['bb', 'a', 'cc'], getLength)]).toEqual([
    [2, ['bb', 'cc']],
    [1, ['a']],
  ]);
});

test('indexes records by id', () => {
  expect(indexById([{id: 'a'}, {id: 'b'}]).get('b')).toEqual({id: 'b'});
});

describe('sortBy', () => {
  test('compares numeric keys as numbers', () => {
    expect(sortBy([10, 9, 100], Number)).toEqual([9, 10, 100]);
  });

  test('keeps the order of items with equal keys', () => {
    expect(sortBy(['cc', 'b', 'aa', 'a'], getLength)).toEqual([
      'b',
      'a',
      'cc',
      'aa',
    ]);
  });

  test('does not mutate its argument', () => {
    const items = [2, 1];

    sortBy(items, Number);

    expect(items).toEqual([2, 1]);
  });
});

describe('isEqualValue', () => {
  test('ignores the order of object keys', () => {
    expect(
      isEqualValue({a: [1, {b: null}], c: 2}, {c: 2, a: [1, {b: null}]}),
    ).toBe(true);
  });

  test.each([
    [
      [1, 2],
      [2, 1],
    ],
    [{a: 1}, {a: 1, b: 2}],
    [{a: null}, {b: null}],
    [null, {}],
    [0, null],
    [[], {}],
  ])('distinguishes %j from %j', (left, right) => {
    expect(isEqualValue(left, right)).toBe(false);
  });
});

test.each([
  [
    [5, 1, 4, 2, 3],
    [1, 2, 3],
  ],
  [
    [2, 1],
    [1, 2],
  ],
  [[], []],
])('takes the three smallest of %j', (items, expectedItems) => {
  expect(takeSorted(items, 3, compareValues)).toEqual(expectedItems);
});
