import {beforeEach, describe, expect, test} from 'vitest';
import {
  buildInsert,
  buildOrderEntries,
  buildUpdate,
} from '../support/entries.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;
let clientId;
let orderId;

const buildOrders = count =>
  Array.from({length: count}, () =>
    buildInsert('orders', {client_id: clientId}),
  );
const buildClients = count =>
  Array.from({length: count}, () => buildInsert('clients'));

beforeEach(async () => {
  account = await createTestAccount(server);
  ({clientId, orderId} = await account.createOrder());
});

test('rejects the sixth client', async () => {
  expect(await account.getRejectionCodes(buildClients(5))).toEqual([
    'client_limit_reached',
  ]);
});

test('accepts a sixth client after one is archived', async () => {
  const clients = buildClients(4);
  const archiving = buildUpdate('clients', clients[0].payload.id, {
    archived: true,
  });

  expect(
    await account.getRejectionCodes([
      ...clients,
      archiving,
      ...buildClients(1),
    ]),
  ).toEqual([]);
});

test('gives the last free slot to one of two devices', async () => {
  await account.syncEntries(buildOrders(3));

  const codes = await Promise.all([
    account.getRejectionCodes(buildOrders(1)),
    account.getRejectionCodes(buildOrders(1)),
  ]);

  expect(codes.flat()).toEqual(['order_limit_reached']);
});

describe('with five active orders', () => {
  const buildStatusUpdate = status => buildUpdate('orders', orderId, {status});

  beforeEach(async () => {
    await account.syncEntries(buildOrders(4));
  });

  test('rejects another order with 403', async () => {
    expect(
      (await account.syncEntries(buildOrders(1))).rejections,
    ).toMatchObject([{status: 403, code: 'order_limit_reached'}]);
  });

  test('accepts complete, archive and create in one batch', async () => {
    const entries = [
      buildStatusUpdate('completed'),
      buildUpdate('orders', orderId, {archived: true}),
      ...buildOrders(1),
    ];

    expect(await account.getRejectionCodes(entries)).toEqual([]);
  });

  test('counts reopening as creating', async () => {
    const entries = [
      buildStatusUpdate('completed'),
      ...buildOrders(1),
      buildStatusUpdate('in_progress'),
    ];

    expect(await account.getRejectionCodes(entries)).toEqual([
      'order_limit_reached',
    ]);
  });

  test('accepts a rejected order and its children after a slot is freed', async () => {
    const {entries} = buildOrderEntries({
      order: {client_id: clientId},
      work_lines: [{}],
      receipts: [{amount_kopecks: 500}],
    });
    await account.syncEntries(entries);

    expect(
      await account.getRejectionCodes([
        buildStatusUpdate('cancelled'),
        ...entries,
      ]),
    ).toEqual([]);
    expect(await account.readRecords('receipts')).toMatchObject([
      {amount_kopecks: 500},
    ]);
  });
});

describe.each([
  ['an expense', () => buildInsert('expenses')],
  [
    'a second variant',
    () => buildInsert('work_lines', {order_id: orderId, variant: 2}),
  ],
  [
    'a task offset',
    () => buildInsert('tasks', {order_id: orderId, offset_days: 3}),
  ],
  [
    'business details',
    () => buildUpdate('accounts', account.id, {details: 'ИП Ёлкин'}),
  ],
])('%s', (_name, buildEntry) => {
  test('is rejected on the free plan', async () => {
    expect(await account.getRejectionCodes([buildEntry()])).toEqual([
      'pro_required',
    ]);
  });

  test('is accepted with Pro', async () => {
    await account.grantPro();

    expect(await account.getRejectionCodes([buildEntry()])).toEqual([]);
  });
});

describe('after Pro has expired', () => {
  let expense;

  beforeEach(async () => {
    expense = buildInsert('expenses');
    await account.grantPro();
    await account.syncEntries([expense, ...buildOrders(6)]);
    await account.expirePro();
  });

  test('returns every order', async () => {
    expect(await account.readRecords('orders')).toHaveLength(7);
  });

  test('accepts edits of the existing records', async () => {
    const entries = [
      buildUpdate('expenses', expense.payload.id, {amount_kopecks: 1}),
      buildUpdate('orders', orderId, {status: 'in_progress'}),
      buildInsert('receipts', {order_id: orderId}),
    ];

    expect(await account.getRejectionCodes(entries)).toEqual([]);
  });

  test('rejects a new order', async () => {
    expect(await account.getRejectionCodes(buildOrders(1))).toEqual([
      'order_limit_reached',
    ]);
  });
});
