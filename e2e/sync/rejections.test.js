import {createInsert, createUpdate} from '@smetka/core/changes';
import {
  discardFailedEntry,
  saveChanges,
} from '@smetka/core/redux/thunks/outboxThunks';
import {SAMPLE_FIELDS} from '@smetka/domain/test/builders';
import {describe, expect, test} from 'vitest';
import {
  createOfflineDevices,
  createSyncedDevices,
  readServerValues,
  syncDevices,
  useSyncServer,
} from './support/devices.js';
import {timeOutRequest} from './support/network.js';

const server = useSyncServer();

test('one invalid entry among 500 fails alone and can be corrected', async () => {
  const {account, phone} = await createSyncedDevices(server);
  const changes = Array.from({length: 500}, (_value, index) =>
    createInsert('price_items', {
      name: `Item ${index}`,
      price_kopecks: index === 250 ? -1 : 100,
    }),
  );

  await phone.dispatch(saveChanges(changes));
  await phone.runSync();

  expect(await account.readRecords('price_items')).toHaveLength(499);
  expect(phone.outbox).toMatchObject([
    {rejection: {code: 'invalid_value', field: 'price_kopecks'}},
  ]);
  await phone.updateRecord('price_items', changes[250].record.id, {
    price_kopecks: 100,
  });
  await phone.runSync();
  expect(phone.outbox).toEqual([]);
  expect(await account.readRecords('price_items')).toHaveLength(500);
});

test('saving a failed insert unchanged sends the values on screen', async () => {
  const {account, phone} = await createOfflineDevices(server);
  const id = await phone.insertRecord('price_items', {price_kopecks: -1});
  await phone.updateRecord('price_items', id, {price_kopecks: 700});
  await phone.runSync();

  await phone.updateRecord('price_items', id, {price_kopecks: 700});
  await phone.runSync();

  expect(
    await readServerValues(account, 'price_items', 'price_kopecks'),
  ).toEqual([700]);
});

test('an entry over the body limit fails without blocking later entries', async () => {
  const {account, orderId, phone} = await createOfflineDevices(server);
  await phone.updateRecord('orders', orderId, {notes: 'x'.repeat(4_200_000)});
  await phone.insertRecord('receipts', {
    order_id: orderId,
    amount_kopecks: 500,
  });

  await phone.runSync();

  expect(phone.outbox.map(entry => entry.rejection.code)).toEqual([
    'body_too_large',
  ]);
  expect(await readServerValues(account, 'receipts', 'amount_kopecks')).toEqual(
    [500],
  );
});

test("one cycle sends a device's entries after another device's rejection", async () => {
  const {orderId, phone, tablet} = await createOfflineDevices(server);
  await phone.insertRecord('receipts', {order_id: orderId});
  await tablet.insertRecord('price_items', {price_kopecks: -1});

  await syncDevices(tablet, phone);

  expect(phone.outbox).toEqual([]);
});

test('complete, archive and create, all offline at the limit, are all acknowledged', async () => {
  const {account, clientId, orderId, phone} = await createOfflineDevices(
    server,
    {orderCount: 5},
  );
  await phone.updateRecord('orders', orderId, {status: 'completed'});
  await phone.updateRecord('orders', orderId, {archived: true});
  await phone.insertOrder({client_id: clientId});

  await phone.runSync();

  expect(phone.outbox).toEqual([]);
  expect(await account.readRecords('orders')).toHaveLength(6);
});

describe('when two devices take the last free slot', () => {
  async function createRejectedOrder() {
    const context = await createOfflineDevices(server, {orderCount: 4});
    const {clientId, phone, tablet} = context;
    await tablet.insertOrder({client_id: clientId, title: 'Tablet'});
    const rejectedId = await phone.insertOrder({
      client_id: clientId,
      title: 'Phone',
    });
    await phone.insertRecord('work_lines', {order_id: rejectedId});
    await phone.insertRecord('receipts', {
      order_id: rejectedId,
      amount_kopecks: 500,
    });
    const deliverRequest = await timeOutRequest(phone);
    await syncDevices(tablet, phone);
    return {...context, rejectedId, deliverRequest};
  }

  test('one succeeds, and the other keeps its input', async () => {
    const {account, phone, rejectedId} = await createRejectedOrder();

    expect(await readServerValues(account, 'orders', 'title')).toContain(
      'Tablet',
    );
    expect(phone.findRecord('orders', rejectedId)).toMatchObject({
      title: 'Phone',
      sync_status: 'failed',
    });
    expect(phone.failedEntries).toMatchObject([
      {rejection: {code: 'order_limit_reached'}},
    ]);
  });

  test("the rejected order's lines and receipts wait, and all sync after a slot is freed", async () => {
    const {account, orderId, phone} = await createRejectedOrder();
    expect(phone.listValues('receipts', 'sync_status')).toEqual(['pending']);

    await phone.updateRecord('orders', orderId, {status: 'completed'});
    await phone.runSync();

    expect(phone.outbox).toEqual([]);
    expect(await account.readRecords('work_lines')).toHaveLength(1);
    expect(
      await readServerValues(account, 'receipts', 'amount_kopecks'),
    ).toEqual([500]);
  });

  test('the rejected order syncs by itself after an upgrade', async () => {
    const {account, phone} = await createRejectedOrder();

    await account.grantPro();
    await phone.runSync();

    expect(await account.readRecords('orders')).toHaveLength(6);
  });

  test('a receipt saved together with a correction of the order is sent after the order', async () => {
    const {account, phone, rejectedId} = await createRejectedOrder();

    await phone.dispatch(
      saveChanges([
        createInsert('receipts', {
          ...SAMPLE_FIELDS.receipts,
          order_id: rejectedId,
          amount_kopecks: 700,
        }),
        createUpdate('orders', phone.findRecord('orders', rejectedId), {
          status: 'completed',
        }),
      ]),
    );
    await phone.runSync();

    expect(
      await readServerValues(account, 'receipts', 'amount_kopecks'),
    ).toEqual([500, 700]);
  });

  test('a delayed request does not create a rejected order that the user discarded', async () => {
    const {account, deliverRequest, phone} = await createRejectedOrder();
    await phone.goOffline();
    await phone.dispatch(discardFailedEntry(phone.failedEntries[0].id));
    await account.grantPro();

    await deliverRequest();

    expect(await readServerValues(account, 'orders', 'title')).not.toContain(
      'Phone',
    );
  });

  test('a delayed request does not create a rejected order that the user deleted', async () => {
    const {account, deliverRequest, phone, rejectedId} =
      await createRejectedOrder();
    await phone.deleteRecord('orders', rejectedId);
    await phone.runSync();
    await account.grantPro();

    await deliverRequest();

    expect(await readServerValues(account, 'orders', 'id')).not.toContain(
      rejectedId,
    );
    expect(await account.readRecords('receipts')).toEqual([]);
  });

  test('discarding the rejected order discards its lines and receipts', async () => {
    const {phone} = await createRejectedOrder();

    await phone.dispatch(discardFailedEntry(phone.failedEntries[0].id));

    expect(phone.outbox).toEqual([]);
  });
});
