import {beforeEach, describe, expect, test} from 'vitest';
import {runCleanup} from '../../src/maintenance/cleanup.js';
import {readAccountRows} from '../support/accountData.js';
import {advanceClock} from '../support/clock.js';
import {
  FUTURE,
  MONDAY,
  SUNDAY,
  TUESDAY,
  buildDelete,
  buildInsert,
  buildUpdate,
} from '../support/entries.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;
let orderId;

const buildTitleUpdate = (title, timestamp) =>
  buildUpdate('orders', orderId, {title, updated_at: timestamp});

async function runCleanupAfter(days) {
  advanceClock({days});
  await runCleanup(server);
  account = await account.signInAgain();
}

beforeEach(async () => {
  account = await createTestAccount(server);
  ({orderId} = await account.createOrder({order: {updated_at: SUNDAY}}));
});

test.each([
  [179, 1],
  [181, 0],
])(
  'after %i days, keeps %i entry id and replaced commit',
  async (days, expectedCount) => {
    await account.syncEntries([buildTitleUpdate('Кухня', MONDAY)]);

    await runCleanupAfter(days);

    const rows = await readAccountRows(server, account.id);
    expect(rows.acknowledged_entries).toHaveLength(expectedCount);
    expect(rows.commits).toHaveLength(expectedCount);
  },
);

describe('a replay after 181 days', () => {
  test('of an insert is acknowledged and adds no record', async () => {
    const insert = buildInsert('receipts', {order_id: orderId});
    await account.syncEntries([insert]);
    await runCleanupAfter(181);

    expect(await account.syncEntries([insert])).toMatchObject({
      acknowledged_ids: [insert.id],
      records: {receipts: [{id: insert.payload.id}]},
    });
  });

  test('of the last update is acknowledged', async () => {
    const update = buildTitleUpdate('Кухня', MONDAY);
    await account.syncEntries([update]);
    await runCleanupAfter(181);

    expect((await account.syncEntries([update])).acknowledged_ids).toEqual([
      update.id,
    ]);
  });

  test.each([
    ['an older update', MONDAY, TUESDAY, []],
    ['an update from a clock that was ahead', FUTURE, FUTURE, []],
    ['an update that lost a tie', MONDAY, MONDAY, [{code: 'update_conflict'}]],
  ])(
    'of %s overwrites nothing',
    async (_name, timestamp, laterTimestamp, expectedRejections) => {
      const update = buildTitleUpdate('Первое', timestamp);
      await account.syncEntries([
        update,
        buildTitleUpdate('Второе', laterTimestamp),
      ]);
      await runCleanupAfter(181);

      expect(await account.syncEntries([update])).toMatchObject({
        rejections: expectedRejections,
        records: {orders: [{title: 'Второе'}]},
      });
    },
  );

  test('of a delete is acknowledged and keeps the restored order', async () => {
    const entry = buildDelete('orders', orderId);
    await account.syncEntries([entry]);
    await account.restoreRecord(orderId);
    await runCleanupAfter(181);

    expect(await account.syncEntries([entry])).toMatchObject({
      acknowledged_ids: [entry.id],
      records: {orders: [{id: orderId}]},
    });
  });
});

test('applies an update that first arrives after 181 days', async () => {
  await account.syncEntries([buildTitleUpdate('Первое', MONDAY)]);
  await runCleanupAfter(181);

  const {records} = await account.syncEntries([
    buildTitleUpdate('Второе', TUESDAY),
  ]);

  expect(records.orders).toMatchObject([{title: 'Второе'}]);
});

test('accepts an old cursor whose commit was replaced only recently', async () => {
  const {cursor} = await account.syncEntries();
  await runCleanupAfter(365);
  await account.syncEntries([buildTitleUpdate('Кухня', MONDAY)]);
  await runCleanupAfter(1);

  const {records} = await account.syncEntries([], cursor);

  expect(records.orders).toMatchObject([{title: 'Кухня'}]);
});
