// Applies outbox entries on top of confirmed records. A touched record gets `sync_status`
// ('pending' or 'failed'), and `failed_entry` when the server rejected one of its entries.
import {groupBy, indexById, isEqualArray} from '@smetka/domain/collections';
import {
  omitDocumentFields,
  tryMergeDocumentFields,
} from '@smetka/domain/documents/documentMerge';
import {
  EMPTY_ORDER_GROUP,
  GROUP_KEYS_BY_TABLE,
} from '@smetka/domain/orderGroup';
import {buildRecord} from '@smetka/domain/tables';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {getGroupRecords} from './buckets.js';

/** Returns whether the server refused to create `record`. Lists show such a record, and totals leave it out. */
export function isRejectedInsert(record) {
  return record.failed_entry?.op === 'insert';
}

// Memoized, so that a pending record keeps its identity and its row does not render again.
const applyEntry = weakMapMemoize((entry, current) => {
  const record =
    current ??
    (entry.op === 'insert'
      ? buildRecord(entry.table, entry.payload)
      : undefined);
  if (!record) {
    return undefined;
  }
  if (entry.rejection) {
    return {
      ...record,
      sync_status: 'failed',
      failed_entry: record.failed_entry ?? entry,
    };
  }
  if (entry.op === 'delete') {
    return undefined;
  }
  return {
    ...record,
    ...(entry.op === 'update' && {
      ...omitDocumentFields(entry.payload),
      ...tryMergeDocumentFields(
        record,
        entry.payload,
        entry.payload.updated_at,
      ),
    }),
    updated_at:
      entry.payload.updated_at > record.updated_at
        ? entry.payload.updated_at
        : record.updated_at,
    sync_status: record.sync_status ?? 'pending',
  };
});

/** Returns `records` of one table with that table's `entries` applied in order. */
export function applyEntries(records, entries) {
  if (entries.length === 0) {
    return records;
  }
  const recordsById = indexById(records);
  for (const entry of entries) {
    recordsById.set(
      entry.payload.id,
      applyEntry(entry, recordsById.get(entry.payload.id)),
    );
  }
  return [...recordsById.values()].filter(Boolean);
}

function buildVisibleGroup(confirmedGroup, entries) {
  const group = {...confirmedGroup, rejectedRecords: {}};
  for (const [table, tableEntries] of groupBy(entries, entry => entry.table)) {
    const records = applyEntries(
      getGroupRecords(confirmedGroup, table),
      tableEntries,
    );
    if (table === 'orders') {
      group.order = records[0] ?? null;
    } else {
      group[GROUP_KEYS_BY_TABLE[table]] = records.filter(
        record => !isRejectedInsert(record),
      );
      group.rejectedRecords[table] = records.filter(isRejectedInsert);
    }
  }
  return group;
}

/** Memoizes `buildResult(confirmed, entries)`, comparing `entries` by their items. */
function memoizeByEntries(buildResult) {
  const cacheByFirstEntry = new WeakMap();
  return (confirmed, entries) => {
    let cached = cacheByFirstEntry.get(entries[0]);
    if (
      !cached ||
      cached.confirmed !== confirmed ||
      !isEqualArray(cached.entries, entries, Object.is)
    ) {
      cached = {confirmed, entries, result: buildResult(confirmed, entries)};
      cacheByFirstEntry.set(entries[0], cached);
    }
    return cached.result;
  };
}

const applyEntriesToGroup = memoizeByEntries(buildVisibleGroup);

/** Returns a bucket of OrderGroups, which can be undefined, with its orders' `entries` applied. */
export const applyEntriesToBucket = memoizeByEntries(
  (confirmedBucket, entries) => {
    const bucket = {...confirmedBucket};
    for (const [groupId, groupEntries] of groupBy(
      entries,
      entry => entry.group_id,
    )) {
      bucket[groupId] = applyEntriesToGroup(
        bucket[groupId] ?? EMPTY_ORDER_GROUP,
        groupEntries,
      );
    }
    return bucket;
  },
);
