import {beforeEach, describe, expect, test} from 'vitest';
import {advanceClock} from '../support/clock.js';
import {
  MONDAY,
  SUNDAY,
  buildDelete,
  buildInsert,
  buildUpdate,
} from '../support/entries.js';
import {uploadPhoto} from '../support/media.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;
let clientId;
let orderId;
let childIds;

const listDeletions = async () =>
  (await account.api.get('/deletions').expect(200)).body.deletions;
const deleteRecord = (table, id) =>
  account.syncEntries([buildDelete(table, id)]);
const insertRecords = (count, table, fields) =>
  account.syncEntries(
    Array.from({length: count}, () => buildInsert(table, fields)),
  );

beforeEach(async () => {
  account = await createTestAccount(server);
  ({clientId, orderId, childIds} = await account.createOrder({
    client: {name: 'Игорь Ёлкин'},
    order: {title: 'Кухня', updated_at: SUNDAY},
    receipts: [
      {amount_kopecks: 30_000_00, updated_at: SUNDAY},
      {kind: 'refund', amount_kopecks: 5_000_00, updated_at: SUNDAY},
    ],
    photos: [{updated_at: SUNDAY}],
  }));
});

describe('the list', () => {
  test('describes a deleted order', async () => {
    await deleteRecord('orders', orderId);

    expect(await listDeletions()).toMatchObject([
      {
        table: 'orders',
        title: 'Кухня',
        order_number: 1,
        client_name: 'Игорь Ёлкин',
        is_client_deleted: false,
        received_kopecks: 25_000_00,
      },
    ]);
  });

  test('describes a deleted client with all of its orders', async () => {
    await account.createOrder({
      order: {client_id: clientId},
      receipts: [{amount_kopecks: 20_000_00}],
    });

    await deleteRecord('clients', clientId);

    expect(await listDeletions()).toMatchObject([
      {
        table: 'clients',
        title: 'Игорь Ёлкин',
        order_count: 2,
        received_kopecks: 45_000_00,
      },
    ]);
  });

  test('leaves out a deleted receipt', async () => {
    await deleteRecord('receipts', childIds.receipts[0]);

    expect(await listDeletions()).toEqual([]);
  });
});

test('sends a restored client and everything in it to a device that saw the deletion', async () => {
  const {cursor} = await deleteRecord('clients', clientId);

  await account.restoreRecord(clientId);

  expect((await account.syncEntries([], cursor)).records).toMatchObject({
    clients: [{id: clientId}],
    orders: [{id: orderId, order_number: 1}],
    receipts: [{order_id: orderId}, {order_id: orderId}],
    photos: [{order_id: orderId}],
  });
});

test('sends no tombstone to a device that missed the deletion', async () => {
  const {cursor} = await account.syncEntries();
  await deleteRecord('orders', orderId);

  await account.restoreRecord(orderId);

  expect((await account.syncEntries([], cursor)).deleted_ids).toEqual({});
});

test('restores the image of a photo', async () => {
  await uploadPhoto(account, childIds.photos[0]);
  await deleteRecord('orders', orderId);

  await account.restoreRecord(orderId);

  await account.api.get(`/photos/${childIds.photos[0]}`).expect(200);
});

test('does not restore a receipt that was deleted before its order', async () => {
  await deleteRecord('receipts', childIds.receipts[1]);
  await deleteRecord('orders', orderId);

  await account.restoreRecord(orderId);

  expect(await account.readRecords('receipts')).toMatchObject([
    {amount_kopecks: 30_000_00},
  ]);
});

test('deletes a restored order again', async () => {
  await deleteRecord('orders', orderId);
  await account.restoreRecord(orderId);

  const response = await deleteRecord('orders', orderId);

  expect(response.deleted_ids.orders).toEqual([orderId]);
});

test('rejects a delete that was made before the restore', async () => {
  await deleteRecord('orders', orderId);
  await account.restoreRecord(orderId);

  const {rejections} = await account.syncEntries([
    buildDelete('orders', orderId, {updated_at: MONDAY}),
  ]);

  expect(rejections).toMatchObject([{code: 'delete_conflict'}]);
});

test('applies an edit that was made before the restore', async () => {
  await deleteRecord('orders', orderId);
  await account.restoreRecord(orderId);

  const {records} = await account.syncEntries([
    buildUpdate('orders', orderId, {title: 'Ванная', updated_at: MONDAY}),
  ]);

  expect(records.orders).toMatchObject([{title: 'Ванная'}]);
});

test('answers 404 after 30 days', async () => {
  await deleteRecord('orders', orderId);
  const [{id}] = await listDeletions();
  advanceClock({days: 30, minutes: 1});
  const {api} = await account.signInAgain();

  await api.post(`/deletions/${id}/restore`).expect(404);
});

describe('an order whose client was deleted later', () => {
  let otherOrderId;

  beforeEach(async () => {
    ({orderId: otherOrderId} = await account.createOrder({
      order: {client_id: clientId, title: 'Балкон'},
      receipts: [{amount_kopecks: 7_000_00}],
    }));
    await deleteRecord('orders', orderId);
    await deleteRecord('clients', clientId);
  });

  test('is restored with its client and without the other orders', async () => {
    await account.restoreRecord(orderId);

    expect((await account.syncEntries()).records).toMatchObject({
      clients: [{id: clientId}],
      orders: [{id: orderId}],
    });
  });

  test('leaves the other orders restorable one by one', async () => {
    await account.restoreRecord(orderId);
    expect(await listDeletions()).toMatchObject([
      {table: 'orders', title: 'Балкон', received_kopecks: 7_000_00},
    ]);

    await account.restoreRecord(otherOrderId);

    expect(await account.readRecords('receipts')).toHaveLength(3);
  });

  test('stays deleted when its client exceeds the free limit', async () => {
    await insertRecords(5, 'clients');
    const expectedDeletions = await listDeletions();

    expect(await account.restoreRecord(orderId)).toMatchObject({
      status: 403,
      body: {code: 'client_limit_reached'},
    });
    expect(await listDeletions()).toEqual(expectedDeletions);
  });
});

describe('on the free plan', () => {
  test('refuses a client whose orders together exceed the limit', async () => {
    await insertRecords(2, 'orders', {client_id: clientId});
    await deleteRecord('clients', clientId);
    const otherClient = await account.createOrder();
    await insertRecords(2, 'orders', {client_id: otherClient.clientId});

    expect(await account.restoreRecord(clientId)).toMatchObject({
      status: 403,
      body: {code: 'order_limit_reached'},
    });
  });

  test('restores a completed order at the limit', async () => {
    await account.syncEntries([
      buildUpdate('orders', orderId, {status: 'completed'}),
    ]);
    await deleteRecord('orders', orderId);
    await insertRecords(5, 'orders', {client_id: clientId});

    expect(await account.restoreRecord(orderId)).toMatchObject({status: 204});
  });

  test('restores the records that were entered with Pro', async () => {
    await account.grantPro();
    await insertRecords(1, 'expenses', {order_id: orderId});
    await account.expirePro();
    await deleteRecord('orders', orderId);

    await account.restoreRecord(orderId);

    expect(await account.readRecords('expenses')).toHaveLength(1);
  });
});
