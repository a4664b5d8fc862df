import {getSlotDelta} from '@smetka/domain/plan';
import {TABLES, TABLE_NAMES, getChildTables} from '@smetka/domain/tables';
import {pickRecordFields} from '../database/records.js';

const createByTable = createValue =>
  Object.fromEntries(TABLE_NAMES.map(table => [table, createValue()]));

/** The rows that one request touches. Entries change them in memory, and writeBatch stores the result. */
export class Batch {
  /** Rows by table and id, as clients receive them. One that this batch deletes also has a `deletion_id`. */
  rows = createByTable(() => new Map());
  /** Stored parents by table and id, with only the fields that their children's rules read. */
  parents = createByTable(() => new Map());
  /** Ids of the rows that this batch inserts, updates or deletes. */
  changedIds = createByTable(() => new Set());
  /** Ids that are deleted, by this batch or before it. */
  deletedIds = createByTable(() => new Set());
  /** Counts of live rows by table and order id. */
  rowCounts = createByTable(() => new Map());
  /** Ids of the entries that an earlier request has acknowledged. */
  replayedEntryIds = new Set();
  deletions = [];
  /** `{id, table_name}` of each record that this batch deletes before it was inserted. */
  earlyTombstones = [];

  /** @param {{isPro: boolean, usage: {clients: number, orders: number}}} plan */
  constructor(account, plan) {
    this.lastOrderNumber = account.last_order_number;
    this.prunedUntil = account.pruned_until;
    this.plan = plan;
    this.rows.accounts.set(account.id, pickRecordFields('accounts', account));
  }

  findRow(table, id) {
    return this.deletedIds[table].has(id)
      ? undefined
      : this.rows[table].get(id);
  }

  findParent(table, id) {
    return this.deletedIds[table].has(id)
      ? undefined
      : (this.rows[table].get(id) ?? this.parents[table].get(id));
  }

  findChildren(table, parents) {
    const {field} = TABLES[table].parent;
    const parentIds = new Set(parents.map(parent => parent.id));
    return [...this.rows[table].values()].filter(
      row => !row.deletion_id && parentIds.has(row[field]),
    );
  }

  /** Returns `{table, row}` for each of `rows` and all of their live descendants. */
  collectSubtrees(table, rows) {
    const descendants = getChildTables(table).flatMap(childTable =>
      this.collectSubtrees(childTable, this.findChildren(childTable, rows)),
    );
    return [...rows.map(row => ({table, row})), ...descendants];
  }

  /** Returns `[table, rows]` for each table that has changed rows, parents first. */
  listChangedRows() {
    return TABLE_NAMES.filter(table => this.changedIds[table].size > 0).map(
      table => [
        table,
        [...this.changedIds[table]].map(id => this.rows[table].get(id)),
      ],
    );
  }

  countOrderRows(table, orderId) {
    return this.rowCounts[table].get(orderId) ?? 0;
  }

  /** Stores a new, updated or deleted `row`, and keeps the plan usage and the row counts current. */
  putRow(table, row) {
    const previous = this.findRow(table, row.id);
    const next = row.deletion_id ? undefined : row;
    if (table in this.plan.usage) {
      this.plan.usage[table] += getSlotDelta(table, previous, next);
    }
    if (row.order_id) {
      const countDelta = Number(Boolean(next)) - Number(Boolean(previous));
      this.rowCounts[table].set(
        row.order_id,
        this.countOrderRows(table, row.order_id) + countDelta,
      );
    }
    if (!next) {
      this.deletedIds[table].add(row.id);
    }
    this.rows[table].set(row.id, row);
    this.changedIds[table].add(row.id);
  }
}
