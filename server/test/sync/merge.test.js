// Inserts and updates: defaults, stored values and the merge per field.
import {beforeEach, expect, test} from 'vitest';
import {
  FUTURE,
  MONDAY,
  SUNDAY,
  TUESDAY,
  buildInsert,
  buildUpdate,
} from '../support/entries.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;
let orderId;

beforeEach(async () => {
  account = await createTestAccount(server);
  ({orderId} = await account.createOrder({
    client: {updated_at: SUNDAY},
    order: {updated_at: SUNDAY},
  }));
});

test('fills in the defaults of an insert and numbers the order', async () => {
  expect(await account.readRecords('orders')).toMatchObject([
    {
      order_number: 1,
      status: 'new',
      archived: false,
      tags: [],
      created_at: SUNDAY,
    },
  ]);
});

test('returns a date, a quantity and an amount exactly as they were sent', async () => {
  const fields = {
    order_id: orderId,
    date: '2027-01-05',
    qty: 0.333,
    unit_cost_kopecks: 99_999_999_999,
  };

  const {records} = await account.syncEntries([
    buildInsert('materials', fields),
  ]);

  expect(records.materials).toMatchObject([fields]);
});

test('keeps two edits of different fields', async () => {
  await account.syncEntries([
    buildUpdate('orders', orderId, {title: 'Кухня', updated_at: TUESDAY}),
  ]);
  await account.syncEntries([
    buildUpdate('orders', orderId, {address: 'Мира, 1', updated_at: MONDAY}),
  ]);

  expect(await account.readRecords('orders')).toMatchObject([
    {title: 'Кухня', address: 'Мира, 1'},
  ]);
});

test('answers an older edit of the same field with the newer value', async () => {
  const {cursor} = await account.syncEntries([
    buildUpdate('orders', orderId, {title: 'Новое', updated_at: TUESDAY}),
  ]);

  const {records} = await account.syncEntries(
    [buildUpdate('orders', orderId, {title: 'Старое', updated_at: MONDAY})],
    cursor,
  );

  expect(records.orders).toMatchObject([{title: 'Новое'}]);
});

test('applies an edit that follows one from a clock that is ahead', async () => {
  await account.syncEntries([
    buildUpdate('orders', orderId, {title: 'Первое', updated_at: FUTURE}),
  ]);
  await account.syncEntries([
    buildUpdate('orders', orderId, {title: 'Второе'}),
  ]);

  expect(await account.readRecords('orders')).toMatchObject([
    {title: 'Второе'},
  ]);
});

test('applies an insert and its update from a clock that is ahead', async () => {
  const insert = buildInsert('receipts', {
    order_id: orderId,
    amount_kopecks: 500,
    updated_at: FUTURE,
  });

  await account.syncEntries([
    insert,
    buildUpdate('receipts', insert.payload.id, {
      amount_kopecks: 700,
      updated_at: FUTURE,
    }),
  ]);

  expect(await account.readRecords('receipts')).toMatchObject([
    {amount_kopecks: 700},
  ]);
});

test('updates the account', async () => {
  const {records} = await account.syncEntries([
    buildUpdate('accounts', account.id, {industry: 'it'}),
  ]);

  expect(records.accounts).toMatchObject([{industry: 'it'}]);
});
