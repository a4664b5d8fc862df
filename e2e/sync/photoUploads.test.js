import {
  deletePhoto,
  retryPhotoUpload,
} from '@smetka/core/redux/thunks/photoThunks';
import {MAX_IMAGE_BYTES} from '@smetka/domain/limits';
import {describe, expect, test, vi} from 'vitest';
import {JPEG_BYTES, listStoredKeys} from '../../server/test/support/media.js';
import {createBackup} from './support/backup.js';
import {createSyncedDevices, useSyncServer} from './support/devices.js';
import {
  getRefusalCode,
  interceptUploads,
  listDeviceFiles,
  listUnsentIds,
  readImageWidth,
  runUploads,
  takePhoto,
} from './support/photos.js';

const server = useSyncServer();

test('a photo taken offline survives a restart and reaches a second device', async () => {
  const {orderId, phone, tablet} = await createSyncedDevices(server);
  await phone.goOffline();
  const photoId = await takePhoto(phone, orderId);
  phone.disk.files.temporaryFiles.clear();

  await phone.restartApp();
  expect(listUnsentIds(phone)).toEqual([photoId]);
  await phone.runSync();
  await vi.waitFor(() => expect(listUnsentIds(phone)).toEqual([]), {
    timeout: 60_000,
  });
  await tablet.runSync();

  expect(await readImageWidth(tablet, photoId)).toBe(64);
});

