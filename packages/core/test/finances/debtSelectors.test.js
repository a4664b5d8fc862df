import {
  buildClient,
  buildOrder,
  buildReceipt,
  buildWorkLine,
} from '@smetka/domain/test/builders';
import {expect, test} from 'vitest';
import {
  selectDebtRows,
  selectDebtSummary,
  selectOverdueClientCount,
} from '../../src/redux/selectors/debtSelectors.js';
import {buildState} from '../buildState.js';

const ANNA = buildClient();
const IGOR = buildClient({name: 'Игорь'});
const ORDERS = [
  buildOrder({title: 'Ванная', client_id: ANNA.id, status: 'in_progress'}),
  buildOrder({
    title: 'Крыша',
    client_id: IGOR.id,
    status: 'in_progress',
    deadline: '2027-01-15',
  }),
  buildOrder({
    title: 'Забор',
    client_id: IGOR.id,
    status: 'completed',
    archived: true,
    payment_due: '2027-01-08',
  }),
  buildOrder({title: 'Кухня', client_id: ANNA.id, status: 'completed'}),
  buildOrder({title: 'Баня', client_id: ANNA.id, status: 'cancelled'}),
];
const STATE = buildState({
  clients: [ANNA, IGOR],
  orders: ORDERS,
  work_lines: ORDERS.map(({id}) =>
    buildWorkLine({order_id: id, price_kopecks: 2_000_00}),
  ),
  receipts: [buildReceipt({order_id: ORDERS[2].id, amount_kopecks: 1_000_00})],
});

const listTitles = state =>
  selectDebtRows(state).map(row => row.group.order.title);

test('lists the most overdue order first and expected ones last', () => {
  expect(listTitles(STATE)).toEqual(['Забор', 'Крыша', 'Кухня', 'Ванная']);
});

test('lists a debtor with 1,000 when 1,000 of an overdue 2,000 is paid', () => {
  expect(selectDebtRows(STATE)[0]).toMatchObject({
    client: {name: 'Игорь'},
    debt: {owedKopecks: 1_000_00, overdueDayCount: 10},
  });
});

test('sums all debts', () => {
  expect(selectDebtSummary(STATE)).toEqual({
    owedKopecks: 7_000_00,
    dueKopecks: 5_000_00,
    expectedKopecks: 2_000_00,
    overdueKopecks: 3_000_00,
    dueOrderCount: 3,
    expectedOrderCount: 1,
  });
});

test('counts a client with several overdue orders once', () => {
  expect(selectOverdueClientCount(STATE)).toBe(1);
});

test('adds a day overdue when the date changes', () => {
  selectDebtRows(STATE);

  expect(
    selectDebtRows({...STATE, today: '2027-01-19'})[0].debt.overdueDayCount,
  ).toBe(11);
});

test('shows the new name of a client', () => {
  selectDebtRows(STATE);

  const nextState = buildState(
    {clients: [{...IGOR, name: 'Пётр'}]},
    STATE.replica,
  );

  expect(selectDebtRows(nextState)[0].client.name).toBe('Пётр');
});

test('removes an order once it is paid', () => {
  const nextState = buildState(
    {
      receipts: [
        buildReceipt({order_id: ORDERS[2].id, amount_kopecks: 1_000_00}),
      ],
    },
    STATE.replica,
  );

  expect(listTitles(nextState)).toEqual(['Крыша', 'Кухня', 'Ванная']);
});
