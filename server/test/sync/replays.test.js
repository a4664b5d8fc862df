// An entry that arrives again is acknowledged and changes nothing.
import {beforeEach, expect, test} from 'vitest';
import {FUTURE, SUNDAY, buildInsert, buildUpdate} from '../support/entries.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;
let orderId;

beforeEach(async () => {
  account = await createTestAccount(server);
  ({orderId} = await account.createOrder({
    client: {updated_at: SUNDAY},
    order: {updated_at: SUNDAY},
  }));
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
