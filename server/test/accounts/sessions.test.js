import {beforeEach, expect, test} from 'vitest';
import {createSession} from '../../src/auth/sessions.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;
let otherDevice;

beforeEach(async () => {
  account = await createTestAccount(server);
  otherDevice = await createSession(server.database, {
    accountId: account.id,
    deviceName: 'Redmi Note 13',
    platform: 'android',
  });
});

test('lists the current device first', async () => {
  const {body} = await account.api.get('/sessions').expect(200);

  expect(body.sessions).toMatchObject([
    {id: account.sessionId, is_current: true},
    {device_name: 'Redmi Note 13', platform: 'android', is_current: false},
  ]);
});

test('refuses both tokens of a revoked device', async () => {
  await account.api.delete(`/sessions/${otherDevice.sessionId}`).expect(204);

  await account.api
    .get('/sessions')
    .auth(otherDevice.sessionToken, {type: 'bearer'})
    .expect(401);
  await account.api
    .post('/auth/refresh')
    .send({refresh_token: otherDevice.refreshToken})
    .expect(401);
});

test('keeps the other devices signed in', async () => {
  await account.api.delete(`/sessions/${otherDevice.sessionId}`);

  const {body} = await account.api.get('/sessions').expect(200);

  expect(body.sessions).toMatchObject([{id: account.sessionId}]);
});
