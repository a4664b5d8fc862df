import {getLocalDate} from '@smetka/domain/dates';
import {
  buildMonthPeriod,
  buildRangePeriod,
} from '@smetka/domain/finance/periods';
import {
  buildExpense,
  buildMaterial,
  buildOrder,
  buildReceipt,
} from '@smetka/domain/test/builders';
import {describe, expect, test, vi} from 'vitest';
import {
  selectListedTransactions,
  selectPeriodSummary,
  selectTrend,
} from '../../src/redux/selectors/financeSelectors.js';
import {buildState} from '../buildState.js';

const JANUARY = buildMonthPeriod('2027-01');
const FEBRUARY = buildMonthPeriod('2027-02');
const ORDER = buildOrder();

function buildOrderState(
  {order, receipts = [], materials = [], expenses = []},
  options,
) {
  const buildChildren = (buildChild, children) =>
    children.map(fields => buildChild({order_id: ORDER.id, ...fields}));
  return buildState(
    {
      orders: [{...ORDER, ...order}],
      receipts: buildChildren(buildReceipt, receipts),
      materials: buildChildren(buildMaterial, materials),
      expenses: buildChildren(buildExpense, expenses),
    },
    options,
  );
}

const listReceivedByMonth = state =>
  [JANUARY, FEBRUARY].map(
    period => selectPeriodSummary(state, period).receivedKopecks,
  );
const listAmounts = (state, period) =>
  selectListedTransactions(state, period).map(
    ({amountKopecks}) => amountKopecks,
  );

const JOB = {
  receipts: [
    {amount_kopecks: 100_000_00, date: '2027-01-01'},
    {kind: 'refund', amount_kopecks: 5_000_00, date: '2027-01-31'},
  ],
  materials: [
    {
      qty: 20,
      unit_cost_kopecks: 1_600_00,
      client_price_kopecks: 2_000_00,
      date: '2027-01-05',
    },
  ],
  expenses: [
    {category: 'crew_pay', amount_kopecks: 25_000_00, date: '2027-01-10'},
  ],
};

describe('selectPeriodSummary', () => {
  test('subtracts refunds, material costs and order expenses', () => {
    expect(selectPeriodSummary(buildOrderState(JOB), JANUARY)).toEqual({
      receivedKopecks: 95_000_00,
      materialsKopecks: 32_000_00,
      expensesKopecks: 25_000_00,
      profitKopecks: 38_000_00,
      transactionCount: 4,
    });
  });

  test('counts an expense without an order', () => {
    const state = buildState({expenses: [buildExpense({amount_kopecks: 700})]});

    expect(selectPeriodSummary(state, JANUARY).profitKopecks).toBe(-700);
  });

  test('subtracts a refund in its own month', () => {
    const state = buildOrderState({
      receipts: [
        {amount_kopecks: 900},
        {kind: 'refund', amount_kopecks: 200, date: '2027-02-01'},
      ],
    });

    expect(listReceivedByMonth(state)).toEqual([900, -200]);
  });

  test('leaves out a material that is not bought yet', () => {
    const state = buildOrderState({materials: [{is_purchased: false}]});

    expect(selectPeriodSummary(state, JANUARY)).toMatchObject({
      materialsKopecks: 0,
      transactionCount: 0,
    });
  });

  test('rounds each material before summing', () => {
    const state = buildOrderState({
      materials: Array(3).fill({qty: 0.333, unit_cost_kopecks: 100_50}),
    });

    expect(selectPeriodSummary(state, JANUARY).materialsKopecks).toBe(100_41);
  });

  test('keeps the money of a cancelled and archived order', () => {
    const state = buildOrderState({
      order: {status: 'cancelled', archived: true},
      receipts: [{amount_kopecks: 900}],
    });

    expect(listReceivedByMonth(state)).toEqual([900, 0]);
  });

  test('counts a receipt entered on 1 February at 00:30 in Vladivostok in February', () => {
    vi.stubEnv('TZ', 'Asia/Vladivostok');
    const enteredAt = '2027-01-31T14:30:00.000Z';

    const state = buildOrderState({
      receipts: [
        {
          amount_kopecks: 900,
          date: getLocalDate(enteredAt),
          updated_at: enteredAt,
        },
      ],
    });

    expect(listReceivedByMonth(state)).toEqual([0, 900]);
  });
});

describe('selectListedTransactions', () => {
  test('lists signed amounts, newest first', () => {
    expect(listAmounts(buildOrderState(JOB), JANUARY)).toEqual([
      -5_000_00, -25_000_00, -32_000_00, 100_000_00,
    ]);
  });

  test('includes both dates of a custom range', () => {
    const period = buildRangePeriod({
      startDate: '2027-01-05',
      endDate: '2027-01-10',
    });

    expect(listAmounts(buildOrderState(JOB), period)).toEqual([
      -25_000_00, -32_000_00,
    ]);
  });

  test('replaces only the transaction of a changed record', () => {
    const state = buildOrderState(JOB);
    const transactions = selectListedTransactions(state, JANUARY);

    const nextState = buildState(
      {expenses: [{...transactions[1].record, note: 'Тимур'}]},
      state.replica,
    );

    expect(
      selectListedTransactions(nextState, JANUARY).map(transaction =>
        transactions.includes(transaction),
      ),
    ).toEqual([true, false, true, true]);
  });
});

describe('an expense that the server rejected', () => {
  const entry = {
    id: 'entry',
    table: 'expenses',
    op: 'insert',
    payload: buildExpense({amount_kopecks: 700}),
    rejection: {code: 'pro_required'},
  };
  const state = buildState({}, {outbox: [entry]});

  test('stays in the list', () => {
    expect(listAmounts(state, JANUARY)).toEqual([-700]);
  });

  test('is left out of the summary', () => {
    expect(selectPeriodSummary(state, JANUARY).expensesKopecks).toBe(0);
  });

  test('is left out of the trend', () => {
    expect(selectTrend(state, JANUARY).at(-1).expensesKopecks).toBe(0);
  });
});

test('selectTrend gives the profit of each of the last 12 months', () => {
  const state = buildOrderState({
    receipts: [
      {amount_kopecks: 1, date: '2026-01-31'},
      {amount_kopecks: 500, date: '2026-02-01'},
      {amount_kopecks: 900},
      {amount_kopecks: 50},
    ],
    materials: [
      {unit_cost_kopecks: 300, date: '2026-12-31'},
      {is_purchased: false},
    ],
    expenses: [{order_id: null, amount_kopecks: 100}],
  });

  expect(
    selectTrend(state, JANUARY).map(({profitKopecks}) => profitKopecks),
  ).toEqual([500, 0, 0, 0, 0, 0, 0, 0, 0, 0, -300, 850]);
});
