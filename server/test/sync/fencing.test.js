// A request that was sent before a rejection applies nothing after it.
import {beforeEach, expect, test} from 'vitest';
import {buildInsert} from '../support/entries.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;
let entry;

const postEntry = async fencingToken =>
  (
    await account.api
      .post('/sync')
      .send({entries: [entry], fencing_token: fencingToken})
      .expect(200)
  ).body;

beforeEach(async () => {
  account = await createTestAccount(server);
  entry = buildInsert('clients');
  await account.syncEntries([buildInsert('clients', {name: ''})]);
});

test('answers a stale token with the current one and applies nothing', async () => {
  expect(await postEntry(0)).toMatchObject({
    acknowledged_ids: [],
    rejections: [],
    fencing_token: 1,
  });
  expect(await account.readRecords('clients')).toEqual([]);
});

test('keeps the token after a request without rejections', async () => {
  expect(await postEntry(1)).toMatchObject({
    acknowledged_ids: [entry.id],
    fencing_token: 1,
  });
});

test('keeps the token after an invalid entry with a stale token, so two devices cannot block each other', async () => {
  entry.payload.name = '';

  expect((await postEntry(0)).fencing_token).toBe(1);
});

test('returns the token to a poll without changes', async () => {
  const {cursor} = await account.syncEntries();

  expect((await account.syncEntries([], cursor)).fencing_token).toBe(1);
});
