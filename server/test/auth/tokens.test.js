import supertest from 'supertest';
import {beforeEach, describe, expect, test} from 'vitest';
import {runCleanup} from '../../src/maintenance/cleanup.js';
import {advanceClock} from '../support/clock.js';
import {createTestContact} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let api;

async function signIn(platform) {
  const contact = createTestContact();
  api = supertest.agent(server.url);
  await api.post('/auth/code').send({contact});
  return api
    .post('/auth/verify')
    .send({contact, platform, code: server.codeSender.getCode(contact)})
    .expect(200);
}

const listSessions = token =>
  api.get('/sessions').auth(token, {type: 'bearer'});

describe('on a phone', () => {
  let tokens;

  const refreshSession = () =>
    api.post('/auth/refresh').send({refresh_token: tokens.refresh_token});
  const signOut = () =>
    api.post('/auth/sign-out').send({refresh_token: tokens.refresh_token});

  beforeEach(async () => {
    tokens = (await signIn('android')).body;
  });

  test('a session token expires after an hour', async () => {
    advanceClock({minutes: 60});

    await listSessions(tokens.session_token).expect(401);
  });

  test('a refresh token is not a session token', async () => {
    await listSessions(tokens.refresh_token).expect(401);
  });

  test('two parallel refreshes both give a working token', async () => {
    for (const {body} of await Promise.all([
      refreshSession(),
      refreshSession(),
    ])) {
      await listSessions(body.session_token).expect(200);
    }
  });

  test('a refresh extends the session, and clean-up keeps it', async () => {
    advanceClock({days: 179});
    await refreshSession();
    advanceClock({days: 179});
    await runCleanup(server);

    await refreshSession().expect(200);
  });

  test('an unused session expires after 180 days', async () => {
    advanceClock({days: 180});

    expect(await refreshSession()).toMatchObject({
      status: 401,
      body: {code: 'session_expired'},
    });
  });

  test('sign-out revokes both tokens', async () => {
    await signOut().expect(204);

    await listSessions(tokens.session_token).expect(401);
    await refreshSession().expect(401);
  });

  test('a repeated sign-out succeeds', async () => {
    await signOut();

    await signOut().expect(204);
  });

  test('the database holds neither token', async () => {
    const rows = [
      await server.database('sessions'),
      await server.database('session_tokens'),
    ];

    expect(JSON.stringify(rows)).not.toMatch(
      new RegExp(`${tokens.session_token}|${tokens.refresh_token}`),
    );
  });
});

describe('in a browser', () => {
  let response;

  beforeEach(async () => {
    response = await signIn('web');
  });

  test('the refresh token is only in an HttpOnly, SameSite cookie', () => {
    expect(response.body.refresh_token).toBeUndefined();
    expect(response.get('Set-Cookie')[0]).toMatch(
      /^refresh_token=.+; Path=\/auth;.+; HttpOnly; SameSite=Strict$/,
    );
  });

  test('a refresh renews the cookie', async () => {
    await api
      .post('/auth/refresh')
      .send({})
      .expect('Set-Cookie', /Max-Age=15552000/)
      .expect(200);
  });

  test('sign-out clears the cookie and revokes the session', async () => {
    await api
      .post('/auth/sign-out')
      .send({})
      .expect(
        'Set-Cookie',
        /^refresh_token=; Path=\/auth; Expires=Thu, 01 Jan 1970/,
      );

    await listSessions(response.body.session_token).expect(401);
  });

  test('a form post cannot sign out', async () => {
    await api.post('/auth/sign-out').type('form').send({a: 1}).expect(415);
  });

  test('a cookie that holds JSON is refused', async () => {
    await supertest(server.url)
      .post('/auth/refresh')
      .set('Cookie', 'refresh_token=j:{"toString":1}')
      .send({})
      .expect(401);
  });
});
