import {signOut} from '@smetka/core/redux/thunks/sessionThunks';
import {flushMicrotasks} from '@smetka/core/test/sync/TestDevice';
import {expect, test} from 'vitest';
import {createTestAccount} from '../../server/test/support/testAccount.js';
import {
  createSyncedDevices,
  signInDevice,
  useSyncServer,
} from './support/devices.js';
import {holdResponse} from './support/network.js';
import {listDeviceFiles, takePhoto} from './support/photos.js';

const server = useSyncServer();

const queryDeviceSessions = account =>
  server
    .database('sessions')
    .where({account_id: account.id, platform: 'android'});

async function expireSessions(account, device) {
  await queryDeviceSessions(account).delete();
  await device.runSync();
  await flushMicrotasks();
}

test('20 entries that are pending when the session expires sync after sign-in', async () => {
  const {account, orderId, phone} = await createSyncedDevices(server);
  await phone.goOffline();
  for (let index = 0; index < 20; index++) {
    await phone.insertRecord('receipts', {order_id: orderId});
  }

  await expireSessions(account, phone);
  expect(phone.state.session).toMatchObject({
    status: 'signed_out',
    expiredContact: account.contact,
  });
  await phone.restartApp();
  await signInDevice(server, phone, account);

  expect(await account.readRecords('receipts')).toHaveLength(20);
});

test('a device erases its copy of an account that was deleted elsewhere', async () => {
  const {account, orderId, phone} = await createSyncedDevices(server);
  await phone.goOffline();
  await takePhoto(phone, orderId);
  await account.api.delete('/account').expect(204);

  await phone.runSync();
  await flushMicrotasks();

  expect(phone.state.session.status).toBe('signed_out');
  expect(phone.disk.getStorage(`account-${account.id}`).values.size).toBe(0);
  expect(listDeviceFiles(phone)).toEqual([]);
  expect(JSON.stringify(phone.disk.session)).not.toContain(account.contact);
});

test('no record or entry crosses to another account that signs in', async () => {
  const {account, phone} = await createSyncedDevices(server);
  const otherAccount = await createTestAccount(server);
  await phone.goOffline();
  await phone.insertRecord('clients');
  await expireSessions(account, phone);

  await signInDevice(server, phone, otherAccount);

  expect(phone.listValues('accounts', 'id')).toEqual([otherAccount.id]);
  expect(phone.listRecords('clients')).toEqual([]);
  expect(await otherAccount.readRecords('clients')).toEqual([]);
  await phone.dispatch(signOut());
  await signInDevice(server, phone, account);
  expect(await account.readRecords('clients')).toHaveLength(2);
});

test('a response that arrives after sign-out reaches neither storage nor the next account', async () => {
  const {account, phone} = await createSyncedDevices(server);
  await account.createOrder();
  const deliverResponse = await holdResponse(phone);
  await phone.dispatch(signOut());
  await signInDevice(server, phone, await createTestAccount(server));
  const expectedState = phone.state;

  await deliverResponse();

  expect(phone.state).toBe(expectedState);
  expect(phone.disk.getStorage(`account-${account.id}`).values.size).toBe(0);
});

test('sign-out revokes only the session of this device', async () => {
  const {account, phone} = await createSyncedDevices(server);

  await phone.dispatch(signOut());

  expect(await queryDeviceSessions(account)).toHaveLength(1);
  expect(phone.disk.session).toBeNull();
});
