import {mapValues} from '@smetka/domain/collections';
import {DAY_MS} from '@smetka/domain/dates';
import {
  buildClient,
  buildOrder,
  buildReceipt,
  buildWorkLine,
} from '@smetka/domain/test/builders';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {parseBucket, serializeBucket} from '../../src/sync/bucketFormat.js';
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

describe('a deletion of work lines that are loaded from storage', () => {
  const buildLines = orderId =>
    Array.from({length: 100}, () => buildWorkLine({order_id: orderId}));
  const lines = buildLines('order-20');
  const lineIds = lines.map(line => line.id);

  function loadBuckets() {
    const buckets = applyPatches(EMPTY_BUCKETS, [
      {records: {work_lines: [...buildLines('order-10'), ...lines]}},
    ]);
    return {
      ...buckets,
      orderGroups: mapValues(buckets.orderGroups, bucket =>
        parseBucket('orderGroups', serializeBucket('orderGroups', bucket)),
      ),
    };
  }

  test.each([1, 100])('finds %i of them', lineCount => {
    const {deletions} = buildDeletion(
      {work_lines: lineIds.slice(0, lineCount)},
      loadBuckets(),
    );

    expect(deletions).toHaveLength(lineCount);
  });

  test.each([
    ['one line', 1, {work_lines: [lineIds[0]]}],
    ['a whole order', 1, {orders: ['order-20'], work_lines: lineIds}],
    ['a line that the device never had', 0, {work_lines: ['unknown']}],
  ])('of %s parses the lines of %i orders', (_name, orderCount, deletedIds) => {
    const buckets = loadBuckets();
    const parseJson = vi.spyOn(JSON, 'parse');
    onTestFinished(() => parseJson.mockRestore());

    buildDeletion(deletedIds, buckets);

    expect(parseJson).toHaveBeenCalledTimes(orderCount);
  });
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
