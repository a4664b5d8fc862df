import {buildOrder} from '@smetka/domain/test/builders';
import {expect, test} from 'vitest';
import {FakeStorage} from '../../../../dev/standIns/FakeStorage.js';
import {
  EMPTY_BUCKETS,
  applyPage,
  listTableRecords,
  mergeBuckets,
} from '../../src/sync/buckets.js';
import {
  INITIAL_CHECKPOINT,
  listBucketKeys,
  readBuckets,
  writeBuckets,
} from '../../src/sync/recordStorage.js';

// One bucket, two shards.
const kitchen = buildOrder({id: 'order-1ab', title: 'Кухня'});
const bathroom = buildOrder({id: 'order-2ab', title: 'Ванная'});

/** Stores both orders, then `page`. `buckets` are those before `page`. */
async function storePage(page) {
  const storage = new FakeStorage();
  const writePage = async (storedBuckets, {records = {}, deleted_ids = {}}) => {
    const changedBuckets = applyPage(storedBuckets, {
      records,
      deleted_ids,
      server_time: kitchen.updated_at,
    });
    const {changedKeys} = await writeBuckets(
      storage,
      changedBuckets,
      INITIAL_CHECKPOINT,
      storedBuckets,
    );
    return {changedKeys, buckets: mergeBuckets(storedBuckets, changedBuckets)};
  };
  const {buckets} = await writePage(EMPTY_BUCKETS, {
    records: {orders: [kitchen, bathroom]},
  });
  const {changedKeys} = await writePage(buckets, page);
  return {storage, buckets, changedKeys};
}

async function readTitles(storage, keys, buckets) {
  const changedBuckets = await readBuckets(storage, keys, buckets);
  return listTableRecords(mergeBuckets(buckets, changedBuckets), 'orders')
    .map(order => order.title)
    .sort();
}

test('an edit rewrites only the shard of its order', async () => {
  const {changedKeys} = await storePage({
    records: {orders: [{...kitchen, title: 'Столовая'}]},
  });

  expect(changedKeys).toEqual(['records/orderGroups/1ab']);
});

test('reading a changed shard keeps the rest of its bucket', async () => {
  const {storage, buckets, changedKeys} = await storePage({
    records: {orders: [{...kitchen, title: 'Столовая'}]},
  });

  expect(await readTitles(storage, changedKeys, buckets)).toEqual([
    'Ванная',
    'Столовая',
  ]);
});

test('a deleted order is absent in another tab and after a restart', async () => {
  const {storage, buckets, changedKeys} = await storePage({
    deleted_ids: {orders: [kitchen.id]},
  });

  expect(await readTitles(storage, changedKeys, buckets)).toEqual(['Ванная']);
  expect(
    await readTitles(storage, await listBucketKeys(storage), EMPTY_BUCKETS),
  ).toEqual(['Ванная']);
});
