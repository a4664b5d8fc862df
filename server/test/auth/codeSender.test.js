import {once} from 'node:events';
import {createServer} from 'node:http';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {createCodeSender} from '../../src/auth/codeSender.js';
import {UNKNOWN_MAILBOX, startMailServer} from '../support/mailServer.js';

const EMAIL = 'anna@smetka.test';
const PHONE = '+79123456789';

let mailServer;

beforeEach(async () => {
  mailServer = await startMailServer();
});

afterEach(() => mailServer.stopServer());

function sendCode(contact, {language = 'ru', ...settings} = {}) {
  const sender = createCodeSender({
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'Сметка <hello@smetka.test>',
    ...settings,
  });
  return sender.sendCode({contact, code: '042917', language});
}

describe('e-mail', () => {
  test.each([
    ['ru', 'Код для входа в Сметку'],
    ['en', 'Your Smetka sign-in code'],
  ])('carries the code in the language %s', async (language, subject) => {
    await sendCode(EMAIL, {language});

    expect(mailServer.getMessage(EMAIL)).toMatchObject({
      from: {name: 'Сметка', address: 'hello@smetka.test'},
      subject,
      text: expect.stringContaining('042917'),
    });
  });

  test('reports an address that the mail server refuses', async () => {
    await expect(sendCode(UNKNOWN_MAILBOX)).rejects.toMatchObject({
      status: 400,
      code: 'email_invalid',
    });
  });

  test('reports a mail server that lacks the required TLS', async () => {
    await expect(
      sendCode(EMAIL, {SMTP_URL: `${mailServer.url}?requireTLS=true`}),
    ).rejects.toMatchObject({
      status: 503,
      code: 'code_delivery_failed',
    });
  });
});

describe('SMS', () => {
  async function startGateway(status) {
    const urls = [];
    const gateway = createServer((request, response) => {
      urls.push(new URL(request.url, 'http://127.0.0.1'));
      response.writeHead(status).end();
    });
    await once(gateway.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => gateway.close());
    const settings = {
      KANNEL_URL: `http://127.0.0.1:${gateway.address().port}`,
      KANNEL_USERNAME: 'smetka',
      KANNEL_PASSWORD: 'p&ss',
      KANNEL_FROM: 'Smetka',
    };
    return {urls, settings};
  }

  test('sends Cyrillic text in the encoding that Kannel needs', async () => {
    const {urls, settings} = await startGateway(202);

    await sendCode(PHONE, settings);

    expect(urls[0].pathname).toBe('/cgi-bin/sendsms');
    expect(Object.fromEntries(urls[0].searchParams)).toEqual({
      username: 'smetka',
      password: 'p&ss',
      from: 'Smetka',
      to: PHONE,
      text: 'Код для входа в Сметку: 042917',
      charset: 'UTF-8',
      coding: '2',
    });
  });

  test('reports a refusal without the phone number', async () => {
    const {settings} = await startGateway(403);

    await expect(sendCode(PHONE, settings)).rejects.toMatchObject({
      code: 'code_delivery_failed',
      message: 'SMS delivery failed: status 403',
    });
  });

  test('reports that no gateway is configured', async () => {
    await expect(sendCode(PHONE)).rejects.toMatchObject({
      status: 400,
      code: 'sms_unavailable',
    });
  });
});
