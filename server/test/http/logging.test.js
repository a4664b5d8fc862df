import supertest from 'supertest';
import {beforeEach, expect, test, vi} from 'vitest';
import {createLogger} from '../../src/logger.js';
import {useTestServer} from '../support/useTestServer.js';

const CONTACT = 'anna@smetka.test';
const LINK_TOKEN = 'a'.repeat(32);

let lines = [];
const server = useTestServer({
  logger: createLogger('debug', {write: line => lines.push(line)}),
});
let api;

const waitForLines = count => expect.poll(() => lines).toHaveLength(count);

beforeEach(() => {
  lines = [];
  api = supertest(server.url);
});

test('logs a request by its route, without the token in its URL', async () => {
  await api.get(`/share/${LINK_TOKEN}`);
  await waitForLines(1);

  expect(JSON.parse(lines[0])).toMatchObject({
    method: 'GET',
    route: '/share/{token}',
    status: 404,
  });
  expect(lines[0]).not.toContain(LINK_TOKEN);
});

test('logs no contact and no token of a sign-in', async () => {
  await api.post('/auth/code').send({contact: CONTACT});
  const {body} = await api
    .post('/auth/verify')
    .send({contact: CONTACT, code: server.codeSender.getCode(CONTACT)});
  await api
    .post('/auth/refresh')
    .auth(body.session_token, {type: 'bearer'})
    .set('Cookie', `refresh_token=${body.refresh_token}`)
    .send({})
    .expect(200);
  await waitForLines(3);

  expect(lines.join()).not.toMatch(
    new RegExp(`${CONTACT}|${body.session_token}|${body.refresh_token}`),
  );
});

test('logs an unexpected error without its properties, and hides it from the client', async () => {
  vi.spyOn(server.codeSender, 'sendCode').mockRejectedValueOnce(
    Object.assign(new Error('unexpected'), {detail: CONTACT}),
  );

  await api.post('/auth/code').send({contact: CONTACT}).expect(500, {
    code: 'server_error',
    message: 'The server failed to handle the request',
  });
  await waitForLines(2);

  expect(JSON.parse(lines[0]).error.stack).toContain('Error: unexpected');
  expect(lines.join()).not.toContain(CONTACT);
});
