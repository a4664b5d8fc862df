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

test('rejects only the entry whose text PostgreSQL cannot store', async () => {
  const refused = buildInsert('orders', {
    client_id: clientId,
    title: 'a\u0000b',
  });
  const accepted = buildInsert('receipts', {order_id: orderId});

  const response = await account.syncEntries([refused, accepted]);

  expect(response).toMatchObject({
    acknowledged_ids: [accepted.id],
    rejections: [{id: refused.id, status: 400, code: 'invalid_value'}],
  });
});

test('updates the account', async () => {
  const {records} = await account.syncEntries([
    buildUpdate('accounts', account.id, {industry: 'it'}),
  ]);

  expect(records.accounts).toMatchObject([{industry: 'it'}]);
});
