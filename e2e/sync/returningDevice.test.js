// A device that received a deletion, missed the restore, and returns after its history was pruned.
import {DAY_MS, MINUTE_MS} from '@smetka/domain/dates';
import {expect, test} from 'vitest';
import {runCleanup} from '../../server/src/maintenance/cleanup.js';
import {shiftClock} from './support/clock.js';
import {
  createSyncedDevices,
  signInDevice,
  useSyncServer,
} from './support/devices.js';

const server = useSyncServer();

async function restoreOrderWhileOffline({account, orderId, phone}) {
  await phone.runSync();
  await phone.goOffline();
  shiftClock(MINUTE_MS);
  await account.restoreRecord(orderId);
}

async function syncAfterPruning({account, phone}) {
  shiftClock(365 * DAY_MS);
  await runCleanup(server);
  await phone.runSync();
  await signInDevice(server, phone, account);
}

test('a restored order returns without a failed delete', async () => {
  const context = await createSyncedDevices(server);
  const {orderId, phone} = context;
  await phone.deleteRecord('orders', orderId);
  await restoreOrderWhileOffline(context);

  await syncAfterPruning(context);

  expect(phone.outbox).toEqual([]);
  expect(phone.listValues('orders', 'id')).toEqual([orderId]);
});

test('a client that was restored with its order stays after that order is deleted again', async () => {
  const context = await createSyncedDevices(server);
  const {clientId, orderId, phone, tablet} = context;
  await phone.deleteRecord('orders', orderId);
  await phone.deleteRecord('clients', clientId);
  await restoreOrderWhileOffline(context);
  await tablet.runSync();
  await tablet.deleteRecord('orders', orderId);
  await tablet.runSync();

  await syncAfterPruning(context);

  expect(phone.listValues('clients', 'id')).toEqual([clientId]);
});
