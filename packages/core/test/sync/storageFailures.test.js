import {buildClient} from '@smetka/domain/test/builders';
import {expect, test} from 'vitest';
import {restoreSession} from '../../src/redux/thunks/sessionThunks.js';
import {createSignedInDevice} from './FakeServer.js';
import {flushMicrotasks} from './TestDevice.js';

async function createDeviceWithPendingClient() {
  const context = await createSignedInDevice({
    clients: [buildClient({name: 'Confirmed'})],
  });
  await context.device.goOffline();
  await context.device.insertRecord('clients', {name: 'Pending'});
  await context.device.stopApp();
  return context;
}

test.each([
  [
    'a read error',
    storage => (storage.readError = new Error('I/O error')),
    'storage_read_failed',
  ],
  [
    'a damaged value',
    storage => storage.values.set('records/clients/0', '{"id'),
    'storage_read_failed',
  ],
  [
    'a newer format',
    storage => storage.values.set('checkpoint', '{"storageVersion":2}'),
    'storage_version_unsupported',
  ],
])(
  '%s at start is reported, and nothing is overwritten',
  async (_name, damageStorage, errorCode) => {
    const {device, storage} = await createDeviceWithPendingClient();
    damageStorage(storage);
    const expectedValues = new Map(storage.values);

    await device.restartApp();
    await device.runSync();

    expect(device.state.session).toMatchObject({status: 'failed', errorCode});
    expect(storage.values).toEqual(expectedValues);
  },
);

test('a retry after a read error opens every record', async () => {
  const {device, storage} = await createDeviceWithPendingClient();
  storage.readError = new Error('I/O error');
  await device.restartApp();

  storage.readError = null;
  await device.dispatch(restoreSession());

  expect(device.listValues('clients', 'name')).toEqual([
    'Confirmed',
    'Pending',
  ]);
});

test('a save on a full disk is refused and not shown', async () => {
  const {device, storage} = await createSignedInDevice();
  storage.writeError = new Error('Disk full');

  await expect(device.insertRecord('clients')).rejects.toMatchObject({
    code: 'storage_write_failed',
  });

  expect(device.listRecords('clients')).toEqual([]);
});

test('a sync on a full disk is reported, and keeps the cursor and the outbox', async () => {
  const {device, storage} = await createDeviceWithPendingClient();
  await device.restartApp();
  const expectedReplica = device.state.replica;
  storage.writeError = new Error('Disk full');

  await device.runSync();

  expect(device.state.sync.errorCode).toBe('storage_write_failed');
  expect(device.state.replica).toBe(expectedReplica);
});

test.each([
  ['at start', device => device.restartApp()],
  ['during a sync', device => device.runSync()],
])(
  'storage that the browser evicted asks for a sign-in %s',
  async (_name, accessStorage) => {
    const {device, storage} = await createSignedInDevice();
    await storage.clear();

    await accessStorage(device);
    await flushMicrotasks();

    expect(device.state.session).toMatchObject({
      status: 'signed_out',
      expiredContact: 'owner@example.com',
    });
    expect(storage.values.size).toBe(0);
  },
);
