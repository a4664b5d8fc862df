// A device that has signed in to a contact has limits that a stranger cannot use up.
import supertest from 'supertest';
import {beforeEach, test} from 'vitest';
import {advanceClock} from '../support/clock.js';
import {
  WRONG_CODE,
  generateSignInCode,
  getLastCode,
} from '../support/signInCodes.js';
import {createTestContact} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer({generateSignInCode});
let contact;
let owner;
let stranger;

const requestCode = device => device.post('/auth/code').send({contact});
const verifyCode = (device, code = getLastCode()) =>
  device.post('/auth/verify').send({contact, code});

async function signIn(device) {
  await requestCode(device).expect(204);
  await verifyCode(device).expect(200);
}

async function sendWrongCodes(device, count) {
  for (let index = 0; index < count; index++) {
    advanceClock({minutes: 1});
    await verifyCode(device, WRONG_CODE).expect(401);
  }
}

beforeEach(async () => {
  owner = supertest.agent(server.url);
  stranger = supertest.agent(server.url);
  contact = createTestContact();
  await signIn(stranger);
  contact = createTestContact();
  await signIn(owner);
});

test("signs in after a stranger's 30 wrong codes", async () => {
  await sendWrongCodes(stranger, 30);

  await signIn(owner);
});

test("does not end the stranger's lockout by signing in", async () => {
  await sendWrongCodes(stranger, 30);
  await signIn(owner);

  await verifyCode(stranger, WRONG_CODE).expect(429);
});

test('signs in after a stranger has used up the codes of the hour', async () => {
  await Promise.all(Array.from({length: 10}, () => requestCode(stranger)));

  await signIn(owner);
});

test('keeps its code when a stranger requests another', async () => {
  await requestCode(owner);
  const code = getLastCode();
  await requestCode(stranger);

  await verifyCode(owner, code).expect(200);
});

test('is locked by its own wrong codes', async () => {
  await requestCode(owner);
  await sendWrongCodes(owner, 5);

  await verifyCode(owner).expect(429);
});
