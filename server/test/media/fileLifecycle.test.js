import {beforeEach, expect, test} from 'vitest';
import {createLogger} from '../../src/logger.js';
import {runCleanup} from '../../src/maintenance/cleanup.js';
import {storeFiles} from '../../src/media/fileLifecycle.js';
import {JPEG_BYTES, listStoredKeys} from '../support/media.js';
import {advanceClock} from '../support/clock.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;
let key;

beforeEach(async () => {
  account = await createTestAccount(server);
  key = `${account.id}/photos/example.jpg`;
});

test('keeps the file of an upload in progress', async () => {
  await storeFiles(server, {[key]: JPEG_BYTES}, async markReferenced => {
    await runCleanup(server);
    await markReferenced(server.database);
  });

  expect(await listStoredKeys(server, account)).toEqual([key]);
});

test('keeps a referenced file after the upload timeout', async () => {
  await storeFiles(server, {[key]: JPEG_BYTES}, markReferenced =>
    markReferenced(server.database),
  );
  advanceClock({minutes: 61});

  await runCleanup(server);

  expect(await listStoredKeys(server, account)).toEqual([key]);
});

test('deletes the file that a failed upload could not delete', async () => {
  const failingContext = {
    ...server,
    logger: createLogger('silent'),
    mediaStorage: {
      ...server.mediaStorage,
      deleteObject: () => Promise.reject(new Error('unavailable')),
    },
  };
  await storeFiles(failingContext, {[key]: JPEG_BYTES}, () => {});
  expect(await listStoredKeys(server, account)).toEqual([key]);
  advanceClock({minutes: 61});

  await runCleanup(server);

  expect(await listStoredKeys(server, account)).toEqual([]);
});
