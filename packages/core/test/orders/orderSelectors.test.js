import {
  buildClient,
  buildOrder,
  buildReceipt,
  buildWorkLine,
} from '@smetka/domain/test/builders';
import {expect, test} from 'vitest';
import {
  filterOrderRows,
  searchOrderRows,
  selectOrderRows,
  selectOrderTags,
} from '../../src/redux/selectors/orderSelectors.js';
import {buildState} from '../buildState.js';

const IGOR = buildClient({name: 'Игорь Ёлкин', phone: '+79123456789'});
const ANNA = buildClient();
const ROOF = buildOrder({
  title: 'Крыша',
  client_id: IGOR.id,
  created_at: '2027-01-01T10:00:00.000Z',
  status: 'completed',
  archived: true,
  tags: ['Срочно', 'дача'],
});
const BATH = buildOrder({
  title: 'Ванная',
  client_id: ANNA.id,
  created_at: '2027-01-03T10:00:00.000Z',
  address: 'ул. Гагарина',
  order_number: 24,
});
const FENCE = buildOrder({
  title: 'Забор',
  client_id: ANNA.id,
  created_at: '2027-01-02T10:00:00.000Z',
  status: 'cancelled',
  tags: ['дача'],
});

const listTitles = rows => rows.map(row => row.group.order.title);

const STATE = buildState({
  clients: [IGOR, ANNA],
  orders: [ROOF, BATH, FENCE],
  work_lines: [ROOF, BATH, FENCE].map(({id}) => buildWorkLine({order_id: id})),
});

test('lists the newest order first', () => {
  expect(listTitles(selectOrderRows(STATE))).toEqual([
    'Ванная',
    'Забор',
    'Крыша',
  ]);
});

test('replaces only the row of a changed order', () => {
  const rows = selectOrderRows(STATE);

  const nextRows = selectOrderRows(
    buildState({receipts: [buildReceipt({order_id: FENCE.id})]}, STATE.replica),
  );

  expect(nextRows.map((row, index) => row === rows[index])).toEqual([
    true,
    false,
    true,
  ]);
});

test('finds an order by the new name of its client', () => {
  searchOrderRows(selectOrderRows(STATE), 'игорь');

  const nextRows = selectOrderRows(
    buildState({clients: [{...IGOR, name: 'Пётр'}]}, STATE.replica),
  );

  expect(listTitles(searchOrderRows(nextRows, 'петр'))).toEqual(['Крыша']);
});

test.each([
  ['2027-01-04T00:00:00.000Z', ['Баня', 'Ванная', 'Забор', 'Крыша']],
  ['2027-01-02T00:00:00.000Z', ['Ванная', 'Забор', 'Баня', 'Крыша']],
  ['2026-12-31T00:00:00.000Z', ['Ванная', 'Забор', 'Крыша', 'Баня']],
])(
  'inserts an order created at %s into the sorted rows',
  (created_at, expectedTitles) => {
    selectOrderRows(STATE);

    const nextState = buildState(
      {orders: [buildOrder({title: 'Баня', created_at})]},
      STATE.replica,
    );

    expect(listTitles(selectOrderRows(nextState))).toEqual(expectedTitles);
  },
);

test('removes the row of a deleted order', () => {
  selectOrderRows(STATE);
  const outbox = [
    {
      table: 'orders',
      op: 'delete',
      payload: {id: FENCE.id},
      group_id: FENCE.id,
    },
  ];

  expect(
    listTitles(selectOrderRows({replica: {...STATE.replica, outbox}})),
  ).toEqual(['Ванная', 'Крыша']);
});

test.each([
  ['ванная', 'Ванная'],
  ['игорь', 'Крыша'],
  ['елкин', 'Крыша'],
  ['гагарина', 'Ванная'],
  ['8 (912) 345', 'Крыша'],
  ['№ 24', 'Ванная'],
])('search "%s" finds %s', (query, expectedTitle) => {
  expect(listTitles(searchOrderRows(selectOrderRows(STATE), query))).toEqual([
    expectedTitle,
  ]);
});

test.each([
  [{status: 'cancelled'}, ['Забор']],
  [{tag: 'дача'}, ['Забор', 'Крыша']],
  [{tag: 'дача', status: 'completed'}, ['Крыша']],
  [{filter: 'active'}, ['Ванная']],
  [{filter: 'unpaid'}, ['Крыша']],
])('filters %j select %j', (filters, expectedTitles) => {
  expect(listTitles(filterOrderRows(selectOrderRows(STATE), filters))).toEqual(
    expectedTitles,
  );
});

test('lists each tag once, in alphabetical order', () => {
  expect(selectOrderTags(STATE)).toEqual(['дача', 'Срочно']);
});
