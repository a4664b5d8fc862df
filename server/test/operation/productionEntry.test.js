import supertest from 'supertest';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {TEST_LOGINS, TEST_LOGIN_CODE} from '../../dev/testLogins.js';
import {changeAccountRecords} from '../../src/database/accountTransaction.js';
import {buildInsert} from '../support/entries.js';
import {waitForBlockedQueries} from '../support/locks.js';
import {startMailServer} from '../support/mailServer.js';
import {connectPushClient} from '../support/pushClient.js';
import {
  runScript,
  spawnServerProcess,
  startServerProcess,
} from '../support/serverProcess.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let mailServer;
let production;
let api;

beforeAll(async () => {
  mailServer = await startMailServer();
  production = await spawnServerProcess({
    DATABASE_URL: server.config.DATABASE_URL,
    SMTP_URL: mailServer.url,
  });
  api = supertest(production.url);
});

afterAll(async () => {
  await production?.stopProcess('SIGKILL');
  await mailServer.stopServer();
});

test('names every missing setting', async () => {
  expect(await runScript(['src/index.js'], {})).toEqual({
    exitCode: 1,
    output:
      'Invalid configuration. DATABASE_URL: is required; PUBLIC_URL: is required; AUTH_SECRET: is required; ' +
      'SMTP_URL: is required; MAIL_FROM: is required; MEDIA_DIRECTORY: is required',
  });
});

test('answers a HEAD request to /health', async () => {
  await api.head('/health').expect(204);
});

test('signs in by e-mail with only the required settings', async () => {
  const contact = 'anna@smetka.test';
  await api.post('/auth/code').send({contact}).expect(204);

  await api
    .post('/auth/verify')
    .send({contact, code: mailServer.getCode(contact), platform: 'web'})
    .expect('Set-Cookie', /; Secure/)
    .expect(200);
});

test('refuses the test logins', async () => {
  for (const {contact} of TEST_LOGINS) {
    await api.post('/auth/code').send({contact}).expect(204);
    await api
      .post('/auth/verify')
      .send({contact, code: TEST_LOGIN_CODE})
      .expect(401);
  }
});

test('finishes a request in progress on SIGTERM and exits with code 0', async () => {
  const {url, logMessages, stopProcess} = await startServerProcess({
    DATABASE_URL: server.config.DATABASE_URL,
  });
  const account = await createTestAccount({...server, url});
  await connectPushClient(url, account.sessionToken);
  const entry = buildInsert('clients');

  const {response, exit} = await changeAccountRecords(
    server,
    account.id,
    async () => {
      const pendingResponse = account.syncEntries([entry]);
      await waitForBlockedQueries(server, 1);
      const pendingExit = stopProcess('SIGTERM');
      await expect.poll(() => logMessages).toContain('server stopping');
      return {response: pendingResponse, exit: pendingExit};
    },
  );

  expect(await response).toMatchObject({acknowledged_ids: [entry.id]});
  expect(await exit).toBe(0);
});

test('pushes a change that another server process committed', async () => {
  const phone = await createTestAccount(server);
  const browser = await phone.signInAgain();
  const events = await connectPushClient(production.url, browser.sessionToken);

  await phone.syncEntries([buildInsert('clients')]);

  await expect.poll(() => events).toEqual(['sync']);
});
