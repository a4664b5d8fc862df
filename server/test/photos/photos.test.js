import {once} from 'node:events';
import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {request} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {grantPro} from '../../src/accounts/accountService.js';
import {buildDelete, buildUpdate} from '../support/entries.js';
import {
  JPEG_BYTES,
  createImage,
  listStoredKeys,
  uploadPhoto,
} from '../support/media.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;
let photoIds;
let photoId;

beforeEach(async () => {
  account = await createTestAccount(server);
  const {childIds} = await account.createOrder({photos: Array(11).fill({})});
  photoIds = childIds.photos;
  photoId = photoIds[0];
});

afterEach(() => vi.restoreAllMocks());

async function downloadMetadata(query = '') {
  const {body} = await account.api
    .get(`/photos/${photoId}${query}`)
    .expect('Content-Type', 'image/jpeg');
  return sharp(body).metadata();
}

async function createTruncatedImage(format) {
  const bytes = await createImage({width: 900, height: 900})
    .toFormat(format)
    .toBuffer();
  return bytes.subarray(0, Math.floor(bytes.length * 0.8));
}

/** Overwrites the height and width in the frame header, which is much quicker than encoding a large image. */
function setJpegSize(jpegBytes, sizePx) {
  const bytes = Buffer.from(jpegBytes);
  const frameOffset = bytes.indexOf('ffc0', 'hex');
  bytes.writeUInt16BE(sizePx, frameOffset + 5);
  bytes.writeUInt16BE(sizePx, frameOffset + 7);
  return bytes;
}

test('sends the storage path to other devices', async () => {
  const {cursor} = await account.syncEntries();

  const {body} = await uploadPhoto(account, photoId).expect(200);

  expect((await account.syncEntries([], cursor)).records.photos).toMatchObject([
    {id: photoId, storage_path: body.storage_path},
  ]);
});

test('keeps the image when the photo is retagged', async () => {
  await uploadPhoto(account, photoId);

  await account.syncEntries([buildUpdate('photos', photoId, {tag: 'after'})]);

  expect(await downloadMetadata()).toMatchObject({width: 64});
});

test('scales the photo to 2048 px and its thumbnail to 480 px', async () => {
  await uploadPhoto(
    account,
    photoId,
    await createImage({width: 3000, height: 1500}).jpeg().toBuffer(),
  );

  expect(await downloadMetadata()).toMatchObject({width: 2048, height: 1024});
  expect(await downloadMetadata('?size=thumbnail')).toMatchObject({
    width: 480,
    height: 240,
  });
});

test('applies the EXIF orientation', async () => {
  await uploadPhoto(
    account,
    photoId,
    await createImage().withMetadata({orientation: 6}).jpeg().toBuffer(),
  );

  expect(await downloadMetadata()).toMatchObject({width: 48, height: 64});
});

test('removes the GPS position', async () => {
  const image = createImage().withExif({
    IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '59/1 56/1 0/1'},
  });

  await uploadPhoto(account, photoId, await image.jpeg().toBuffer());

  expect((await downloadMetadata()).exif).toBeUndefined();
});

test.each(['jpeg', 'png', 'webp'])('stores image/%s as JPEG', async format => {
  await account.api
    .put(`/photos/${photoId}`)
    .type(`image/${format}`)
    .send(await createImage().toFormat(format).toBuffer())
    .expect(200);

  expect(await downloadMetadata()).toMatchObject({format: 'jpeg'});
});

test('answers 404 for a photo that has no image yet', async () => {
  await account.api.get(`/photos/${photoId}?size=thumbnail`).expect(404);
});

test('answers 404 for a deleted photo', async () => {
  await uploadPhoto(account, photoId);
  await account.syncEntries([buildDelete('photos', photoId)]);

  await account.api.get(`/photos/${photoId}`).expect(404);
});

test.each([
  ['an empty body', () => Buffer.alloc(0), 400, 'image_empty'],
  ['text', () => Buffer.from('not an image'), 400, 'image_unsupported'],
  [
    'SVG',
    () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    400,
    'image_unsupported',
  ],
  [
    'a JPEG signature alone',
    () => JPEG_BYTES.subarray(0, 3),
    400,
    'image_damaged',
  ],
  [
    'a truncated JPEG',
    () => createTruncatedImage('jpeg'),
    400,
    'image_damaged',
  ],
  ['a truncated PNG', () => createTruncatedImage('png'), 400, 'image_damaged'],
  [
    'a truncated WebP',
    () => createTruncatedImage('webp'),
    400,
    'image_damaged',
  ],
  [
    '81 megapixels',
    () => setJpegSize(JPEG_BYTES, 9000),
    400,
    'image_too_many_pixels',
  ],
  [
    'one byte over 25 MiB',
    () => Buffer.alloc(26_214_401),
    413,
    'body_too_large',
  ],
])('refuses %s', async (_name, createBytes, status, code) => {
  const response = await uploadPhoto(account, photoId, await createBytes());

  expect(response).toMatchObject({status, body: {code}});
  expect(await listStoredKeys(server, account)).toEqual([]);
});

