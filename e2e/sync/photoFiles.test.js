// Which photo files a device keeps and removes.
import {
  discardFailedEntry,
  moveFailedEntry,
} from '@smetka/core/redux/thunks/outboxThunks';
import {deletePhoto} from '@smetka/core/redux/thunks/photoThunks';
import {signOut} from '@smetka/core/redux/thunks/sessionThunks';
import {DAY_MS, MINUTE_MS} from '@smetka/domain/dates';
import {expect, test, vi} from 'vitest';
import {createTestAccount} from '../../server/test/support/testAccount.js';
import {TestBrowser} from './support/TestBrowser.js';
import {shiftClock} from './support/clock.js';
import {
  createSyncedDevices,
  signInDevice,
  useSyncServer,
} from './support/devices.js';
import {
  interceptUploads,
  listDeviceFiles,
  readImageWidth,
  runUploads,
  takePhoto,
} from './support/photos.js';

const server = useSyncServer();

async function createUploadedPhoto() {
  const devices = await createSyncedDevices(server);
  const photoId = await takePhoto(devices.phone, devices.orderId);
  await runUploads(devices.phone);
  await devices.tablet.runSync();
  return {...devices, photoId};
}

/** The phone takes a photo for an order that the tablet has already deleted. */
async function createRejectedPhoto() {
  const devices = await createSyncedDevices(server);
  const {orderId, phone, tablet} = devices;
  await phone.goOffline();
  await tablet.deleteRecord('orders', orderId);
  await tablet.runSync();
  shiftClock(MINUTE_MS);
  const photoId = await takePhoto(phone, orderId);
  await runUploads(phone);
  return {...devices, photoId, entryId: phone.failedEntries[0].id};
}

test('a viewed photo opens after a restart without a download', async () => {
  const {tablet, photoId} = await createUploadedPhoto();
  const download = vi.spyOn(tablet.disk.files, 'downloadFile');
  await Promise.all([
    readImageWidth(tablet, photoId),
    readImageWidth(tablet, photoId),
  ]);

  await tablet.goOffline();
  await tablet.restartApp();

  expect(await readImageWidth(tablet, photoId)).toBe(64);
  expect(download).toHaveBeenCalledOnce();
});

test('deleting a photo removes its files from every device', async () => {
  const {phone, tablet, photoId} = await createUploadedPhoto();
  await readImageWidth(tablet, photoId, 'thumbnail');
  await readImageWidth(tablet, photoId);
  expect(listDeviceFiles(tablet)).toHaveLength(2);

  await phone.dispatch(deletePhoto(phone.findRecord('photos', photoId)));
  await runUploads(phone);
  await runUploads(tablet);

  expect([phone, tablet].map(listDeviceFiles)).toEqual([[], []]);
});

/** The tablet deletes an order whose photo has a synced record and an unsent file on the phone. */
async function deleteOrderWithUnsentPhoto() {
  const {account, orderId, phone, tablet} = await createSyncedDevices(server);
  const upload = interceptUploads(phone, () => ({status: 502, body: null}));
  const photoId = await takePhoto(phone, orderId);
  await runUploads(phone);
  await tablet.runSync();
  await tablet.deleteRecord('orders', orderId);
  await tablet.runSync();
  await runUploads(phone);
  expect(phone.listRecords('photos')).toEqual([]);
  upload.mockRestore();
  return {account, orderId, phone, photoId};
}

test('an unsent file is removed once its deleted order can no longer be restored', async () => {
  const {phone} = await deleteOrderWithUnsentPhoto();

  shiftClock(31 * DAY_MS);
  await runUploads(phone);

  expect(listDeviceFiles(phone)).toEqual([]);
});

test('an unsent file outlives the deletion of its order and uploads after a restore', async () => {
  const {account, orderId, phone, photoId} = await deleteOrderWithUnsentPhoto();

  await account.restoreRecord(orderId);
  await runUploads(phone);

  expect((await account.api.get(`/photos/${photoId}`)).status).toBe(200);
});

test('a rejected photo uploads after a move to another order', async () => {
  const {account, phone, photoId, entryId} = await createRejectedPhoto();

  await phone.dispatch(moveFailedEntry(entryId, await phone.insertOrder()));
  await runUploads(phone);

  expect((await account.api.get(`/photos/${photoId}`)).status).toBe(200);
});

test('discarding a rejected photo removes its file', async () => {
  const {phone, entryId} = await createRejectedPhoto();

  await phone.dispatch(discardFailedEntry(entryId));
  await runUploads(phone);

  expect(listDeviceFiles(phone)).toEqual([]);
});

test('a file that cannot be stored creates no record', async () => {
  const {orderId, phone} = await createSyncedDevices(server);
  vi.spyOn(phone.disk.files, 'importFile').mockRejectedValue(
    new Error('ENOSPC'),
  );

  await expect(takePhoto(phone, orderId)).rejects.toMatchObject({
    code: 'storage_write_failed',
  });
  expect(phone.listRecords('photos')).toEqual([]);
});

test('sign-out during an addition leaves no file and no job', async () => {
  const {account, orderId, phone} = await createSyncedDevices(server);

  await Promise.allSettled([
    takePhoto(phone, orderId),
    phone.dispatch(signOut()),
  ]);

  expect(listDeviceFiles(phone)).toEqual([]);
  expect(
    await phone.disk.getStorage(`account-${account.id}`).getAllKeys(),
  ).toEqual([]);
});

test("another account neither sends nor removes an expired session's photo", async () => {
  const {account, orderId, phone} = await createSyncedDevices(server);
  await phone.goOffline();
  const photoId = await takePhoto(phone, orderId);
  const upload = vi.spyOn(phone.disk.files, 'uploadFile');
  phone.disk.session.status = 'expired';
  await phone.restartApp();
  phone.isOnline = true;

  await signInDevice(server, phone, await createTestAccount(server));
  await runUploads(phone);
  expect(upload).not.toHaveBeenCalled();
  await phone.dispatch(signOut());
  await signInDevice(server, phone, account);
  await runUploads(phone);

  expect((await account.api.get(`/photos/${photoId}`)).status).toBe(200);
});

test('two browser tabs upload a file once', async () => {
  const account = await createTestAccount(server);
  const {orderId} = await account.createOrder();
  const browser = new TestBrowser();
  const firstTab = await browser.openTab(server);
  await signInDevice(server, firstTab, account);
  const secondTab = await browser.openTab(server);
  const upload = vi.spyOn(browser.disk.files, 'uploadFile');

  await takePhoto(firstTab, orderId);
  await Promise.all([runUploads(firstTab), runUploads(secondTab)]);

  expect(upload).toHaveBeenCalledOnce();
});
