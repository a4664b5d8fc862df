import {buildAccount, buildClient} from '@smetka/domain/test/builders';
import {expect, test, vi} from 'vitest';
import {createCore} from '../../src/createCore.js';
import {
  restoreSession,
  signIn,
  signOut,
} from '../../src/redux/thunks/sessionThunks.js';
import {buildResponse, createSignedInDevice} from './FakeServer.js';
import {flushMicrotasks} from './TestDevice.js';

const createDeviceWithClient = () =>
  createSignedInDevice({clients: [buildClient({name: 'Anna'})]});

test('a stored session opens without a connection', async () => {
  const {device} = await createDeviceWithClient();
  await device.goOffline();

  await device.restartApp();

  expect(device.state.session.status).toBe('signed_in');
  expect(device.listValues('clients', 'name')).toEqual(['Anna']);
});

test("sign-out removes the account's records, files and push registration", async () => {
  const {server, device, storage} = await createDeviceWithClient();
  const filePath = `${server.account.id}/photos/1.jpg`;
  await device.disk.files.writeTextFile(filePath, 'photo');

  await device.dispatch(signOut());

  expect(device.listRecords('clients')).toEqual([]);
  expect(storage.values.size).toBe(0);
  expect(await device.disk.files.hasFile(filePath)).toBe(false);
  expect(device.adapters.pushGateway.isRegistered).toBe(false);
});

test.each([
  ['offline', device => device.goOffline()],
  ['interrupted', device => device.disk.powerOffAfter(1)],
])('an %s sign-out finishes at the next start', async (_name, injectFault) => {
  const {server, device, storage} = await createDeviceWithClient();
  await injectFault(device);
  await Promise.allSettled([device.dispatch(signOut())]);
  expect(server.countRequests('/auth/sign-out')).toBe(0);

  device.isOnline = true;
  await device.restartApp();

  expect(server.countRequests('/auth/sign-out')).toBe(1);
  expect(storage.values.size).toBe(0);
  expect(device.disk.session).toBeNull();
});

test('a sign-in revokes the session that was signed out offline', async () => {
  const {server, device} = await createDeviceWithClient();
  await device.goOffline();
  await device.dispatch(signOut());
  device.isOnline = true;

  await device.dispatch(signIn('owner@example.com', '123456'));

  expect(server.countRequests('/auth/sign-out')).toBe(1);
});

test('a slow revocation does not remove the session of the next sign-in', async () => {
  const {server, device} = await createDeviceWithClient();
  let resolveRevocation;
  vi.spyOn(server.handlers, '/auth/sign-out').mockImplementationOnce(
    () => new Promise(resolve => (resolveRevocation = resolve)),
  );
  const signOutPromise = device.dispatch(signOut());
  await flushMicrotasks();
  await device.dispatch(signIn('owner@example.com', '123456'));

  resolveRevocation(buildResponse(undefined, 204));
  await signOutPromise;

  expect(device.disk.session.status).toBe('active');
});

test('a sign-in during a slow start shows only the new account', async () => {
  const {server, device, storage} = await createDeviceWithClient();
  const keys = await storage.getAllKeys();
  let resolveKeys;
  const slowRead = new Promise(resolve => (resolveKeys = resolve));
  storage.getAllKeys = () => slowRead;
  server.account = buildAccount({contact: 'other@example.com'});
  const changes = [
    device.dispatch(restoreSession()),
    device.dispatch(signIn('other@example.com', '123456')),
  ];
  await flushMicrotasks();

  resolveKeys(keys);
  await Promise.all(changes);

  expect(device.state.session.accountId).toBe(server.account.id);
  expect(device.listValues('accounts', 'contact')).toEqual([
    'other@example.com',
  ]);
  expect(device.listRecords('clients')).toEqual([]);
});

test("a start, a stop and a start, as in React's strict mode, leave one engine running", async () => {
  const {device} = await createDeviceWithClient();
  await device.stopApp();
  device.core = createCore(device.adapters);

  await Promise.all([
    device.core.startCore(),
    device.core.stopCore(),
    device.core.startCore(),
  ]);

  expect(device.state.session.status).toBe('signed_in');
  expect(device.connectivity.listeners.size).toBe(1);
});

test('saving while signed out is refused', async () => {
  const {device} = await createDeviceWithClient();
  await device.dispatch(signOut());

  await expect(device.insertRecord('clients')).rejects.toMatchObject({
    code: 'signed_out',
  });
});

test("a return to the foreground applies the device's new language", async () => {
  const {device} = await createDeviceWithClient();
  device.adapters.device.getLanguage = () => 'ru';

  device.foreground.emitEvent();

  expect(device.core.i18n.language).toBe('ru');
});
