import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, onTestFinished, test} from 'vitest';
import {
  buildDelete,
  buildInsert,
  buildUpdate,
  getParentFields,
} from '../support/entries.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;
let clientId;
let orderId;

const buildReceipts = count =>
  Array.from({length: count}, () =>
    buildInsert('receipts', {order_id: orderId}),
  );

beforeEach(async () => {
  account = await createTestAccount(server, {isPro: true});
  ({clientId, orderId} = await account.createOrder());
});

test.each([
  ['receipts', 'amount_kopecks', -1, 'invalid_value'],
  ['receipts', 'amount_kopecks', 10.5, 'invalid_value'],
  ['receipts', 'amount_kopecks', '100', 'invalid_value'],
  ['receipts', 'amount_kopecks', undefined, 'invalid_value'],
  ['receipts', 'date', '2027-02-30', 'invalid_value'],
  ['work_lines', 'qty', 0, 'invalid_value'],
  ['work_lines', 'qty', 1.0001, 'number_too_precise'],
  ['clients', 'phone', '89123456789', 'invalid_value'],
  ['clients', 'phone', '+7912345', 'invalid_value'],
  ['clients', 'tags', ['\ud83d'], 'invalid_value'],
  ['clients', 'account_id', randomUUID(), 'invalid_value'],
  ['orders', 'title', '  ', 'invalid_value'],
  ['orders', 'title', 'a\0b', 'invalid_value'],
  ['orders', 'order_number', 7, 'invalid_value'],
  ['orders', 'variant_names', {first: 'Премиум'}, 'invalid_value'],
  ['orders', 'archived', true, 'order_not_archivable'],
  ['photos', 'storage_path', 'other/photos/a.jpg', 'invalid_value'],
  ['visits', 'starts_at', '1970-01-01T00:00:00+03:00', 'invalid_value'],
  ['visits', 'ends_at', '2020-01-01T00:00:00Z', 'end_before_start'],
])('rejects an insert with %s.%s = %j', async (table, field, value, code) => {
  const {rejections} = await account.syncEntries([
    buildInsert(table, {
      ...getParentFields(table, {clients: clientId, orders: orderId}),
      [field]: value,
    }),
  ]);

  expect(rejections).toMatchObject([{status: 400, code, field}]);
});

test.each([
  ['plan', 'pro'],
  ['pro_until', '2099-01-01'],
  ['contact', 'other@smetka.test'],
  ['logo_path', 'other/logos/a.png'],
  ['time_zone', 'Mars/Olympus'],
])('rejects an update with accounts.%s = %j', async (field, value) => {
  const {rejections} = await account.syncEntries([
    buildUpdate('accounts', account.id, {[field]: value}),
  ]);

  expect(rejections).toMatchObject([
    {status: 400, code: 'invalid_value', field},
  ]);
});

test.each(['accounts', 'share_links', 'sessions', 'constructor'])(
  'rejects an insert into %s',
  async table => {
    const {rejections} = await account.syncEntries([buildInsert(table)]);

    expect(rejections).toMatchObject([{code: 'operation_not_allowed'}]);
  },
);

test('rejects the archiving of a client with an active order', async () => {
  const {rejections} = await account.syncEntries([
    buildUpdate('clients', clientId, {archived: true}),
  ]);

  expect(rejections).toMatchObject([
    {status: 409, code: 'client_has_active_orders'},
  ]);
});

test('acknowledges 499 entries around an invalid one', async () => {
  const entries = buildReceipts(500);
  entries[250].payload.amount_kopecks = -1;

  const response = await account.syncEntries(entries);

  expect(response.acknowledged_ids).toHaveLength(499);
  expect(response.rejections).toMatchObject([{id: entries[250].id}]);
});

test('acknowledges a rejected entry once it is corrected', async () => {
  const entry = buildInsert('receipts', {
    order_id: orderId,
    amount_kopecks: -1,
  });
  await account.syncEntries([entry]);
  entry.payload.amount_kopecks = 1;

  expect((await account.syncEntries([entry])).records.receipts).toMatchObject([
    {amount_kopecks: 1},
  ]);
});

test('rejects only the entry that breaks a database constraint', async () => {
  await server.database.raw(
    "ALTER TABLE orders ADD CONSTRAINT test_check CHECK (title <> 'refused')",
  );
  onTestFinished(() =>
    server.database.raw('ALTER TABLE orders DROP CONSTRAINT test_check'),
  );
  const refused = buildInsert('orders', {
    client_id: clientId,
    title: 'refused',
  });
  const accepted = buildInsert('expenses', {order_id: orderId});

  const response = await account.syncEntries([refused, accepted]);

  expect(response).toMatchObject({
    acknowledged_ids: [accepted.id],
    rejections: [{id: refused.id, status: 400, code: 'invalid_value'}],
  });
});

describe('limits', () => {
  const postSync = body => account.api.post('/sync').type('json').send(body);

  test('a name has at most 500 characters', async () => {
    const entries = [500, 501].map(length =>
      buildInsert('price_items', {name: 'я'.repeat(length)}),
    );

    expect((await account.syncEntries(entries)).rejections).toMatchObject([
      {id: entries[1].id, field: 'name'},
    ]);
  });

  test('a request has at most 500 entries', async () => {
    expect(await postSync({entries: buildReceipts(501)})).toMatchObject({
      status: 400,
      body: {code: 'invalid_request', field: 'entries'},
    });
  });

  test('a body has at most 4 MiB', async () => {
    await postSync({entries: [], padding: 'x'.repeat(4_194_304)}).expect(413, {
      code: 'body_too_large',
      message: 'The request body must be at most 4194304 bytes',
    });
  });

  test('a value that is nested 100,000 levels deep rejects its entry', async () => {
    const body = JSON.stringify({
      entries: [buildInsert('clients', {tags: 'NESTED'})],
    });

    const response = await postSync(
      body.replace('"NESTED"', '['.repeat(100_000) + ']'.repeat(100_000)),
    );

    expect(response.body.rejections).toMatchObject([{field: 'tags'}]);
  });

  test('an order has at most 3,000 rows of one table', async () => {
    const order = await account.createOrder({tasks: Array(3000).fill({})});
    const buildTask = () => buildInsert('tasks', {order_id: order.orderId});
    const entries = [
      buildTask(),
      buildDelete('tasks', order.childIds.tasks[0]),
      buildTask(),
    ];

    expect((await account.syncEntries(entries)).rejections).toMatchObject([
      {id: entries[0].id, code: 'row_limit_reached'},
    ]);
  });
});
