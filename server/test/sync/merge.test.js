import {beforeEach, expect, test} from 'vitest';
import {buildDelete, buildInsert, buildUpdate} from '../support/entries.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const SUNDAY = '2026-01-04T10:00:00.000Z';
const MONDAY = '2026-01-05T10:00:00.000Z';
const TUESDAY = '2026-01-06T10:00:00.000Z';
const FUTURE = '2099-01-01T00:00:00.000Z';

const server = useTestServer();
let account;
let clientId;
let orderId;

beforeEach(async () => {
  account = await createTestAccount(server);
  ({clientId, orderId} = await account.createOrder({
    client: {updated_at: SUNDAY},
    order: {updated_at: SUNDAY},
  }));
});

test('fills in the defaults of an insert and numbers the order', async () => {
  expect(await account.readRecords('orders')).toMatchObject([
    {
      order_number: 1,
      status: 'new',
      archived: false,
      tags: [],
      created_at: SUNDAY,
    },
  ]);
});

test('returns a date, a quantity and an amount exactly as they were sent', async () => {
  const fields = {
    order_id: orderId,
    date: '2027-01-05',
    qty: 0.333,
    unit_cost_kopecks: 99_999_999_999,
  };

  const {records} = await account.syncEntries([
    buildInsert('materials', fields),
  ]);

  expect(records.materials).toMatchObject([fields]);
});

test('keeps two edits of different fields', async () => {
  await account.syncEntries([
    buildUpdate('orders', orderId, {title: 'Кухня', updated_at: TUESDAY}),
  ]);
  await account.syncEntries([
    buildUpdate('orders', orderId, {address: 'Мира, 1', updated_at: MONDAY}),
  ]);

  expect(await account.readRecords('orders')).toMatchObject([
    {title: 'Кухня', address: 'Мира, 1'},
  ]);
});

test('answers an older edit of the same field with the newer value', async () => {
  const {cursor} = await account.syncEntries([
    buildUpdate('orders', orderId, {title: 'Новое', updated_at: TUESDAY}),
  ]);

  const {records} = await account.syncEntries(
    [buildUpdate('orders', orderId, {title: 'Старое', updated_at: MONDAY})],
    cursor,
  );

  expect(records.orders).toMatchObject([{title: 'Новое'}]);
});

test('applies an edit that follows one from a clock that is ahead', async () => {
  await account.syncEntries([
    buildUpdate('orders', orderId, {title: 'Первое', updated_at: FUTURE}),
  ]);
  await account.syncEntries([
    buildUpdate('orders', orderId, {title: 'Второе'}),
  ]);

  expect(await account.readRecords('orders')).toMatchObject([
    {title: 'Второе'},
  ]);
});

test('ignores a replayed entry', async () => {
  const firstEdit = buildUpdate('orders', orderId, {
    title: 'Первое',
    updated_at: FUTURE,
  });
  await account.syncEntries([firstEdit]);
  await account.syncEntries([
    buildUpdate('orders', orderId, {title: 'Второе'}),
  ]);

  const response = await account.syncEntries([firstEdit]);

  expect(response).toMatchObject({
    acknowledged_ids: [firstEdit.id],
    records: {orders: [{title: 'Второе'}]},
  });
});

test('deletes the orders and receipts of a deleted client', async () => {
  const receipt = buildInsert('receipts', {order_id: orderId});
  const {cursor} = await account.syncEntries([receipt]);

  const response = await account.syncEntries(
    [buildDelete('clients', clientId)],
    cursor,
  );

  expect(response.deleted_ids).toEqual({
    clients: [clientId],
    orders: [orderId],
    receipts: [receipt.payload.id],
  });
});

test('rejects a delete that is older than a receipt of the order', async () => {
  await account.syncEntries([
    buildInsert('receipts', {order_id: orderId, updated_at: TUESDAY}),
  ]);

  const {rejections} = await account.syncEntries([
    buildDelete('orders', orderId, {updated_at: MONDAY}),
  ]);

  expect(rejections).toMatchObject([{status: 409, code: 'delete_conflict'}]);
});

test('does not reuse the number of a deleted order', async () => {
  const {records} = await account.syncEntries([
    buildDelete('orders', orderId),
    buildInsert('orders', {client_id: clientId}),
  ]);

  expect(records.orders).toMatchObject([{order_number: 2}]);
});

test('stores one receipt when its request is repeated in parallel', async () => {
  const entries = [buildInsert('receipts', {order_id: orderId})];

  const responses = await Promise.all([
    account.syncEntries(entries),
    account.syncEntries(entries),
  ]);

  expect(responses).toMatchObject([
    {acknowledged_ids: [entries[0].id]},
    {acknowledged_ids: [entries[0].id]},
  ]);
  expect(await account.readRecords('receipts')).toHaveLength(1);
});

test('keeps an edit when the timed-out insert arrives after it', async () => {
  const insert = buildInsert('receipts', {
    order_id: orderId,
    amount_kopecks: 500,
  });
  await account.syncEntries([
    insert,
    buildUpdate('receipts', insert.payload.id, {amount_kopecks: 700}),
  ]);

  await account.syncEntries([insert]);

  expect(await account.readRecords('receipts')).toMatchObject([
    {amount_kopecks: 700},
  ]);
});

test('applies an insert and its update from a clock that is ahead', async () => {
  const insert = buildInsert('receipts', {
    order_id: orderId,
    amount_kopecks: 500,
    updated_at: FUTURE,
  });

  await account.syncEntries([
    insert,
    buildUpdate('receipts', insert.payload.id, {
      amount_kopecks: 700,
      updated_at: FUTURE,
    }),
  ]);

  expect(await account.readRecords('receipts')).toMatchObject([
    {amount_kopecks: 700},
  ]);
});

test('rejects a receipt for an order that was deleted elsewhere', async () => {
  await account.syncEntries([buildDelete('orders', orderId)]);

  const {rejections} = await account.syncEntries([
    buildInsert('receipts', {order_id: orderId}),
  ]);

  expect(rejections).toMatchObject([{status: 404, code: 'parent_not_found'}]);
});

test('acknowledges a second delete of one record', async () => {
  await account.syncEntries([buildDelete('orders', orderId)]);

  expect(
    (await account.syncEntries([buildDelete('orders', orderId)])).rejections,
  ).toEqual([]);
});

test('keeps an order that moved to another client before its first client is deleted', async () => {
  const newClient = buildInsert('clients');

  const response = await account.syncEntries([
    newClient,
    buildUpdate('orders', orderId, {client_id: newClient.payload.id}),
    buildDelete('clients', clientId),
  ]);

  expect(response.deleted_ids).toEqual({clients: [clientId]});
});

test('updates the account', async () => {
  const {records} = await account.syncEntries([
    buildUpdate('accounts', account.id, {industry: 'it'}),
  ]);

  expect(records.accounts).toMatchObject([{industry: 'it'}]);
});
