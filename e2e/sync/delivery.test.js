import {selectIsOffline} from '@smetka/core/redux/reducers/syncSlice';
import {createSocketPushGateway} from '@smetka/core/services/socketPushGateway';
import {flushMicrotasks} from '@smetka/core/test/sync/TestDevice';
import {DAY_MS} from '@smetka/domain/dates';
import {expect, test, vi} from 'vitest';
import {seedEntries} from '../../server/dev/seedEntries.js';
import {changeAccountRecords} from '../../server/src/database/accountTransaction.js';
import {runCleanup} from '../../server/src/maintenance/cleanup.js';
import {pushEntries} from '../../server/src/sync/pushEntries.js';
import {buildInsert, buildUpdate} from '../../server/test/support/entries.js';
import {waitForBlockedQueries} from '../../server/test/support/locks.js';
import {shiftClock} from './support/clock.js';
import {
  createSyncedDevices,
  readServerValues,
  signInDevice,
  syncDevices,
  useSyncServer,
} from './support/devices.js';
import {
  createDeferred,
  holdResponse,
  timeOutRequest,
} from './support/network.js';

const WAIT_OPTIONS = {timeout: 30_000};
const server = useSyncServer();

test('a saved receipt reaches a second device and survives its restart', async () => {
  const {phone, tablet} = await createSyncedDevices(server);
  await phone.insertRecord('receipts', {
    order_id: await phone.insertOrder(),
    amount_kopecks: 500,
  });

  await syncDevices(phone, tablet);
  await tablet.goOffline();
  await tablet.restartApp();

  expect(phone.outbox).toEqual([]);
  expect(tablet.listValues('orders', 'order_number')).toEqual([1, 2]);
  expect(tablet.listValues('receipts', 'amount_kopecks')).toEqual([500]);
});

test('a replay after a lost response stores one receipt', async () => {
  const {account, orderId, phone} = await createSyncedDevices(server);
  phone.syncInterceptors.push(async (request, sendRequest) => {
    await sendRequest(request);
    throw new Error('The response was lost');
  });

  await phone.insertRecord('receipts', {
    order_id: orderId,
    amount_kopecks: 500,
  });
  await syncDevices(phone, phone);

  expect(phone.outbox).toEqual([]);
  expect(phone.listValues('receipts', 'amount_kopecks')).toEqual([500]);
  expect(await readServerValues(account, 'receipts', 'amount_kopecks')).toEqual(
    [500],
  );
});

test('a device that returns after its history was pruned converges and repeats no edit', async () => {
  const {account, orderId, phone, tablet} = await createSyncedDevices(server);
  await phone.goOffline();
  await phone.updateRecord('orders', orderId, {title: 'First'});
  await phone.insertRecord('receipts', {
    order_id: orderId,
    amount_kopecks: 500,
  });
  const deliverRequest = await timeOutRequest(phone);
  await deliverRequest();
  await phone.insertRecord('receipts', {
    order_id: orderId,
    amount_kopecks: 700,
  });
  await tablet.runSync();
  await tablet.updateRecord('orders', orderId, {title: 'Second'});
  await tablet.runSync();
  shiftClock(365 * DAY_MS);
  await runCleanup(server);

  await phone.runSync();
  await signInDevice(server, phone, account);

  expect(phone.outbox).toEqual([]);
  expect(phone.listValues('orders', 'title')).toEqual(['Second']);
  expect(phone.listValues('receipts', 'amount_kopecks')).toEqual([500, 700]);
});

test('a receipt changed from 500 to 700 while its insert is in flight ends as one receipt of 700', async () => {
  const {account, orderId, phone} = await createSyncedDevices(server);
  await phone.goOffline();
  const receiptId = await phone.insertRecord('receipts', {
    order_id: orderId,
    amount_kopecks: 500,
  });
  const deliverResponse = await holdResponse(phone);

  await phone.updateRecord('receipts', receiptId, {amount_kopecks: 700});
  const shownAmounts = new Set();
  phone.core.store.subscribe(() =>
    shownAmounts.add(String(phone.listValues('receipts', 'amount_kopecks'))),
  );
  await deliverResponse();

  expect([...shownAmounts]).toEqual(['700']);
  expect(await readServerValues(account, 'receipts', 'amount_kopecks')).toEqual(
    [700],
  );
});

test('a timed-out request that arrives after later ones changes nothing', async () => {
  const {account, orderId, phone} = await createSyncedDevices(server);
  await phone.goOffline();
  await phone.updateRecord('orders', orderId, {title: 'First'});
  const taskId = await phone.insertRecord('tasks', {order_id: orderId});
  const deliverRequest = await timeOutRequest(phone);
  await phone.updateRecord('orders', orderId, {title: 'Second'});
  await phone.deleteRecord('tasks', taskId);
  await phone.runSync();

  expect((await deliverRequest()).status).toBe(200);

  expect(await readServerValues(account, 'orders', 'title')).toEqual([
    'Second',
  ]);
  expect(await account.readRecords('tasks')).toEqual([]);
});