test('files upload once each, one at a time', async () => {
  const {orderId, phone} = await createSyncedDevices(server);
  const events = [];
  interceptUploads(phone, (request, sendRequest) => {
    events.push('start');
    return sendRequest(request).finally(() => events.push('end'));
  });

  await Promise.all([takePhoto(phone, orderId), takePhoto(phone, orderId)]);
  await Promise.all([runUploads(phone), runUploads(phone)]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a repeated upload stores one image and one thumbnail', async () => {
  const {account, orderId, phone} = await createSyncedDevices(server);
  interceptUploads(phone, async (request, sendRequest) => {
    await sendRequest(request);
    return sendRequest(request);
  });

  await takePhoto(phone, orderId);
  await runUploads(phone);

  expect(listUnsentIds(phone)).toEqual([]);
  expect(await listStoredKeys(server, account)).toHaveLength(2);
});

test('an upload that is cut off stores nothing and resumes later', async () => {
  const {account, orderId, phone} = await createSyncedDevices(server);
  async function* generatePartialBody() {
    yield JPEG_BYTES.subarray(0, 100);
    throw new Error('The connection was lost');
  }
  const upload = interceptUploads(phone, ({url, method, headers}) =>
    fetch(url, {method, headers, body: generatePartialBody(), duplex: 'half'}),
  );
  const photoId = await takePhoto(phone, orderId);
  await runUploads(phone);
  expect(listUnsentIds(phone)).toEqual([photoId]);
  expect(await listStoredKeys(server, account)).toEqual([]);

  upload.mockRestore();
  await runUploads(phone);

  expect(await listStoredKeys(server, account)).toHaveLength(2);
});

test('an upload that follows the deletion of its photo leaves no file on either side', async () => {
  const {account, orderId, phone} = await createSyncedDevices(server);
  const upload = interceptUploads(phone, async (request, sendRequest) => {
    await phone.dispatch(deletePhoto(phone.listRecords('photos')[0]));
    await phone.runSync();
    return sendRequest(request);
  });

  await takePhoto(phone, orderId);
  await runUploads(phone);
  await runUploads(phone);

  expect(upload).toHaveBeenCalledOnce();
  expect(await listStoredKeys(server, account)).toEqual([]);
  expect(listDeviceFiles(phone)).toEqual([]);
});

test('a file that keeps failing does not block the next one', async () => {
  const {orderId, phone} = await createSyncedDevices(server);
  await phone.goOffline();
  const failingId = await takePhoto(phone, orderId);
  await takePhoto(phone, orderId);
  interceptUploads(phone, (request, sendRequest) =>
    request.url.endsWith(failingId)
      ? {status: 502, body: null}
      : sendRequest(request),
  );

  await runUploads(phone);
  await runUploads(phone);

  expect(listUnsentIds(phone)).toEqual([failingId]);
});

test('an image that a restored backup lacks is uploaded again', async () => {
  const {account, orderId, phone} = await createSyncedDevices(server);
  const restoreBackup = await createBackup(server);
  const photoId = await takePhoto(phone, orderId);
  await runUploads(phone);
  await phone.goOffline();

  await restoreBackup();
  await runUploads(phone);

  expect((await account.api.get(`/photos/${photoId}`)).status).toBe(200);
});

describe('bad input', () => {
  test.each([
    ['image_empty', Buffer.alloc(0)],
    ['image_damaged', JPEG_BYTES.subarray(0, JPEG_BYTES.length - 20)],
    ['image_unsupported', Buffer.from('plain text')],
  ])(
    '%s keeps the file and the reason through a restart, without a retry',
    async (expectedCode, bytes) => {
      const {orderId, phone} = await createSyncedDevices(server);
      const upload = vi.spyOn(phone.disk.files, 'uploadFile');
      const photoId = await takePhoto(phone, orderId, bytes);
      await runUploads(phone);

      await phone.restartApp();
      await runUploads(phone);

      expect(getRefusalCode(phone, photoId)).toBe(expectedCode);
      expect(listDeviceFiles(phone)).toHaveLength(1);
      expect(upload).toHaveBeenCalledOnce();
    },
  );

  test('a file past the byte limit is refused before it is copied', async () => {
    const {orderId, phone} = await createSyncedDevices(server);

    await expect(
      takePhoto(phone, orderId, Buffer.alloc(MAX_IMAGE_BYTES + 1)),
    ).rejects.toMatchObject({code: 'image_too_large'});
    expect(listDeviceFiles(phone)).toEqual([]);
  });

  test('the user can retry a file that a proxy refused', async () => {
    const {orderId, phone} = await createSyncedDevices(server);
    const upload = interceptUploads(phone, () => ({status: 413, body: null}));
    const photoId = await takePhoto(phone, orderId);
    await runUploads(phone);
    expect(getRefusalCode(phone, photoId)).toBe('image_too_large');

    upload.mockRestore();
    await phone.dispatch(retryPhotoUpload(photoId));

    expect(listUnsentIds(phone)).toEqual([]);
  });
});

describe('the free limit', () => {
  /** The tablet fills the order while the phone, offline, takes the photo `photoId`. */
  async function createRefusedPhoto() {
    const devices = await createSyncedDevices(server);
    const {orderId, phone, tablet} = devices;
    await phone.goOffline();
    const photoId = await takePhoto(phone, orderId);
    await Promise.all(
      Array.from({length: 10}, () => takePhoto(tablet, orderId)),
    );
    await runUploads(tablet);
    await runUploads(phone);
    expect(getRefusalCode(phone, photoId)).toBe('photo_limit_reached');
    return devices;
  }

  test('concurrent additions stop at the tenth photo', async () => {
    const {orderId, phone} = await createSyncedDevices(server);
    await phone.goOffline();

    const results = await Promise.allSettled(
      Array.from({length: 11}, () => takePhoto(phone, orderId)),
    );

    expect(results[10].reason.code).toBe('photo_limit_reached');
    expect(listDeviceFiles(phone)).toHaveLength(10);
  });

  test('a refused photo uploads when another one is deleted', async () => {
    const {phone, tablet} = await createRefusedPhoto();

    await tablet.dispatch(
      deletePhoto(
        tablet.listRecords('photos').find(photo => photo.storage_path),
      ),
    );
    await tablet.runSync();
    await runUploads(phone);

    expect(listUnsentIds(phone)).toEqual([]);
  });

  test('a refused photo uploads when the account becomes Pro', async () => {
    const {account, phone} = await createRefusedPhoto();

    await account.grantPro();
    await runUploads(phone);

    expect(listUnsentIds(phone)).toEqual([]);
  });
});
