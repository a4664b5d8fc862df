import {expect, test} from 'vitest';
import {
  createSyncedDevices,
  syncDevices,
  useSyncServer,
} from './support/devices.js';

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
