// Both implementations pass the same tests. The S3 ones need TEST_S3_BUCKET_URL, TEST_S3_ACCESS_KEY_ID
// and TEST_S3_SECRET_ACCESS_KEY of an existing bucket.
import {randomBytes, randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, describe, expect, onTestFinished, test} from 'vitest';
import {createMediaStorage} from '../../src/media/mediaStorage.js';

const S3_CONFIG = {
  S3_BUCKET_URL: process.env.TEST_S3_BUCKET_URL,
  S3_REGION: process.env.TEST_S3_REGION ?? 'us-east-1',
  S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
  S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
};

const createKey = () => `${randomUUID()}/photos/${randomUUID()}.jpg`;

function defineStorageTests(config) {
  test('reads the bytes that it wrote', async () => {
    const storage = createMediaStorage(config);
    const key = createKey();
    const bytes = randomBytes(1_000_000);
    onTestFinished(() => storage.deleteObject(key));

    await storage.writeObject(key, bytes);

    expect(bytes.equals(await storage.readObject(key))).toBe(true);
  });

  test('reads null after a delete', async () => {
    const storage = createMediaStorage(config);
    const key = createKey();
    await storage.writeObject(key, Buffer.from('image'));

    await storage.deleteObject(key);

    expect(await storage.readObject(key)).toBeNull();
  });

  test('accepts a delete of a missing key', async () => {
    await expect(
      createMediaStorage(config).deleteObject(createKey()),
    ).resolves.not.toThrow();
  });
}

describe('directory storage', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'smetka-media-'));
  afterAll(() => rmSync(directory, {recursive: true}));

  defineStorageTests({MEDIA_DIRECTORY: directory});
});

describe.runIf(S3_CONFIG.S3_BUCKET_URL)('S3 storage', () => {
  defineStorageTests(S3_CONFIG);

  test('fails with a wrong secret', async () => {
    const storage = createMediaStorage({
      ...S3_CONFIG,
      S3_SECRET_ACCESS_KEY: 'wrong',
    });

    await expect(
      storage.writeObject(createKey(), Buffer.from('image')),
    ).rejects.toThrow('status 403');
  });

  test('fails to read from a missing bucket', async () => {
    const storage = createMediaStorage({
      ...S3_CONFIG,
      S3_BUCKET_URL: `${S3_CONFIG.S3_BUCKET_URL}-${randomUUID().slice(0, 8)}`,
    });

    await expect(storage.readObject(createKey())).rejects.toThrow(
      'S3 GET failed',
    );
  });
});
