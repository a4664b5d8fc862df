import supertest from 'supertest';
import {beforeEach, test} from 'vitest';
import {createApp} from '../../src/app.js';
import {advanceClock} from '../support/clock.js';
import {createTestAccount, createTestContact} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const ONE_PER_MINUTE = {points: 1, duration: 60};

const server = useTestServer({
  settings: {TRUSTED_PROXIES: 'loopback'},
  rateLimits: {
    requestsPerAccount: ONE_PER_MINUTE,
    codesPerAddress: ONE_PER_MINUTE,
    signInAttemptsPerAddress: ONE_PER_MINUTE,
  },
});

const requestCode = (address, target = server.url) =>
  supertest(target)
    .post('/auth/code')
    .set('X-Forwarded-For', address)
    .send({contact: createTestContact()});

beforeEach(async () => {
  await server.database('rate_limits').delete();
});

test('refuses a request past the limit until Retry-After has passed', async () => {
  const {api} = await createTestAccount(server);
  advanceClock({});
  await api.get('/sessions').expect(200);

  await api.get('/sessions').expect('Retry-After', '60').expect(429);
  advanceClock({minutes: 1});

  await api.get('/sessions').expect(200);
});

test('counts each account separately', async () => {
  await (await createTestAccount(server)).api.get('/sessions');

  await (await createTestAccount(server)).api.get('/sessions').expect(200);
});

test.each([
  ['203.0.113.1', '203.0.113.1', 429],
  ['203.0.113.1', '203.0.113.2', 204],
  ['::ffff:203.0.113.1', '::ffff:203.0.113.2', 204],
  ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 204],
])(
  'after a code for %s, answers %s with %i',
  async (firstAddress, secondAddress, expectedStatus) => {
    await requestCode(firstAddress).expect(204);

    await requestCode(secondAddress).expect(expectedStatus);
  },
);

test('limits the sign-in attempts of one address across contacts', async () => {
  const guessCode = () =>
    supertest(server.url)
      .post('/auth/verify')
      .send({contact: createTestContact(), code: '000000'});
  await guessCode().expect(401);

  await guessCode().expect(429);
});

test('shares its counters with another instance, which ignores X-Forwarded-For from an untrusted peer', async () => {
  const otherInstance = createApp({
    ...server,
    config: {...server.config, TRUSTED_PROXIES: undefined},
  });
  await requestCode('127.0.0.1').expect(204);

  await requestCode('203.0.113.1', otherInstance).expect(429);
});
