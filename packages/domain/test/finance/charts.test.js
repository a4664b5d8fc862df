import {describe, expect, test} from 'vitest';
import {
  calculateChange,
  listAxisTicks,
  splitExpenses,
  splitIncome,
} from '../../src/finance/charts.js';
import {buildExpense} from '../builders.js';

const listPercents = summary =>
  splitIncome(summary).segments.map(({percent}) => percent);

describe('splitIncome', () => {
  test('splits income into materials, expenses and the remainder', () => {
    expect(
      listPercents({
        materialsKopecks: 61_200_00,
        expensesKopecks: 18_000_00,
        profitKopecks: 100_800_00,
      }),
    ).toEqual([34, 10, 56]);
  });

  test('rounds equal thirds so that they sum to 100', () => {
    expect(
      listPercents({materialsKopecks: 1, expensesKopecks: 1, profitKopecks: 1}),
    ).toEqual([34, 33, 33]);
  });

  test('reports a loss with no negative segment', () => {
    expect(
      splitIncome({
        materialsKopecks: 3_000,
        expensesKopecks: 1_000,
        profitKopecks: -2_500,
      }),
    ).toEqual({
      lossKopecks: 2_500,
      segments: [
        {key: 'materials', kopecks: 3_000, fraction: 0.75, percent: 75},
        {key: 'expenses', kopecks: 1_000, fraction: 0.25, percent: 25},
        {key: 'remainder', kopecks: 0, fraction: 0, percent: 0},
      ],
    });
  });

  test('has no shares in a month with only a refund', () => {
    expect(
      listPercents({
        materialsKopecks: 0,
        expensesKopecks: 0,
        profitKopecks: -500,
      }),
    ).toEqual([0, 0, 0]);
  });
});

test('splitExpenses sums each category and lists the largest first', () => {
  const expenses = [
    buildExpense({category: 'fuel', amount_kopecks: 100}),
    buildExpense({category: 'rent', amount_kopecks: 700}),
    buildExpense({category: 'fuel', amount_kopecks: 200}),
  ];

  expect(splitExpenses(expenses)).toMatchObject([
    {key: 'rent', kopecks: 700, percent: 70},
    {key: 'fuel', kopecks: 300, percent: 30},
  ]);
});

test.each([
  [1_000, 1_120, {deltaKopecks: 120, percent: 12}],
  [1_000, 875, {deltaKopecks: -125, percent: -13}],
  [1_000, 1_001, {deltaKopecks: 1, percent: null}],
  [0, 500, {deltaKopecks: 500, percent: null}],
  [-200, 500, {deltaKopecks: 700, percent: null}],
  [500, -200, {deltaKopecks: -700, percent: null}],
])(
  'calculateChange from %i to %i is %o',
  (previousKopecks, currentKopecks, expectedChange) => {
    expect(calculateChange(previousKopecks, currentKopecks)).toEqual(
      expectedChange,
    );
  },
);

test.each([
  [[18_000], [0, 5_000, 10_000, 15_000, 20_000]],
  [
    [-3_000, 11_000],
    [-5_000, 0, 5_000, 10_000, 15_000],
  ],
  [[-200], [-200, -100, 0]],
  [[0], [0, 100]],
])('listAxisTicks of %j is %j', (amountsKopecks, expectedTicks) => {
  expect(listAxisTicks(amountsKopecks)).toEqual(expectedTicks);
});
