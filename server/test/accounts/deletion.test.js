import {randomUUID} from 'node:crypto';
import supertest from 'supertest';
import {beforeAll, expect, test} from 'vitest';
import {
  createPopulatedAccount,
  readAccountRows,
} from '../support/accountData.js';
import {listStoredKeys} from '../support/media.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;

beforeAll(async () => {
  account = await createPopulatedAccount(server);
  await account.api.delete('/account').expect(204);
});

test('leaves no row in any table', async () => {
  expect(
    Object.values(await readAccountRows(server, account.id)).flat(),
  ).toEqual([]);
});

test('leaves no file, not even of a deleted photo', async () => {
  expect(await listStoredKeys(server, account)).toEqual([]);
});

test('refuses the tokens of the account', async () => {
  await account.api.post('/sync').send({entries: []}).expect(401);
  await account.api
    .post('/auth/refresh')
    .send({refresh_token: account.refreshToken})
    .expect(401);
});

test.each([
  ['the deleted account', () => account.id, 'account_deleted'],
  ['an account that the database never had', randomUUID, 'session_expired'],
])(
  'gives the reason for a failed refresh of %s',
  async (_name, getAccountId, expectedCode) => {
    const {body} = await account.api
      .post('/auth/refresh')
      .send({refresh_token: account.refreshToken, account_id: getAccountId()});

    expect(body.code).toBe(expectedCode);
  },
);

test('disables the links of the account', async () => {
  await supertest(server.url)
    .get(`/share/${account.linkToken}`)
    .expect(404, /Report unavailable|Отчёт недоступен/);
});

test('gives the same contact an empty account afterwards', async () => {
  const newAccount = await account.signInAgain();

  const {records} = await newAccount.syncEntries();

  expect(records).toEqual({
    accounts: [expect.objectContaining({plan: 'free'})],
  });
});
