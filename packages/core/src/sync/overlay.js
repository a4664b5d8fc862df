// Applies outbox entries on top of confirmed records. A touched record gets `sync_status`
// ('pending' or 'failed'), and `failed_entry` when the server rejected one of its entries.
import {groupBy, indexById} from '@smetka/domain/collections';
import {GROUP_KEYS_BY_TABLE} from '@smetka/domain/orderGroup';
import {buildRecord} from '@smetka/domain/tables';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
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
    ...(entry.op === 'update' && entry.payload),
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

const resultsByFirstEntry = new WeakMap();

/** Returns `confirmedGroup` with its order's `entries` applied. Equal arguments give the same object. */
export function applyEntriesToGroup(confirmedGroup, entries) {
  const cached = resultsByFirstEntry.get(entries[0]);
  if (
    cached?.confirmedGroup === confirmedGroup &&
    shallowEqual(cached.entries, entries)
  ) {
    return cached.group;
  }
  const group = buildVisibleGroup(confirmedGroup, entries);
  resultsByFirstEntry.set(entries[0], {confirmedGroup, entries, group});
  return group;
}
