// A patch is what one sync response changes in the confirmed records. It holds whole records,
// so applying a sequence of patches a second time gives the same result.
import {groupBy} from '@smetka/domain/collections';
import {DAY_MS} from '@smetka/domain/dates';
import {DELETION_RETENTION_DAYS} from '@smetka/domain/limits';
import {
  EMPTY_ORDER_GROUP,
  GROUP_KEYS_BY_TABLE,
} from '@smetka/domain/orderGroup';
import {mayHaveRecords} from './bucketFormat.js';
import {
  findBucketValue,
  getBucketKey,
  getGroupId,
  getGroupRecords,
  mergeBuckets,
} from './buckets.js';

/**
 * @typedef {object} Patch
 * @property {Record<string, object[]>} records New and changed records, by table.
 * @property {{table: string, id: string, groupId: string | null}[]} [deletions]
 * @property {number} [serverTimeMs] The time of `deletions`.
 */

/** Returns those records of `table` in `buckets` whose id is among `ids`. */
function findRecords(buckets, table, ids, likelyGroupIds) {
  const remainingIds = new Set(ids);
  const records = [];
  const collectMatch = record => {
    if (record && remainingIds.delete(record.id)) {
      records.push(record);
    }
  };
  const searchGroup = (group = EMPTY_ORDER_GROUP) => {
    if (mayHaveRecords(group, table, remainingIds)) {
      getGroupRecords(group, table).forEach(collectMatch);
    }
  };

  if (table in buckets) {
    ids.forEach(id => collectMatch(findBucketValue(buckets, table, id)));
  }
  likelyGroupIds.forEach(groupId =>
    searchGroup(findBucketValue(buckets, 'orderGroups', groupId)),
  );
  for (const bucket of Object.values(buckets.orderGroups)) {
    if (remainingIds.size > 0) {
      Object.values(bucket).forEach(searchGroup);
    }
  }
  return records;
}

/**
 * Returns the Patch of a sync `response`, which names a deleted record by its id alone.
 * @param {string[]} [likelyGroupIds] Searched first for the deleted ids, which can spare a scan of every order.
 */
export function buildPatch(buckets, response, likelyGroupIds = []) {
  const groupIds = [...likelyGroupIds, ...(response.deleted_ids.orders ?? [])];
  return {
    records: response.records,
    deletions: Object.entries(response.deleted_ids).flatMap(([table, ids]) =>
      findRecords(buckets, table, ids, groupIds).map(record => ({
        table,
        id: record.id,
        groupId: getGroupId(table, record),
      })),
    ),
    serverTimeMs: Date.parse(response.server_time),
  };
}

function upsertRecords(currentRecords, records) {
  if (currentRecords.length === 0) {
    return records;
  }
  const recordsById = new Map();
  const addRecord = record => recordsById.set(record.id, record);
  currentRecords.forEach(addRecord);
  records.forEach(addRecord);
  return [...recordsById.values()];
}

function isEmptyGroup(group) {
  return (
    !group.order &&
    Object.values(GROUP_KEYS_BY_TABLE).every(key => group[key].length === 0)
  );
}

function removeExpiredTombstones(bucket, serverTimeMs) {
  const thresholdMs = serverTimeMs - DELETION_RETENTION_DAYS * DAY_MS;
  Object.keys(bucket)
    .filter(id => bucket[id] < thresholdMs)
    .forEach(id => delete bucket[id]);
}

/** Returns `buckets` with `patches` applied in order. A bucket that no patch touches keeps its identity. */
export function applyPatches(buckets, patches) {
  const changedBuckets = {};

  function copyBucket(collection, id) {
    const key = getBucketKey(collection, id);
    changedBuckets[collection] ??= {};
    changedBuckets[collection][key] ??= {...buckets[collection][key]};
    return changedBuckets[collection][key];
  }

  function updateGroup(groupId, table, updateRecords) {
    const bucket = copyBucket('orderGroups', groupId);
    const group = {...(bucket[groupId] ?? EMPTY_ORDER_GROUP)};
    const records = updateRecords(getGroupRecords(group, table));
    if (table === 'orders') {
      group.order = records[0] ?? null;
    } else {
      group[GROUP_KEYS_BY_TABLE[table]] = records;
    }
    bucket[groupId] = group;
    if (isEmptyGroup(group)) {
      delete bucket[groupId];
    }
  }

  // A record with a tombstone was restored from Recently deleted.
  function removeTombstone({id}) {
    const key = getBucketKey('tombstones', id);
    if ((changedBuckets.tombstones?.[key] ?? buckets.tombstones[key])?.[id]) {
      delete copyBucket('tombstones', id)[id];
    }
  }

  function putRecords([table, tableRecords]) {
    tableRecords.forEach(removeTombstone);
    groupBy(tableRecords, record => getGroupId(table, record)).forEach(
      (records, groupId) => {
        if (groupId) {
          updateGroup(groupId, table, currentRecords =>
            upsertRecords(currentRecords, records),
          );
        } else {
          records.forEach(
            record => (copyBucket(table, record.id)[record.id] = record),
          );
        }
      },
    );
  }

  function deleteRecord({table, id, groupId}, serverTimeMs) {
    if (groupId) {
      updateGroup(groupId, table, records =>
        records.filter(record => record.id !== id),
      );
    } else {
      delete copyBucket(table, id)[id];
    }
    copyBucket('tombstones', id)[id] = serverTimeMs;
  }

  for (const {records, deletions = [], serverTimeMs} of patches) {
    Object.entries(records).forEach(putRecords);
    deletions.forEach(deletion => deleteRecord(deletion, serverTimeMs));
  }
  Object.values(changedBuckets.tombstones ?? {}).forEach(bucket =>
    removeExpiredTombstones(bucket, patches[patches.length - 1].serverTimeMs),
  );
  return mergeBuckets(buckets, changedBuckets);
}