test.each([
  [1, 'the entry'],
  [2, 'the records and the cursor'],
  [3, 'the removal of the entry'],
])(
  'an app killed after write %i (%s) loses no saved edit',
  async writeCount => {
    const {account, orderId, phone, tablet} = await createSyncedDevices(server);
    await tablet.insertRecord('receipts', {
      order_id: orderId,
      amount_kopecks: 300,
    });
    await tablet.runSync();
    phone.disk.powerOffAfter(writeCount);

    await Promise.allSettled([
      phone.insertRecord('receipts', {order_id: orderId, amount_kopecks: 500}),
    ]);
    await phone.runSync();
    expect(phone.disk.isPoweredOff).toBe(true);
    await phone.goOffline();
    await phone.restartApp();
    expect(phone.listValues('receipts', 'amount_kopecks')).toContain(500);
    await phone.runSync();

    expect(phone.outbox).toEqual([]);
    expect(phone.listValues('receipts', 'amount_kopecks')).toEqual([300, 500]);
    expect(
      await readServerValues(account, 'receipts', 'amount_kopecks'),
    ).toEqual([300, 500]);
  },
);

test.each([
  [
    'a captive portal page',
    200,
    '<html>Sign in to Wi-Fi</html>',
    'network_unavailable',
  ],
  ['JSON from another service', 200, '{"ok":true}', 'unknown'],
  ['401', 401, '{"code":"unauthorized"}', 'unauthorized'],
  ['401 from a proxy', 401, 'Unauthorized', 'network_unavailable'],
  ['429', 429, '{"code":"rate_limited"}', 'rate_limited'],
  ['500', 500, '{"code":"server_error"}', 'server_error'],
  ['502 from a proxy', 502, '<html>Bad Gateway</html>', 'server_error'],
])(
  'entries stay queued after %s',
  async (_name, status, data, expectedCode) => {
    const {account, orderId, phone} = await createSyncedDevices(server);
    phone.syncInterceptors = Array(10).fill(async () => ({
      status,
      data,
      headers: {},
    }));

    await phone.insertRecord('receipts', {
      order_id: orderId,
      amount_kopecks: 500,
    });
    await phone.runSync();

    expect(phone.state.sync.errorCode).toBe(expectedCode);
    expect(phone.listValues('receipts', 'sync_status')).toEqual(['pending']);
    phone.syncInterceptors = [];
    await phone.runSync();
    expect(
      await readServerValues(account, 'receipts', 'amount_kopecks'),
    ).toEqual([500]);
  },
);

test('a reconnect sends what was saved offline', async () => {
  const {orderId, phone} = await createSyncedDevices(server);
  await phone.goOffline();
  await phone.insertRecord('receipts', {order_id: orderId});
  await flushMicrotasks();
  expect(selectIsOffline(phone.state)).toBe(true);

  phone.isOnline = true;
  phone.connectivity.emitEvent(true);

  await vi.waitUntil(() => !selectIsOffline(phone.state), WAIT_OPTIONS);
  expect(phone.listValues('receipts', 'sync_status')).toEqual([undefined]);
});

test('a client that pages while two transactions overlap skips no record', async () => {
  const {account, orderId, phone, tablet} = await createSyncedDevices(server);
  const inserts = Array.from({length: 10_050}, () =>
    buildInsert('price_items'),
  );
  await seedEntries(server, account.id, inserts);
  const firstItemId = inserts[0].payload.id;
  const deliverFirstPage = await holdResponse(phone);
  const write = createDeferred();
  const commit = createDeferred();
  const slowTransaction = changeAccountRecords(
    server,
    account.id,
    async scope => {
      await pushEntries(scope, [
        buildUpdate('price_items', firstItemId, {price_kopecks: 1}),
      ]);
      write.resolve();
      await commit.promise;
    },
  );
  await write.promise;

  await tablet.insertRecord('receipts', {
    order_id: orderId,
    amount_kopecks: 500,
  });
  await waitForBlockedQueries(server, 1);
  // The download ends while one transaction is uncommitted and the other waits for it.
  await deliverFirstPage();
  commit.resolve();
  await slowTransaction;
  await syncDevices(tablet, phone);

  expect(phone.listRecords('price_items')).toHaveLength(10_050);
  expect(phone.findRecord('price_items', firstItemId).price_kopecks).toBe(1);
  expect(phone.listValues('receipts', 'amount_kopecks')).toEqual([500]);
});

test('a Socket.IO message makes a second device sync', async () => {
  const pushGateway = createSocketPushGateway(server.url);
  const connection = new Promise(resolve => pushGateway.onMessage(resolve));
  const {orderId, phone, tablet} = await createSyncedDevices(server, {
    phoneOptions: {pushGateway},
  });
  await connection;
  await phone.runSync();

  await tablet.insertRecord('receipts', {
    order_id: orderId,
    amount_kopecks: 500,
  });

  await expect
    .poll(() => phone.listValues('receipts', 'amount_kopecks'), WAIT_OPTIONS)
    .toEqual([500]);
});
