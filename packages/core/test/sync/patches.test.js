import {DAY_MS} from '@smetka/domain/dates';
import {
  buildClient,
  buildOrder,
  buildReceipt,
} from '@smetka/domain/test/builders';
import {expect, test} from 'vitest';
import {
  EMPTY_BUCKETS,
  findBucketValue,
  listTableRecords,
} from '../../src/sync/buckets.js';
import {applyPatches, buildPatch} from '../../src/sync/patches.js';

const client = buildClient();
const order = buildOrder();
const receipt = buildReceipt({order_id: order.id});
const BUCKETS = applyPatches(EMPTY_BUCKETS, [
  {records: {clients: [client], orders: [order], receipts: [receipt]}},
]);

const buildDeletion = (deletedIds, buckets = BUCKETS) =>
  buildPatch(buckets, {
    records: {},
    deleted_ids: deletedIds,
    server_time: new Date(40 * DAY_MS).toISOString(),
  });

test('a patch names the order of a deleted record', () => {
  expect(buildDeletion({receipts: [receipt.id]}).deletions).toEqual([
    {table: 'receipts', id: receipt.id, groupId: order.id},
  ]);
});

test('a patch omits the deletion of a record that the device never had', () => {
  expect(buildDeletion({receipts: ['unknown']}).deletions).toEqual([]);
});

test('patches that are applied twice give the records of the last one', () => {
  const patches = [
    buildDeletion({receipts: [receipt.id]}),
    {records: {receipts: [{...receipt, amount_kopecks: 700}]}},
  ];

  const buckets = applyPatches(applyPatches(BUCKETS, patches), patches);

  expect(listTableRecords(buckets, 'receipts')).toMatchObject([
    {amount_kopecks: 700},
  ]);
});

test('a restored record loses the tombstone of an earlier patch', () => {
  const buckets = applyPatches(BUCKETS, [
    buildDeletion({clients: [client.id]}),
    {records: {clients: [client]}},
  ]);

  expect(findBucketValue(buckets, 'tombstones', client.id)).toBeUndefined();
});

test('a new tombstone removes those of its bucket that are older than 30 days', () => {
  const buckets = {
    ...EMPTY_BUCKETS,
    clients: {0: {new0: {id: 'new0'}}},
    tombstones: {0: {expired0: 9 * DAY_MS, recent0: 10 * DAY_MS}},
  };

  const {tombstones} = applyPatches(buckets, [
    buildDeletion({clients: ['new0']}, buckets),
  ]);

  expect(Object.keys(tombstones[0])).toEqual(['recent0', 'new0']);
});
