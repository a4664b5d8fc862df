import {
  buildClient,
  buildOrder,
  buildReceipt,
  buildWorkLine,
} from '@smetka/domain/test/builders';
import {describe, expect, test} from 'vitest';
import {getOrderTotals} from '../../src/redux/selectors/orderTotals.js';
import {selectPlan} from '../../src/redux/selectors/planSelectors.js';
import {
  selectGeneralExpenses,
  selectListedClients,
  selectOrderGroup,
  selectOrderGroups,
} from '../../src/redux/selectors/recordSelectors.js';
import {handleTabChange} from '../../src/redux/thunks/sessionThunks.js';
import {createSignedInDevice} from './FakeServer.js';

const client = buildClient();
const order = buildOrder({client_id: client.id});
const otherOrder = buildOrder({client_id: client.id});
const workLine = buildWorkLine({order_id: order.id, price_kopecks: 100_000});
const receipt = buildReceipt({order_id: order.id, amount_kopecks: 30_000});

const createDevice = () =>
  createSignedInDevice({
    clients: [client],
    orders: [order, otherOrder],
    work_lines: [workLine],
    receipts: [receipt],
  });

const getReceivedKopecks = device =>
  getOrderTotals(selectOrderGroup(device.state, order.id)).receivedKopecks;

describe('identity', () => {
  test('an edit keeps the other orders, records and tables', async () => {
    const {device} = await createDevice();
    await device.goOffline();
    const previousState = device.state;

    await device.updateRecord('receipts', receipt.id, {amount_kopecks: 1});

    expect(selectOrderGroup(device.state, otherOrder.id)).toBe(
      selectOrderGroup(previousState, otherOrder.id),
    );
    expect(selectOrderGroup(device.state, order.id).workLines).toBe(
      selectOrderGroup(previousState, order.id).workLines,
    );
    expect(selectListedClients(device.state)).toBe(
      selectListedClients(previousState),
    );
  });

  test('a pending order is kept while another order changes', async () => {
    const {device} = await createDevice();
    await device.goOffline();
    await device.insertRecord('tasks', {order_id: order.id});
    const expectedGroup = selectOrderGroup(device.state, order.id);

    await device.insertRecord('tasks', {order_id: otherOrder.id});

    expect(selectOrderGroup(device.state, order.id)).toBe(expectedGroup);
  });

  test('a pending record is kept while its siblings change', async () => {
    const {device} = await createDevice();
    await device.goOffline();
    const taskId = await device.insertRecord('tasks', {order_id: order.id});
    const expectedTask = device.findRecord('tasks', taskId);

    await device.insertRecord('tasks', {order_id: order.id});

    expect(device.findRecord('tasks', taskId)).toBe(expectedTask);
  });

  test.each([
    ['an empty sync', device => device.runSync()],
    [
      "another tab's message without changes",
      device => device.dispatch(handleTabChange()),
    ],
  ])('%s keeps the list of orders', async (_name, refreshDevice) => {
    const {device} = await createDevice();
    const expectedGroups = selectOrderGroups(device.state);

    await refreshDevice(device);

    expect(selectOrderGroups(device.state)).toBe(expectedGroups);
  });
});

describe('totals', () => {
  test('include a pending receipt', async () => {
    const {device} = await createDevice();
    await device.goOffline();

    await device.insertRecord('receipts', {
      order_id: order.id,
      amount_kopecks: 5000,
    });

    expect(getReceivedKopecks(device)).toBe(35_000);
  });

  test.each([
    [
      'insert',
      device =>
        device.insertRecord('receipts', {
          order_id: order.id,
          amount_kopecks: 5000,
        }),
    ],
    [
      'update',
      device =>
        device.updateRecord('receipts', receipt.id, {amount_kopecks: 5000}),
    ],
    ['delete', device => device.deleteRecord('receipts', receipt.id)],
  ])(
    'exclude a rejected %s, which the list marks as failed',
    async (_op, saveEdit) => {
      const {server, device} = await createDevice();
      server.rejectionCode = 'invalid_value';

      await saveEdit(device);
      await device.runSync();

      expect(getReceivedKopecks(device)).toBe(30_000);
      expect(device.listValues('receipts', 'sync_status')).toContain('failed');
    },
  );

  test('exclude a rejected client and order', async () => {
    const {server, device} = await createDevice();
    server.rejectionCode = 'invalid_value';

    await device.insertRecord('clients');
    await device.insertOrder({client_id: client.id});
    await device.runSync();

    expect(device.listRecords('orders')).toHaveLength(3);
    expect(selectOrderGroups(device.state)).toHaveLength(2);
    expect(selectPlan(device.state).usage).toEqual({clients: 1, orders: 2});
  });

  test('exclude a rejected expense without an order', async () => {
    const {server, device} = await createDevice();
    server.nextRecords = {accounts: [{...server.account, plan: 'pro'}]};
    await device.runSync();
    server.rejectionCode = 'pro_required';

    await device.insertRecord('expenses');
    await device.runSync();

    expect(device.listValues('expenses', 'sync_status')).toEqual(['failed']);
    expect(selectGeneralExpenses(device.state)).toEqual([]);
  });

  test('exclude the orders of a client whose delete is pending', async () => {
    const {device} = await createDevice();
    await device.goOffline();

    await device.deleteRecord('clients', client.id);

    expect(selectOrderGroups(device.state)).toEqual([]);
    expect(selectOrderGroup(device.state, order.id)).toBeNull();
  });
});
