// After the server is restored from a backup, a device uploads what it has and the backup lacks.
// A device whose history was pruned cannot tell the difference, so it must then find nothing to upload.
import {
  groupBy,
  indexById,
  isEqualValue,
  sortBy,
} from '@smetka/domain/collections';
import {
  isDocumentField,
  tryMergeDocumentFields,
} from '@smetka/domain/documents/documentMerge';
import {getFieldTimestamp} from '@smetka/domain/fieldMerge';
import {TABLES, TABLE_NAMES, getWritableFields} from '@smetka/domain/tables';
import {createId} from '../changes.js';
import {findBucketValue, getGroupId, listTableRecords} from './buckets.js';

function pickFields(record, fieldNames) {
  // Without its deletions, a replaced contract would conflict with the agreements that the backup has.
  const needsDeletions =
    fieldNames.includes('agreed_estimate') &&
    record.deleted_documents.length > 0;
  return {
    ...Object.fromEntries(fieldNames.map(name => [name, record[name]])),
    ...(needsDeletions && {deleted_documents: record.deleted_documents}),
  };
}

/** The server can lack a document although its field has a newer write. A conflict is sent too, so that it fails visibly. */
function hasLostDocuments(record, serverRecord, field) {
  return (
    isDocumentField(field) &&
    !isEqualValue(record[field], serverRecord[field]) &&
    !isEqualValue(
      tryMergeDocumentFields(
        serverRecord,
        pickFields(record, [field]),
        getFieldTimestamp(record, field),
      ),
      {},
    )
  );
}

function buildEntry(table, op, record, fieldNames, timestamp) {
  const fields = pickFields(record, fieldNames);
  return {
    id: createId(),
    table,
    op,
    payload: {...fields, id: record.id, updated_at: timestamp},
    group_id: getGroupId(table, record),
    rejection: null,
  };
}

/**
 * Returns one update per original write time, so that the server's merge gives the same result
 * whichever device recovers first, and an edit that is still pending elsewhere is not overruled.
 */
function buildUpdates(table, record, serverRecord) {
  const isLost = field => {
    const timestamp = record.field_timestamps?.[field];
    if (!timestamp || !serverRecord) {
      return Boolean(timestamp);
    }
    if (hasLostDocuments(record, serverRecord, field)) {
      return true;
    }
    const serverTimestamp = getFieldTimestamp(serverRecord, field);
    return timestamp === serverTimestamp
      ? !isDocumentField(field) &&
          !isEqualValue(record[field], serverRecord[field])
      : timestamp > serverTimestamp;
  };
  const fieldsByTimestamp = groupBy(
    getWritableFields(table).filter(isLost),
    field => getFieldTimestamp(record, field),
  );
  return [...fieldsByTimestamp].map(([timestamp, fields]) =>
    buildEntry(table, 'update', record, fields, timestamp),
  );
}

/**
 * Returns a delete for each of `serverRecords` whose deletion this device received, unless it was restored
 * or edited after that. A parent's delete covers its children.
 */
function buildDeletes(table, serverRecords, localBuckets) {
  const findDeletionTimeMs = id =>
    id && findBucketValue(localBuckets, 'tombstones', id);
  const parentField = TABLES[table].parent?.field;
  return serverRecords
    .filter(
      record =>
        findDeletionTimeMs(record.id) >= Date.parse(record.updated_at) &&
        !findDeletionTimeMs(record[parentField]),
    )
    .map(record =>
      buildEntry(
        table,
        'delete',
        record,
        [],
        new Date(findDeletionTimeMs(record.id)).toISOString(),
      ),
    );
}

/**
 * Returns the entries that restore `localBuckets` on the server, numbered to precede `outbox`.
 * @param {{buckets: object, deletedIds: Set<string>}} download Everything that the server has now.
 */
export function buildRecoveryEntries(localBuckets, outbox, download) {
  const inserts = [];
  const updates = [];
  const deletes = [];
  for (const table of TABLE_NAMES.filter(name => !TABLES[name].isPullOnly)) {
    const serverRecords = indexById(listTableRecords(download.buckets, table));
    // The server numbers orders as they arrive, so they are sent in their original order.
    const records = sortBy(
      listTableRecords(localBuckets, table),
      record => record.order_number ?? 0,
    );
    for (const record of records.filter(
      ({id}) => !download.deletedIds.has(id),
    )) {
      const serverRecord = serverRecords.get(record.id);
      if (!serverRecord) {
        inserts.push(
          buildEntry(
            table,
            'insert',
            record,
            getWritableFields(table),
            getFieldTimestamp(record, 'id'),
          ),
        );
      }
      updates.push(...buildUpdates(table, record, serverRecord));
    }
    deletes.push(
      buildDeletes(table, [...serverRecords.values()], localBuckets),
    );
  }
  const entries = [
    ...inserts,
    ...sortBy(updates, entry => entry.payload.updated_at),
    ...deletes.flat(),
  ];
  const firstSequence = (outbox[0]?.sequence ?? 0) - entries.length;
  return entries.map((entry, index) => ({
    ...entry,
    sequence: firstSequence + index,
  }));
}
