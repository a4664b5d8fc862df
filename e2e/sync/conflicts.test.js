import {
  discardFailedEntry,
  moveFailedEntry,
} from '@smetka/core/redux/thunks/outboxThunks';
import {DAY_MS, MINUTE_MS} from '@smetka/domain/dates';
import {describe, expect, test} from 'vitest';
import {editWithSkew, shiftClock} from './support/clock.js';
import {
  createOfflineDevices,
  createSyncedDevices,
  readServerValues,
  syncDevices,
  useSyncServer,
} from './support/devices.js';

const YEAR_MS = 365 * DAY_MS;
const server = useSyncServer();

test('edits of different fields on two devices both survive', async () => {
  const {orderId, phone, tablet} = await createOfflineDevices(server);
  await phone.updateRecord('orders', orderId, {title: 'Kitchen'});
  await tablet.updateRecord('orders', orderId, {notes: 'Door code 12'});

  await syncDevices(tablet, phone, tablet);

  expect(phone.listRecords('orders')).toMatchObject([
    {title: 'Kitchen', notes: 'Door code 12'},
  ]);
  expect(tablet.listRecords('orders')).toEqual(phone.listRecords('orders'));
});

test('the newer edit of one field wins on both devices, also when it arrives first', async () => {
  const {orderId, phone, tablet} = await createOfflineDevices(server);
  await phone.updateRecord('orders', orderId, {title: 'Older'});
  shiftClock(MINUTE_MS);
  await tablet.updateRecord('orders', orderId, {title: 'Newer'});

  await syncDevices(tablet, phone, tablet);

  expect(phone.listValues('orders', 'title')).toEqual(['Newer']);
  expect(tablet.listValues('orders', 'title')).toEqual(['Newer']);
});

describe.each([
  ['ahead', YEAR_MS],
  ['behind', -YEAR_MS],
])('with a device clock a year %s', (_direction, skewMs) => {
  test('later edits from either device still apply', async () => {
    const {orderId, phone, tablet} = await createOfflineDevices(server);
    await editWithSkew(phone, skewMs, () =>
      phone.updateRecord('orders', orderId, {title: 'Phone'}),
    );
    await phone.runSync();
    expect(phone.listRecords('orders')).toMatchObject([{title: 'Phone'}]);

    shiftClock(MINUTE_MS);
    await tablet.updateRecord('orders', orderId, {title: 'Tablet'});
    await syncDevices(tablet, phone);

    expect(phone.listValues('orders', 'title')).toEqual(['Tablet']);
  });

  test('one batch that inserts 500 and updates it to 700 stores 700', async () => {
    const {account, orderId, phone} = await createOfflineDevices(server);
    await editWithSkew(phone, skewMs, async () => {
      const id = await phone.insertRecord('receipts', {
        order_id: orderId,
        amount_kopecks: 500,
      });
      await phone.updateRecord('receipts', id, {amount_kopecks: 700});
    });

    await phone.runSync();

    expect(
      await readServerValues(account, 'receipts', 'amount_kopecks'),
    ).toEqual([700]);
  });
});

describe('a receipt added offline to an order deleted elsewhere', () => {
  async function createOrphanedReceipt() {
    const context = await createOfflineDevices(server);
    const {orderId, phone, tablet} = context;
    const otherOrderId = await phone.insertOrder();
    await tablet.deleteRecord('orders', orderId);
    const receiptId = await phone.insertRecord('receipts', {
      order_id: orderId,
      amount_kopecks: 500,
    });
    await phone.updateRecord('receipts', receiptId, {note: 'Cash'});
    await syncDevices(tablet, phone, tablet);
    return {...context, otherOrderId, entryId: phone.failedEntries[0].id};
  }

  test('fails visibly and keeps its amount', async () => {
    const {phone} = await createOrphanedReceipt();

    await phone.restartApp();

    expect(phone.failedEntries).toMatchObject([
      {payload: {amount_kopecks: 500}, rejection: {code: 'parent_not_found'}},
    ]);
  });

  test('moves to another order with its later edits', async () => {
    const {account, entryId, otherOrderId, phone} =
      await createOrphanedReceipt();

    await phone.dispatch(moveFailedEntry(entryId, otherOrderId));
    await phone.runSync();

    expect(await account.readRecords('receipts')).toMatchObject([
      {order_id: otherOrderId, amount_kopecks: 500, note: 'Cash'},
    ]);
  });

  test('is not erased by a delete of its new order that predates the move', async () => {
    const {account, entryId, otherOrderId, phone, tablet} =
      await createOrphanedReceipt();
    await tablet.goOffline();
    shiftClock(MINUTE_MS);
    await tablet.deleteRecord('orders', otherOrderId);
    shiftClock(MINUTE_MS);

    await phone.dispatch(moveFailedEntry(entryId, otherOrderId));
    await syncDevices(phone, tablet);

    expect(
      await readServerValues(account, 'receipts', 'amount_kopecks'),
    ).toEqual([500]);
  });

  test('is discarded together with its later edits', async () => {
    const {entryId, phone} = await createOrphanedReceipt();

    await phone.dispatch(discardFailedEntry(entryId));

    expect(phone.outbox).toEqual([]);
  });
});

describe("Monday's delete that arrives after Tuesday's receipt", () => {
  async function createStaleDelete(tabletSkewMs = 0) {
    const context = await createOfflineDevices(server);
    const {orderId, phone, tablet} = context;
    await phone.deleteRecord('orders', orderId);
    shiftClock(DAY_MS);
    await tablet.runSync();
    await editWithSkew(tablet, tabletSkewMs, () =>
      tablet.insertRecord('receipts', {order_id: orderId, amount_kopecks: 500}),
    );
    await tablet.runSync();
    shiftClock(DAY_MS);
    await phone.runSync();
    return context;
  }

  test('fails visibly, and the order and the receipt remain', async () => {
    const {phone} = await createStaleDelete();

    expect(phone.listRecords('orders')).toMatchObject([
      {failed_entry: {rejection: {code: 'delete_conflict'}}},
    ]);
    expect(phone.listValues('receipts', 'amount_kopecks')).toEqual([500]);
  });

  test("fails also when the other device's clock was set back", async () => {
    const {phone} = await createStaleDelete(-YEAR_MS);

    expect(phone.listValues('receipts', 'amount_kopecks')).toEqual([500]);
  });

  test('succeeds when the user deletes again', async () => {
    const {orderId, phone, tablet} = await createStaleDelete();

    await phone.deleteRecord('orders', orderId);
    await syncDevices(phone, tablet);

    expect(phone.outbox).toEqual([]);
    expect(tablet.listRecords('orders')).toEqual([]);
  });
});

test("a client's delete does not erase an order whose move to another client failed", async () => {
  const {account, clientId, orderId, phone, tablet} =
    await createSyncedDevices(server);
  const otherClientId = await tablet.insertRecord('clients');
  await syncDevices(tablet, phone);
  await phone.goOffline();
  await tablet.deleteRecord('clients', otherClientId);
  await phone.updateRecord('orders', orderId, {client_id: otherClientId});
  shiftClock(MINUTE_MS);
  await phone.deleteRecord('clients', clientId);

  await syncDevices(tablet, phone);

  expect(phone.failedEntries.map(entry => entry.rejection.code)).toEqual([
    'parent_not_found',
    'delete_conflict',
  ]);
  expect(await readServerValues(account, 'orders', 'id')).toEqual([orderId]);
});
