import {expect, test} from 'vitest';
import {compareDebts, getOrderDebt, summarizeDebts} from '../src/debts.js';
import {calculateOrderTotals} from '../src/totals.js';
import {
  buildOrder,
  buildOrderGroup,
  buildReceipt,
  buildWorkLine,
} from './builders.js';

const TODAY = '2027-01-18';

const getDebt = (fields, owedKopecks = 100_000) =>
  getOrderDebt(
    buildOrder({status: 'in_progress', ...fields}),
    owedKopecks,
    TODAY,
  );

test('counts only the unpaid part of an overdue order', () => {
  const group = buildOrderGroup({
    order: {payment_due: '2027-01-08'},
    workLines: [buildWorkLine({price_kopecks: 200_000})],
    receipts: [buildReceipt({amount_kopecks: 100_000})],
  });

  expect(
    getOrderDebt(group.order, calculateOrderTotals(group).owedKopecks, TODAY),
  ).toEqual({
    owedKopecks: 100_000,
    dueDate: '2027-01-08',
    overdueDayCount: 10,
    isDue: true,
  });
});

test('counts overdue days from the deadline when payment_due is not set', () => {
  expect(getDebt({deadline: '2027-01-15'}).overdueDayCount).toBe(3);
});

test('prefers payment_due to the deadline', () => {
  expect(
    getDebt({deadline: '2027-01-15', payment_due: '2027-02-01'})
      .overdueDayCount,
  ).toBe(0);
});

test('treats a debt as expected on its due date', () => {
  expect(getDebt({payment_due: TODAY}).isDue).toBe(false);
});

test('treats the debt of a completed order as due without a date', () => {
  expect(getDebt({status: 'completed'})).toMatchObject({
    isDue: true,
    overdueDayCount: 0,
  });
});

test('keeps the debt of an archived order', () => {
  expect(getDebt({status: 'completed', archived: true}).owedKopecks).toBe(
    100_000,
  );
});

test('finds no debt in a paid order', () => {
  expect(getDebt({payment_due: '2027-01-08'}, 0)).toBeNull();
});

test('finds no debt in a cancelled order', () => {
  expect(getDebt({status: 'cancelled', payment_due: '2027-01-08'})).toBeNull();
});

test('finds no debt in a new order without payment_due', () => {
  expect(getDebt({status: 'new', deadline: '2027-01-08'})).toBeNull();
});

const MIXED_DEBTS = [
  getDebt({}, 1),
  getDebt({payment_due: '2027-01-20'}, 20),
  getDebt({status: 'completed'}, 300),
  getDebt({payment_due: '2027-01-17'}, 4_000),
  getDebt({payment_due: '2027-01-08'}, 50_000),
];

test('sums due and expected debts separately', () => {
  expect(summarizeDebts(MIXED_DEBTS)).toEqual({
    owedKopecks: 54_321,
    dueKopecks: 54_300,
    expectedKopecks: 21,
    overdueKopecks: 54_000,
  });
});

test('sorts the most overdue debt first and expected debts last', () => {
  expect(
    [...MIXED_DEBTS].sort(compareDebts).map(debt => debt.owedKopecks),
  ).toEqual([50_000, 4_000, 300, 20, 1]);
});
