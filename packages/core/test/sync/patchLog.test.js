import {buildClient, buildOrder} from '@smetka/domain/test/builders';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {handleTabChange} from '../../src/redux/thunks/sessionThunks.js';
import {createSignedInDevice} from './FakeServer.js';
import {TestDevice} from './TestDevice.js';

// One record more than the log holds. The ids fall into all 256 buckets.
const MANY_ORDERS = Array.from({length: 1001}, (_, index) =>
  buildOrder({id: index.toString(16).padStart(3, '0')}),
);

function receiveRecords({server, device}, records) {
  server.nextRecords = records;
  return device.runSync();
}

async function restartOffline(device) {
  device.isOnline = false;
  await device.restartApp();
}

async function openOfflineTab({server, device}) {
  const tab = new TestDevice({
    sendRequest: server.sendRequest,
    disk: device.disk,
  });
  onTestFinished(() => tab.stopApp());
  await restartOffline(tab);
  return tab;
}

test('a short response rewrites no bucket', async () => {
  const {storage} = await createSignedInDevice({orders: [buildOrder()]});

  expect(await storage.getAllKeys('records/')).toEqual([]);
});

test('a response without changes adds no patch', async () => {
  const {device, storage} = await createSignedInDevice();

  await device.runSync();

  expect(await storage.getAllKeys('patches/')).toEqual(['patches/0']);
});

test('a log of over 1,000 records is compacted', async () => {
  const {storage} = await createSignedInDevice({orders: MANY_ORDERS});

  expect(await storage.getAllKeys('patches/')).toEqual([]);
});

test('a log of over 100 patches is compacted', async () => {
  const context = await createSignedInDevice();

  for (let index = 0; index < 100; index++) {
    await receiveRecords(context, {clients: [buildClient()]});
  }

  expect(await context.storage.getAllKeys('patches/')).toEqual([]);
});

test('a restart applies the log on top of the buckets', async () => {
  const context = await createSignedInDevice({orders: MANY_ORDERS});
  await receiveRecords(context, {
    orders: [{...MANY_ORDERS[0], title: 'Кухня'}],
  });

  await restartOffline(context.device);

  expect(context.device.findRecord('orders', '000').title).toBe('Кухня');
});

// The writes are the patch, 33 batches of buckets, the checkpoint and the removal of the patches.
test.each([1, 2, 34, 35, 36])(
  'an app that is killed after write %i of a compaction keeps every record',
  async writeCount => {
    const context = await createSignedInDevice();
    const {device} = context;
    device.disk.powerOffAfter(writeCount);
    await receiveRecords(context, {orders: MANY_ORDERS});
    expect(device.disk.isPoweredOff).toBe(true);

    await restartOffline(device);

    expect(device.listRecords('orders')).toHaveLength(1001);
  },
);

describe('a compaction without enough disk space', () => {
  async function failCompaction() {
    const context = await createSignedInDevice();
    const {storage} = context;
    const writeValues = storage.setMany.bind(storage);
    // The patch and the first batch of buckets fit.
    const setMany = vi
      .spyOn(storage, 'setMany')
      .mockImplementationOnce(writeValues)
      .mockImplementationOnce(writeValues)
      .mockRejectedValue(new Error('Disk full'));
    await receiveRecords(context, {orders: MANY_ORDERS});
    setMany.mockRestore();
    return context;
  }

  test('does not fail the sync', async () => {
    const {device, storage} = await failCompaction();

    expect(device.state.sync.errorCode).toBeNull();
    expect(await storage.getAllKeys('patches/')).toHaveLength(2);
  });

  test('is completed by the next sync', async () => {
    const {device, storage} = await failCompaction();

    await device.runSync();
    await restartOffline(device);

    expect(await storage.getAllKeys('patches/')).toEqual([]);
    expect(device.listRecords('orders')).toHaveLength(1001);
  });
});

test('another tab receives every patch that it has missed', async () => {
  const context = await createSignedInDevice();
  const tab = await openOfflineTab(context);
  await receiveRecords(context, {clients: [buildClient({name: 'Анна'})]});
  await receiveRecords(context, {clients: [buildClient({name: 'Борис'})]});

  await tab.dispatch(handleTabChange());

  expect(tab.listValues('clients', 'name')).toEqual(['Анна', 'Борис']);
});

test('another tab receives the records of a compacted log', async () => {
  const context = await createSignedInDevice();
  const tab = await openOfflineTab(context);
  await receiveRecords(context, {orders: MANY_ORDERS});

  await tab.dispatch(handleTabChange());

  expect(tab.listRecords('orders')).toHaveLength(1001);
});

test('a tab that opens during a compaction receives every record', async () => {
  const context = await createSignedInDevice({clients: [buildClient()]});
  const {storage} = context;
  storage.getMany = async keys => {
    if (keys.includes('patches/0')) {
      await receiveRecords(context, {orders: MANY_ORDERS});
    }
    return Object.fromEntries(keys.map(key => [key, storage.values.get(key)]));
  };

  const tab = await openOfflineTab(context);

  expect(tab.listRecords('clients')).toHaveLength(1);
});
