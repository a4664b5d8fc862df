import {describe, expect, test} from 'vitest';
import {
  assertPlanAllowsChange,
  getSlotDelta,
  isPlanErrorCode,
  isPlanErrorResolved,
  isProActive,
} from '../src/plan.js';
import {
  buildAccount,
  buildClient,
  buildExpense,
  buildOrder,
  buildTask,
  buildWorkLine,
} from './builders.js';
import {getThrownCode} from './errorCodes.js';

const FREE_AT_LIMIT = {isPro: false, usage: {clients: 5, orders: 5}};
const FREE_BELOW_LIMIT = {isPro: false, usage: {clients: 4, orders: 4}};
const PRO = {isPro: true, usage: {clients: 50, orders: 50}};

const getRejectionCode = (change, plan) =>
  getThrownCode(() => assertPlanAllowsChange(change, plan));

test.each([
  ['pro', null, true],
  ['pro', '2027-01-18', true],
  ['pro', '2027-01-17', false],
  ['free', '2027-06-01', false],
])(
  'on 2027-01-18, plan %s until %s gives isProActive %s',
  (plan, proUntil, expectedResult) => {
    expect(isProActive({plan, pro_until: proUntil}, '2027-01-18')).toBe(
      expectedResult,
    );
  },
);

test('frees a slot when an order is completed', () => {
  expect(
    getSlotDelta('orders', buildOrder(), buildOrder({status: 'completed'})),
  ).toBe(-1);
});

test('allows the fifth active order on the free plan', () => {
  expect(
    getRejectionCode({table: 'orders', next: buildOrder()}, FREE_BELOW_LIMIT),
  ).toBeNull();
});

describe.each([
  [
    'a new client',
    'client_limit_reached',
    {table: 'clients', next: buildClient()},
  ],
  [
    'an unarchived client',
    'client_limit_reached',
    {
      table: 'clients',
      previous: buildClient({archived: true}),
      next: buildClient(),
    },
  ],
  ['a new order', 'order_limit_reached', {table: 'orders', next: buildOrder()}],
  [
    'a reopened order',
    'order_limit_reached',
    {
      table: 'orders',
      previous: buildOrder({status: 'completed'}),
      next: buildOrder(),
    },
  ],
  ['a new expense', 'pro_required', {table: 'expenses', next: buildExpense()}],
  [
    'a line of a second variant',
    'pro_required',
    {
      table: 'work_lines',
      next: buildWorkLine({variant: 2}),
      parent: buildOrder(),
    },
  ],
  [
    'a task offset of 0 days',
    'pro_required',
    {table: 'tasks', next: buildTask({offset_days: 0})},
  ],
  [
    'new business details',
    'pro_required',
    {
      table: 'accounts',
      previous: buildAccount(),
      next: buildAccount({inn: '7827004526'}),
    },
  ],
])('%s', (_, expectedCode, change) => {
  test(`is rejected with ${expectedCode} at the free limit`, () => {
    expect(getRejectionCode(change, FREE_AT_LIMIT)).toBe(expectedCode);
  });

  test('is allowed on Pro', () => {
    expect(getRejectionCode(change, PRO)).toBeNull();
  });
});

test.each([
  [
    'an edit of an active order',
    {
      table: 'orders',
      previous: buildOrder(),
      next: buildOrder({status: 'in_progress'}),
    },
  ],
  [
    'a business name',
    {
      table: 'accounts',
      previous: buildAccount(),
      next: buildAccount({business_name: 'Ровный дом'}),
    },
  ],
  [
    'an edit of an existing expense',
    {
      table: 'expenses',
      previous: buildExpense(),
      next: buildExpense({note: 'АЗС'}),
    },
  ],
  [
    'an edit of an existing task offset',
    {
      table: 'tasks',
      previous: buildTask({offset_days: 1}),
      next: buildTask({offset_days: 2}),
    },
  ],
  [
    'a line of the selected second variant',
    {
      table: 'work_lines',
      next: buildWorkLine({variant: 2}),
      parent: buildOrder({selected_variant: 2}),
    },
  ],
])('allows %s at the free limit', (_, change) => {
  expect(getRejectionCode(change, FREE_AT_LIMIT)).toBeNull();
});

test.each([
  ['order_limit_reached', FREE_AT_LIMIT, false],
  ['order_limit_reached', FREE_BELOW_LIMIT, true],
  ['client_limit_reached', PRO, true],
  ['pro_required', FREE_BELOW_LIMIT, false],
  ['pro_required', PRO, true],
  ['number_invalid', PRO, false],
])('isPlanErrorResolved(%s, %j) is %s', (code, plan, expectedResult) => {
  expect(isPlanErrorResolved(code, plan)).toBe(expectedResult);
});

test.each([
  ['photo_limit_reached', true],
  ['number_invalid', false],
])('isPlanErrorCode(%s) is %s', (code, expectedResult) => {
  expect(isPlanErrorCode(code)).toBe(expectedResult);
});
