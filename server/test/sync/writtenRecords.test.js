// A response takes the records that its request wrote from memory, and the others from the database.
import {SAMPLE_FIELDS} from '@smetka/domain/test/builders';
import {beforeEach, describe, expect, test} from 'vitest';
import {
  INSERTABLE_TABLES,
  buildInsert,
  buildUpdate,
  getParentFields,
} from '../support/entries.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;
let ids;

beforeEach(async () => {
  account = await createTestAccount(server, {isPro: true});
  const {clientId, orderId} = await account.createOrder();
  ids = {clients: clientId, orders: orderId};
});

/** Returns the records in the response to `entry` from a device that is up to date. */
async function pushEntry(entry) {
  const {cursor} = await account.syncEntries();
  return (await account.syncEntries([entry], cursor)).records[entry.table];
}

describe.each(INSERTABLE_TABLES)('%s', table => {
  test('returns an inserted record as a later download does', async () => {
    const [record] = await pushEntry(
      buildInsert(table, getParentFields(table, ids)),
    );

    expect(await account.readRecords(table)).toContainEqual(record);
  });

  test('returns an updated record as a later download does', async () => {
    const [{id}] = await pushEntry(
      buildInsert(table, getParentFields(table, ids)),
    );

    const [record] = await pushEntry(
      buildUpdate(table, id, SAMPLE_FIELDS[table]),
    );

    expect(await account.readRecords(table)).toContainEqual(record);
  });
});

test('returns an updated account as a later download does', async () => {
  const records = await pushEntry(
    buildUpdate('accounts', account.id, {industry: 'it'}),
  );

  expect(await account.readRecords('accounts')).toEqual(records);
});

test('returns a record once when the request and another device both changed it', async () => {
  const {cursor} = await account.syncEntries();
  await account.syncEntries([
    buildUpdate('orders', ids.orders, {title: 'Кухня'}),
  ]);

  const {records} = await account.syncEntries(
    [buildUpdate('orders', ids.orders, {address: 'Мира, 1'})],
    cursor,
  );

  expect(records.orders).toMatchObject([{title: 'Кухня', address: 'Мира, 1'}]);
});
