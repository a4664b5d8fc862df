import {TABLE_NAMES} from '@smetka/domain/tables';
import {strFromU8, unzipSync} from 'fflate';
import {beforeAll, expect, test, vi} from 'vitest';
import {createPopulatedAccount} from '../support/accountData.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer({settings: {LOG_LEVEL: 'silent'}});
let account;
let response;
let files;

const downloadExport = () =>
  account.api.get('/account/export').responseType('blob');
const readRecords = (table, archive = files) =>
  JSON.parse(strFromU8(archive[`records/${table}.json`]));

beforeAll(async () => {
  account = await createPopulatedAccount(server);
  response = await downloadExport().expect(200);
  files = unzipSync(response.body);
});

test('is a ZIP attachment named after the date', () => {
  expect(response.type).toBe('application/zip');
  expect(response.get('Content-Disposition')).toMatch(
    /^attachment; filename="?smetka-20\d\d-\d\d-\d\d\.zip"?$/,
  );
});

test.each([...TABLE_NAMES, 'billing_invoices'])(
  'holds the live records of %s',
  table => {
    expect(readRecords(table)).toMatchObject([{id: account.ids[table]}]);
  },
);

test('holds a record as sync returns it', async () => {
  expect(readRecords('materials')).toEqual(
    await account.readRecords('materials'),
  );
});

test('holds a table that is empty, and one that takes several queries', async () => {
  const {api, createOrder} = await createTestAccount(server);
  await createOrder({tasks: Array(2001).fill({})});

  const archive = unzipSync(
    (await api.get('/account/export').responseType('blob')).body,
  );

  expect(readRecords('visits', archive)).toEqual([]);
  expect(readRecords('tasks', archive)).toHaveLength(2001);
});

test('holds the logo and the live photos by order number', () => {
  expect(
    Object.keys(files).filter(name => !name.startsWith('records/')),
  ).toEqual(['logo.png', `photos/1/before-${account.ids.photos}.jpg`]);
});

test('holds the full image of a photo', async () => {
  const {body} = await account.api.get(`/photos/${account.ids.photos}`);

  expect(
    Buffer.from(files[`photos/1/before-${account.ids.photos}.jpg`]),
  ).toEqual(body);
});

test('aborts the download when media storage fails', async () => {
  vi.spyOn(server.mediaStorage, 'readObject').mockRejectedValueOnce(
    new Error('unavailable'),
  );

  await expect(downloadExport()).rejects.toMatchObject({code: 'ECONNRESET'});
});
