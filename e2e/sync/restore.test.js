// Recovery after the database is replaced with an earlier pg_dump.
import {flushMicrotasks} from '@smetka/core/test/sync/TestDevice';
import {MINUTE_MS} from '@smetka/domain/dates';
import {TABLE_NAMES} from '@smetka/domain/tables';
import {SAMPLE_FIELDS} from '@smetka/domain/test/builders';
import {expect, test} from 'vitest';
import {getParentFields} from '../../server/test/support/entries.js';
import {createBackup} from './support/backup.js';
import {shiftClock} from './support/clock.js';
import {
  createSyncedDevices,
  readServerValues,
  signInDevice,
  startDevice,
  syncDevices,
  useSyncServer,
} from './support/devices.js';

const server = useSyncServer();

const readVisibleRecords = device =>
  Object.fromEntries(
    TABLE_NAMES.flatMap(table => device.listRecords(table)).map(record => [
      record.id,
      record,
    ]),
  );

test('a client detects a restored backup and uploads what it lacks, in every table', async () => {
  const {account, orderId, phone, tablet} = await createSyncedDevices(server, {
    isPro: true,
  });
  const restoreBackup = await createBackup(server);
  const parentIds = {};
  for (const table of Object.keys(SAMPLE_FIELDS)) {
    parentIds[table] = await phone.insertRecord(
      table,
      getParentFields(table, parentIds),
    );
  }
  await phone.updateRecord('receipts', parentIds.receipts, {
    amount_kopecks: 700,
  });
  await phone.updateRecord('orders', orderId, {title: 'Kitchen'});
  await phone.updateRecord('accounts', account.id, {business_name: 'Sokolov'});
  await phone.runSync();
  const expectedRecords = readVisibleRecords(phone);

  await restoreBackup();
  expect(await account.readRecords('receipts')).toEqual([]);
  await syncDevices(phone, tablet);

  expect(phone.outbox).toEqual([]);
  expect(readVisibleRecords(tablet)).toEqual(expectedRecords);
});

test('two clients that recover the same receipt store it once, with its newest amount', async () => {
  const {account, orderId, phone, tablet} = await createSyncedDevices(server);
  const restoreBackup = await createBackup(server);
  const receiptId = await phone.insertRecord('receipts', {
    order_id: orderId,
    amount_kopecks: 500,
  });
  await syncDevices(phone, tablet);
  await phone.updateRecord('receipts', receiptId, {amount_kopecks: 700});
  await phone.runSync();

  await restoreBackup();
  await syncDevices(tablet, phone, tablet);

  expect(await readServerValues(account, 'receipts', 'amount_kopecks')).toEqual(
    [700],
  );
  expect(tablet.listValues('receipts', 'amount_kopecks')).toEqual([700]);
});

test('a restore is detected after newer commits have passed the version of the cursor', async () => {
  const {orderId, phone, tablet} = await createSyncedDevices(server);
  const restoreBackup = await createBackup(server);
  await phone.updateRecord('orders', orderId, {
    title: 'Before',
    notes: 'Door code 12',
  });
  await phone.runSync();
  await restoreBackup();
  shiftClock(MINUTE_MS);
  await tablet.updateRecord('orders', orderId, {title: 'After'});
  await tablet.insertOrder({title: 'New'});

  await syncDevices(tablet, phone, tablet);

  expect(phone.listValues('orders', 'title')).toEqual(['After', 'New']);
  expect(tablet.findRecord('orders', orderId).notes).toBe('Door code 12');
});

test('records deleted after the backup are deleted again', async () => {
  const {account, orderId, phone} = await createSyncedDevices(server);
  const receiptId = await phone.insertRecord('receipts', {
    order_id: orderId,
    amount_kopecks: 500,
  });
  const other = await account.createOrder({receipts: [{}]});
  await phone.runSync();
  const restoreBackup = await createBackup(server);
  await phone.deleteRecord('receipts', receiptId);
  await phone.deleteRecord('clients', other.clientId);
  await phone.insertRecord('receipts', {
    order_id: orderId,
    amount_kopecks: 700,
  });
  await phone.runSync();

  await restoreBackup();
  await phone.runSync();

  expect(await readServerValues(account, 'receipts', 'amount_kopecks')).toEqual(
    [700],
  );
  expect(await readServerValues(account, 'orders', 'id')).toEqual([orderId]);
});

test('an order that was deleted and then restored by its owner is not deleted again', async () => {
  const {account, orderId, phone} = await createSyncedDevices(server);
  const restoreBackup = await createBackup(server);
  await phone.deleteRecord('orders', orderId);
  await phone.runSync();
  await account.restoreRecord(orderId);
  await phone.runSync();

  await restoreBackup();
  await phone.runSync();

  expect(await readServerValues(account, 'orders', 'id')).toEqual([orderId]);
});

test.each([1, 2, 3, 4])(
  'a recovery that is killed after write %i runs again and keeps a pending edit',
  async writeCount => {
    const {account, orderId, phone} = await createSyncedDevices(server);
    const restoreBackup = await createBackup(server);
    const receiptId = await phone.insertRecord('receipts', {
      order_id: orderId,
      amount_kopecks: 500,
    });
    await phone.runSync();
    await phone.goOffline();
    await phone.updateRecord('receipts', receiptId, {amount_kopecks: 700});
    await restoreBackup();

    phone.disk.powerOffAfter(writeCount);
    await phone.runSync();
    expect(phone.disk.isPoweredOff).toBe(true);
    await phone.restartApp();
    await phone.runSync();

    expect(phone.outbox).toEqual([]);
    expect(
      await readServerValues(account, 'receipts', 'amount_kopecks'),
    ).toEqual([700]);
  },
);

test('a device whose session the backup lacks recovers after it signs in again', async () => {
  const {account} = await createSyncedDevices(server);
  const restoreBackup = await createBackup(server);
  const laptop = await startDevice(server);
  await signInDevice(server, laptop, account);
  await laptop.updateRecord('accounts', account.id, {business_name: 'Sokolov'});
  await laptop.runSync();

  await restoreBackup();
  await laptop.runSync();
  await flushMicrotasks();
  expect(laptop.state.session.status).toBe('signed_out');
  await signInDevice(server, laptop, account);

  expect(await readServerValues(account, 'accounts', 'business_name')).toEqual([
    'Sokolov',
  ]);
});

test('a device keeps its copy of an account that the backup lacks', async () => {
  const restoreBackup = await createBackup(server);
  const {account, phone} = await createSyncedDevices(server);
  const {values} = phone.disk.getStorage(`account-${account.id}`);
  const expectedKeys = [...values.keys()];

  await restoreBackup();
  await phone.runSync();
  await flushMicrotasks();

  expect(phone.state.session.expiredContact).toBe(account.contact);
  expect([...values.keys()]).toEqual(expectedKeys);
});
