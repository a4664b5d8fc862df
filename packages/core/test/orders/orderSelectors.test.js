import {
  buildClient,
  buildOrder,
  buildReceipt,
  buildWorkLine,
} from '@smetka/domain/test/builders';
import {expect, test} from 'vitest';
import {
  filterOrderRows,
  selectOrderRows,
  selectOrderTags,
} from '../../src/redux/selectors/orderSelectors.js';
import {
  EMPTY_BUCKETS,
  applyPage,
  mergeBuckets,
} from '../../src/sync/buckets.js';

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

const buildState = (records, buckets = EMPTY_BUCKETS) => ({
  replica: {
    buckets: mergeBuckets(
      buckets,
      applyPage(buckets, {records, deleted_ids: {}}),
    ),
    outbox: [],
  },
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
    buildState(
      {receipts: [buildReceipt({order_id: FENCE.id})]},
      STATE.replica.buckets,
    ),
  );

  expect(nextRows.map((row, index) => row === rows[index])).toEqual([
    true,
    false,
    true,
  ]);
});

test('finds an order by the new name of its client', () => {
  filterOrderRows(selectOrderRows(STATE), {query: 'игорь'});

  const nextRows = selectOrderRows(
    buildState({clients: [{...IGOR, name: 'Пётр'}]}, STATE.replica.buckets),
  );

  expect(listTitles(filterOrderRows(nextRows, {query: 'петр'}))).toEqual([
    'Крыша',
  ]);
});

test.each([
  [{query: 'ванная'}, ['Ванная']],
  [{query: 'игорь'}, ['Крыша']],
  [{query: 'елкин'}, ['Крыша']],
  [{query: 'гагарина'}, ['Ванная']],
  [{query: '8 (912) 345'}, ['Крыша']],
  [{query: '№ 24'}, ['Ванная']],
  [{status: 'cancelled'}, ['Забор']],
  [{tag: 'дача'}, ['Забор', 'Крыша']],
  [{tag: 'дача', query: 'анна'}, ['Забор']],
  [{filter: 'active'}, ['Ванная']],
  [{filter: 'unpaid'}, ['Крыша']],
])('filters %j select %j', (filters, expectedTitles) => {
  expect(
    listTitles(
      filterOrderRows(
        selectOrderRows(STATE),
        {query: '', ...filters},
        '2027-01-18',
      ),
    ),
  ).toEqual(expectedTitles);
});

test('lists each tag once, in alphabetical order', () => {
  expect(selectOrderTags(STATE)).toEqual(['дача', 'Срочно']);
});