test('refuses a body over 25 MiB that declares no length', async () => {
  const response = await fetch(`${server.url}/photos/${photoId}`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${account.sessionToken}`,
      'Content-Type': 'image/jpeg',
    },
    body: new Blob([Buffer.alloc(27_000_000)]).stream(),
    duplex: 'half',
  });

  expect(await response.json()).toMatchObject({code: 'body_too_large'});
});

test.each([
  ['an image', JPEG_BYTES],
  ['a refused body', Buffer.from('text')],
])('leaves no temporary file after %s', async (_name, bytes) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'smetka-test-'));
  vi.stubEnv('TMPDIR', directory);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    return rm(directory, {recursive: true});
  });

  await uploadPhoto(account, photoId, bytes);

  expect(await readdir(directory)).toEqual([]);
});

describe('an interrupted or repeated upload', () => {
  test('stores one image when it repeats', async () => {
    const first = await uploadPhoto(account, photoId);

    await uploadPhoto(account, photoId).expect(200, first.body);

    expect(await listStoredKeys(server, account)).toHaveLength(2);
  });

  test('stores one image when several copies overlap', async () => {
    const responses = await Promise.all(
      [1, 2, 3].map(() => uploadPhoto(account, photoId).expect(200)),
    );

    expect(new Set(responses.map(({body}) => body.storage_path)).size).toBe(1);
    expect(await listStoredKeys(server, account)).toHaveLength(2);
  });

  test('stores one image when it is cut off and sent again', async () => {
    const upload = request(`${server.url}/photos/${photoId}`, {
      method: 'PUT',
      headers: {
        Authorization: `Bearer ${account.sessionToken}`,
        'Content-Type': 'image/jpeg',
        'Content-Length': JPEG_BYTES.length,
      },
    });
    upload.write(JPEG_BYTES.subarray(0, 100), () => upload.destroy());
    await once(upload, 'error');

    await uploadPhoto(account, photoId).expect(200);

    expect(await downloadMetadata()).toMatchObject({width: 64});
    expect(await listStoredKeys(server, account)).toHaveLength(2);
  });

  test('stores nothing after the photo was deleted', async () => {
    await account.syncEntries([buildDelete('photos', photoId)]);

    await uploadPhoto(account, photoId).expect(404);

    expect(await listStoredKeys(server, account)).toEqual([]);
  });

  test('leaves no file when the photo is deleted during it', async () => {
    const {writeObject} = server.mediaStorage;
    vi.spyOn(server.mediaStorage, 'writeObject').mockImplementationOnce(
      async (key, bytes) => {
        await writeObject(key, bytes);
        await account.syncEntries([buildDelete('photos', photoId)]);
      },
    );

    await uploadPhoto(account, photoId).expect(404);

    expect(await listStoredKeys(server, account)).toEqual([]);
  });
});

describe('the free limit', () => {
  const uploadPhotos = ids =>
    Promise.all(ids.map(id => uploadPhoto(account, id)));

  test('refuses one of 11 simultaneous uploads', async () => {
    const responses = await uploadPhotos(photoIds);

    expect(responses.filter(({ok}) => !ok)).toMatchObject([
      {status: 403, body: {code: 'photo_limit_reached'}},
    ]);
    expect(await listStoredKeys(server, account)).toHaveLength(20);
  });

  test('accepts a repeat of the 10th photo', async () => {
    await uploadPhotos(photoIds.slice(0, 10));

    await uploadPhoto(account, photoIds[9]).expect(200);
  });

  test('does not count a deleted photo', async () => {
    await uploadPhotos(photoIds.slice(0, 10));
    await account.syncEntries([buildDelete('photos', photoId)]);

    await uploadPhoto(account, photoIds[10]).expect(200);
  });

  test('does not apply to Pro', async () => {
    await grantPro(server, account.id, '2099-12-31');
    await uploadPhotos(photoIds.slice(0, 10));

    await uploadPhoto(account, photoIds[10]).expect(200);
  });
});
