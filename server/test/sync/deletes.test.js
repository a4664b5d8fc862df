// A delete removes a record with its descendants, unless one of them has a newer edit.
import {beforeEach, expect, test} from 'vitest';
import {
  MONDAY,
  SUNDAY,
  TUESDAY,
  buildDelete,
  buildInsert,
  buildUpdate,
} from '../support/entries.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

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
