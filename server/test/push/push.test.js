import {beforeEach, expect, test} from 'vitest';
import {buildInsert} from '../support/entries.js';
import {connectPushClient} from '../support/pushClient.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;
let events;

beforeEach(async () => {
  account = await createTestAccount(server);
  events = await connectPushClient(server.url, account.sessionToken);
});

/** Notifications arrive in commit order, so a sign-out marks the end of all earlier events. */
async function collectEventsBeforeSignOut() {
  await account.api
    .post('/auth/sign-out')
    .send({refresh_token: account.refreshToken});
  await expect.poll(() => events).toContain('disconnect');
  return events.slice(0, -2);
}

test('announces a change from another device of the account', async () => {
  const otherDevice = await account.signInAgain();

  await otherDevice.syncEntries([buildInsert('clients')]);

  expect(await collectEventsBeforeSignOut()).toEqual(['sync']);
});

test('does not announce a change to the device that sent it', async () => {
  await account.syncEntries([buildInsert('clients')]);

  expect(await collectEventsBeforeSignOut()).toEqual([]);
});

test('does not announce a change of another account', async () => {
  await (await createTestAccount(server)).createOrder();

  expect(await collectEventsBeforeSignOut()).toEqual([]);
});

test('tells a revoked device to sync and disconnects it', async () => {
  await account.api.delete(`/sessions/${account.sessionId}`);

  await expect.poll(() => events).toEqual(['sync', 'disconnect']);
});

test.each([undefined, 'unknown', {toString: 1}])(
  'refuses the token %j',
  async token => {
    await expect(connectPushClient(server.url, token)).rejects.toThrow(
      'unauthorized',
    );
  },
);
