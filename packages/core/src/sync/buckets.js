// Confirmed records, split into hash buckets so that a change copies only a small part of the state.
// The shape is `{[collection]: {[bucketKey]: {[id]: value}}}`. The `orderGroups` collection holds an
// OrderGroup per order id, and `tombstones` holds the time at which each recent deletion arrived.
// Every other collection is a table, and holds the records without an order.
import {groupBy} from '@smetka/domain/collections';
import {DAY_MS} from '@smetka/domain/dates';
import {DELETION_RETENTION_DAYS} from '@smetka/domain/limits';
import {
  EMPTY_ORDER_GROUP,
  GROUP_KEYS_BY_TABLE,
} from '@smetka/domain/orderGroup';

export const EMPTY_BUCKETS = Object.freeze({
  orderGroups: {},
  accounts: {},
  clients: {},
  expenses: {},
  task_templates: {},
  price_items: {},
  tombstones: {},
});

/** Returns the id's last hexadecimal digits: 256 buckets of orders, and 16 of each other collection. */
export function getBucketKey(collection, id) {
  return id.slice(collection === 'orderGroups' ? -2 : -1);
}

/** Returns the id of the OrderGroup that holds `record`, or null when its table's collection holds it. */
export function getGroupId(table, record) {
  return table === 'orders' ? record.id : (record.order_id ?? null);
}

export function findBucketValue(buckets, collection, id) {
  return buckets[collection][getBucketKey(collection, id)]?.[id];
}

export function getGroupRecords(group, table) {
  if (table === 'orders') {
    return group.order ? [group.order] : [];
  }
  return group[GROUP_KEYS_BY_TABLE[table]] ?? [];
}

/** Returns every confirmed record of `table`. */
export function listTableRecords(buckets, table) {
  const listValues = collection =>
    Object.values(buckets[collection] ?? {}).flatMap(Object.values);
  return [
    ...listValues(table),
    ...listValues('orderGroups').flatMap(group =>
      getGroupRecords(group, table),
    ),
  ];
}

/** Returns `buckets` with `changedBuckets` in place. An unchanged collection keeps its identity. */
export function mergeBuckets(buckets, changedBuckets) {
  const merged = {...buckets};
  for (const [collection, bucketsByKey] of Object.entries(changedBuckets)) {
    // Immer does not descend into a frozen object. Otherwise it would visit every record.
    Object.values(bucketsByKey).forEach(Object.freeze);
    merged[collection] = Object.freeze({
      ...buckets[collection],
      ...bucketsByKey,
    });
  }
  return Object.freeze(merged);
}

function upsertRecords(currentRecords, records) {
  if (currentRecords.length === 0) {
    return records;
  }
  return [
    ...new Map(
      [...currentRecords, ...records].map(record => [record.id, record]),
    ).values(),
  ];
}

function isEmptyGroup({order, ...children}) {
  return (
    !order && Object.values(children).every(records => records.length === 0)
  );
}

function removeExpiredTombstones(bucket, serverTimeMs) {
  const thresholdMs = serverTimeMs - DELETION_RETENTION_DAYS * DAY_MS;
  Object.keys(bucket)
    .filter(id => bucket[id] < thresholdMs)
    .forEach(id => delete bucket[id]);
}

/**
 * Returns new versions of only those buckets that the `records` and `deleted_ids` of a sync response change.
 * @param {string[]} [likelyGroupIds] Searched first for the deleted ids, which can spare a scan of every order.
 */
export function applyPage(
  buckets,
  {
    records: recordsByTable,
    deleted_ids: deletedIdsByTable,
    server_time: serverTime,
  },
  likelyGroupIds = [],
) {
  const serverTimeMs = Date.parse(serverTime);
  const changedBuckets = {};

  function copyBucket(collection, id) {
    const key = getBucketKey(collection, id);
    changedBuckets[collection] ??= {};
    changedBuckets[collection][key] ??= {...buckets[collection][key]};
    return changedBuckets[collection][key];
  }

  function addTombstone(id) {
    copyBucket('tombstones', id)[id] = serverTimeMs;
  }

  function updateGroup(groupId, table, updateRecords) {
    const bucket = copyBucket('orderGroups', groupId);
    const group = bucket[groupId] ?? EMPTY_ORDER_GROUP;
    const records = updateRecords(getGroupRecords(group, table));
    bucket[groupId] =
      table === 'orders'
        ? {...group, order: records[0] ?? null}
        : {...group, [GROUP_KEYS_BY_TABLE[table]]: records};
    if (isEmptyGroup(bucket[groupId])) {
      delete bucket[groupId];
    }
  }

  for (const [table, tableRecords] of Object.entries(recordsByTable)) {
    // A record with a tombstone was restored from Recently deleted.
    tableRecords
      .filter(({id}) => findBucketValue(buckets, 'tombstones', id))
      .forEach(({id}) => delete copyBucket('tombstones', id)[id]);
    for (const [groupId, records] of groupBy(tableRecords, record =>
      getGroupId(table, record),
    )) {
      if (groupId) {
        updateGroup(groupId, table, currentRecords =>
          upsertRecords(currentRecords, records),
        );
      } else {
        records.forEach(
          record => (copyBucket(table, record.id)[record.id] = record),
        );
      }
    }
  }

  for (const [table, ids] of Object.entries(deletedIdsByTable)) {
    const remainingIds = new Set(ids);
    const isDeleted = record => remainingIds.has(record.id);
    const markDeleted = id => {
      remainingIds.delete(id);
      addTombstone(id);
    };
    const deleteFromGroup = (groupId, group = EMPTY_ORDER_GROUP) => {
      const groupRecords = getGroupRecords(group, table);
      if (groupRecords.some(isDeleted)) {
        updateGroup(groupId, table, records =>
          records.filter(record => !isDeleted(record)),
        );
        groupRecords.filter(isDeleted).forEach(({id}) => markDeleted(id));
      }
    };
    for (const id of ids) {
      if (table in buckets && findBucketValue(buckets, table, id)) {
        delete copyBucket(table, id)[id];
        markDeleted(id);
      }
    }
    for (const groupId of likelyGroupIds) {
      deleteFromGroup(
        groupId,
        findBucketValue(buckets, 'orderGroups', groupId),
      );
    }
    for (const bucket of Object.values(buckets.orderGroups)) {
      if (remainingIds.size > 0) {
        Object.keys(bucket).forEach(groupId =>
          deleteFromGroup(groupId, bucket[groupId]),
        );
      }
    }
  }
  Object.values(changedBuckets.tombstones ?? {}).forEach(bucket =>
    removeExpiredTombstones(bucket, serverTimeMs),
  );
  return changedBuckets;
}
