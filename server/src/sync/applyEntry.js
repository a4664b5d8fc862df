// Applies one validated entry to a Batch. An entry that throws changes no row.
import {randomUUID} from 'node:crypto';
import {mergeUpdate} from '@smetka/domain/documents/documentMerge';
import {MAX_ROWS_PER_ORDER} from '@smetka/domain/limits';
import {canArchiveClient} from '@smetka/domain/orderStatus';
import {assertPlanAllowsChange} from '@smetka/domain/plan';
import {assertRecordRules} from '@smetka/domain/recordRules';
import {TABLES, buildRecord} from '@smetka/domain/tables';
import {getTimestampFields} from '../database/records.js';
import {ApiError, createRecordNotFoundError} from '../http/errors.js';
import {assertNotPrunedReplay} from './history.js';
import {assertNoNewVariant} from './variantLimit.js';

function requireRow(batch, table, id) {
  const row = batch.findRow(table, id);
  if (!row) {
    throw createRecordNotFoundError(table, id);
  }
  return row;
}

/** Returns the parent that `next` is being attached to, or undefined when its parent does not change. */
function requireNewParent(batch, table, previous, next) {
  const {table: parentTable, field} = TABLES[table].parent ?? {};
  if (!field || next[field] === (previous?.[field] ?? null)) {
    return undefined;
  }
  if (previous && field === 'order_id') {
    throw new ApiError(
      400,
      'invalid_value',
      `${table}.order_id cannot change`,
      {field},
    );
  }
  const parent = batch.findParent(parentTable, next[field]);
  if (!parent) {
    throw new ApiError(
      404,
      'parent_not_found',
      `${parentTable} has no record with id ${next[field]}`,
      {field},
    );
  }
  return parent;
}

function saveRow(batch, table, previous, next) {
  const parent = requireNewParent(batch, table, previous, next);
  assertRecordRules(table, next);
  assertPlanAllowsChange({table, previous, next, parent}, batch.plan);
  assertNoNewVariant(batch, table, previous, next);
  batch.putRow(table, next);
}

function applyInsert(batch, table, {id, fields, timestamp}) {
  if (batch.rows[table].has(id) || batch.deletedIds[table].has(id)) {
    return;
  }
  if (batch.countOrderRows(table, fields.order_id) >= MAX_ROWS_PER_ORDER) {
    throw new ApiError(
      400,
      'row_limit_reached',
      `An order can have at most ${MAX_ROWS_PER_ORDER} ${table}`,
    );
  }
  const row = buildRecord(table, {
    id,
    updated_at: timestamp,
    field_timestamps: null,
    ...fields,
  });
  saveRow(batch, table, undefined, row);
  if (table === 'orders') {
    row.order_number = ++batch.lastOrderNumber;
  }
}

function applyUpdate(batch, table, {id, fields, timestamp}) {
  const previous = requireRow(batch, table, id);
  const next = mergeUpdate(previous, fields, timestamp);
  assertNotPrunedReplay(batch, previous, next, timestamp);
  if (next === previous) {
    return;
  }
  const isArchivingClient =
    table === 'clients' && next.archived && !previous.archived;
  if (
    isArchivingClient &&
    !canArchiveClient(batch.findChildren('orders', [previous]))
  ) {
    throw new ApiError(
      409,
      'client_has_active_orders',
      `Client ${id} has active orders`,
      {field: 'archived'},
    );
  }
  saveRow(batch, table, previous, next);
}

function applyDelete(batch, table, {id, timestamp}) {
  if (batch.deletedIds[table].has(id)) {
    return;
  }
  const target = batch.findRow(table, id);
  if (!target) {
    // A delayed request can still hold the record's insert, which must then change nothing.
    batch.deletedIds[table].add(id);
    batch.earlyTombstones.push({id, table_name: table});
    throw createRecordNotFoundError(table, id);
  }
  const subtree = batch.collectSubtrees(table, [target]);
  if (subtree.some(({row}) => row.updated_at > timestamp)) {
    throw new ApiError(
      409,
      'delete_conflict',
      `${table} record ${id} or a descendant changed after ${timestamp}`,
    );
  }
  const deletionId = randomUUID();
  batch.deletions.push({id: deletionId, table_name: table, record_id: id});
  for (const node of subtree) {
    batch.putRow(node.table, {...node.row, deletion_id: deletionId});
  }
}

const OPERATIONS = {
  insert: applyInsert,
  update: applyUpdate,
  delete: applyDelete,
};

/** @param {number} serverTimeMs A later `updated_at` is clamped to it, so a fast clock cannot block later edits. */
export function applyEntry(batch, {table, op, payload}, serverTimeMs) {
  const {id, updated_at: updatedAt, ...fields} = payload;
  const timestamp = new Date(
    Math.min(Date.parse(updatedAt), serverTimeMs),
  ).toISOString();
  // The response holds these values, so they take the form in which PostgreSQL returns them.
  for (const field of getTimestampFields(table)) {
    if (field in fields) {
      fields[field] = new Date(fields[field]).toISOString();
    }
  }
  OPERATIONS[op](batch, table, {id, fields, timestamp});
}
