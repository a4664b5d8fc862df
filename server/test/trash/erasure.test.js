import {beforeEach, expect, test} from 'vitest';
import {changeAccountRecords} from '../../src/database/accountTransaction.js';
import {runCleanup} from '../../src/maintenance/cleanup.js';
import {readAccountRows} from '../support/accountData.js';
import {advanceClock} from '../support/clock.js';
import {buildDelete, buildInsert} from '../support/entries.js';
import {listStoredKeys, uploadPhoto} from '../support/media.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;
let clientId;
let orderId;
let cursor;

beforeEach(async () => {
  account = await createTestAccount(server);
  const order = await account.createOrder({receipts: [{}], photos: [{}, {}]});
  ({clientId, orderId} = order);
  await Promise.all(order.childIds.photos.map(id => uploadPhoto(account, id)));
  ({cursor} = await account.syncEntries([
    buildDelete('photos', order.childIds.photos[0]),
  ]));
  await account.syncEntries([buildDelete('orders', orderId)]);
});

test('keeps the content and the files for 30 days', async () => {
  advanceClock({days: 30, minutes: -1});

  await runCleanup(server);

  expect((await readAccountRows(server, account.id)).receipts).toHaveLength(1);
  expect(await listStoredKeys(server, account)).toHaveLength(4);
});

test('erases the content and the files after 30 days, with several runs at once', async () => {
  advanceClock({days: 30, minutes: 1});

  await Promise.all([1, 2, 3].map(() => runCleanup(server)));

  expect(await readAccountRows(server, account.id)).toMatchObject({
    clients: [{id: clientId}],
    orders: [],
    receipts: [],
    photos: [],
    deletions: [],
  });
  expect(await listStoredKeys(server, account)).toEqual([]);
});

test('keeps a restored order and the files of its live photo', async () => {
  await account.restoreRecord(orderId);
  advanceClock({days: 31});

  await runCleanup(server);

  expect((await readAccountRows(server, account.id)).receipts).toHaveLength(1);
  expect(await listStoredKeys(server, account)).toHaveLength(2);
});

test('skips an account that another transaction is changing', async () => {
  advanceClock({days: 31});

  await changeAccountRecords(server, account.id, () => runCleanup(server));

  expect((await readAccountRows(server, account.id)).orders).toHaveLength(1);
});

test('still reports an erased order to a device that syncs later', async () => {
  advanceClock({days: 31});
  await runCleanup(server);

  const response = await (await account.signInAgain()).syncEntries([], cursor);

  expect(response.deleted_ids.orders).toEqual([orderId]);
});

test('does not create an erased order again from a late insert', async () => {
  advanceClock({days: 31});
  await runCleanup(server);

  const response = await (
    await account.signInAgain()
  ).syncEntries([buildInsert('orders', {id: orderId, client_id: clientId})]);

  expect(response.records.orders).toBeUndefined();
});
