import supertest from 'supertest';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {ApiError} from '../../src/http/errors.js';
import {advanceClock} from '../support/clock.js';
import {
  WRONG_CODE,
  generateSignInCode,
  getLastCode,
} from '../support/signInCodes.js';
import {createTestContact} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer({generateSignInCode});
let api;
let contact;

const requestCode = () => api.post('/auth/code').send({contact});
const verifyCode = (code = getLastCode(), fields = {}) =>
  api.post('/auth/verify').send({contact, code, ...fields});

async function sendWrongCodes(count) {
  const responses = await Promise.all(
    Array.from({length: count}, () => verifyCode(WRONG_CODE)),
  );
  return responses.map(({status}) => status).sort();
}

beforeEach(async () => {
  api = supertest(server.url);
  contact = createTestContact();
  await requestCode().expect(204);
});

test('creates a free account without an industry on the first sign-in', async () => {
  const {body} = await verifyCode().expect(200);

  expect(body.account).toMatchObject({contact, plan: 'free', industry: null});
});

test.each([
  ['8 (912) 345-67-89', '9123456789', '+79123456789'],
  [' Anna@Smetka.test ', 'ANNA@smetka.test', 'anna@smetka.test'],
])(
  'treats %j and %j as %s',
  async (firstSpelling, secondSpelling, expectedContact) => {
    contact = firstSpelling;
    await requestCode();
    contact = secondSpelling;

    expect((await verifyCode()).body.account.contact).toBe(expectedContact);
  },
);

test.each([
  ['12345', 'phone_invalid'],
  ['anna@', 'email_invalid'],
  ['anna@smetka.test, oleg@smetka.test', 'email_invalid'],
  ['anna@smetka.test\r\nBcc: oleg@smetka.test', 'email_invalid'],
])('refuses the contact %j', async (typedContact, code) => {
  contact = typedContact;

  expect(await requestCode()).toMatchObject({status: 400, body: {code}});
});

test('stores neither the contact nor the code of a pending sign-in', async () => {
  const rows = await server.database('sign_in_codes');

  expect(JSON.stringify(rows)).not.toMatch(
    new RegExp(`${contact}|"${getLastCode()}"`),
  );
});

describe('a code', () => {
  test('is refused when wrong', async () => {
    await verifyCode(WRONG_CODE).expect(401, {
      code: 'invalid_code',
      message: 'Invalid code',
      field: 'code',
    });
  });

  test('works once, also in parallel', async () => {
    const responses = await Promise.all([verifyCode(), verifyCode()]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 401]);
  });

  test('expires after 10 minutes', async () => {
    advanceClock({minutes: 10});

    await verifyCode().expect(401);
  });

  test('is replaced by a resend', async () => {
    const firstCode = getLastCode();
    await requestCode();

    await verifyCode(firstCode).expect(401);
  });

  test('does not work for another contact', async () => {
    contact = createTestContact();

    await verifyCode().expect(401);
  });

  test('is not used up by a request with an invalid device name', async () => {
    await verifyCode(undefined, {device_name: 'a\0b'}).expect(400);

    await verifyCode().expect(200);
  });
});

describe('the lockout', () => {
  test('refuses even the right code after five wrong ones', async () => {
    await sendWrongCodes(5);

    await verifyCode().expect('Retry-After', '60').expect(429);
  });

  test('counts parallel attempts', async () => {
    expect(await sendWrongCodes(7)).toEqual([
      401, 401, 401, 401, 401, 429, 429,
    ]);
  });

  test('is not reset by a resend', async () => {
    await sendWrongCodes(4);
    await requestCode();

    expect(await sendWrongCodes(2)).toEqual([401, 429]);
  });

  test('ends after 60 seconds', async () => {
    await sendWrongCodes(5);
    advanceClock({minutes: 1});

    await verifyCode().expect(200);
  });

  test('lasts a day after 30 wrong codes, and reports the remaining time', async () => {
    for (let round = 0; round < 6; round++) {
      advanceClock({minutes: 1});
      await sendWrongCodes(5);
    }
    advanceClock({minutes: 23 * 60});

    await verifyCode().expect('Retry-After', '3600').expect(429);
  });
});

describe('the limits per contact', () => {
  const requestCodes = (count, expectedStatus = 204) =>
    Promise.all(
      Array.from({length: count}, () => requestCode().expect(expectedStatus)),
    );

  test('allow 10 codes an hour', async () => {
    await requestCodes(9);

    expect(await requestCode()).toMatchObject({
      status: 429,
      body: {code: 'rate_limited'},
    });
  });

  test('allow 20 codes a day', async () => {
    await requestCodes(9);
    advanceClock({minutes: 61});
    await requestCodes(10);
    advanceClock({minutes: 61});

    await requestCode().expect(429);
  });

  test('do not count a failed delivery', async () => {
    const sendCode = vi
      .spyOn(server.codeSender, 'sendCode')
      .mockRejectedValue(new ApiError(400, 'email_invalid', 'refused'));
    await requestCodes(9, 400);
    sendCode.mockRestore();

    await requestCode().expect(204);
  });
});
