// Loads everything that applying a list of entries needs, with one statement per table.
import {groupBy} from '@smetka/domain/collections';
import {TABLES, getChildTables} from '@smetka/domain/tables';
import {hasProPlan} from '../accounts/accountService.js';
import {loadPlanUsage} from '../accounts/planUsage.js';
import {
  RECORD_TABLE_NAMES,
  buildColumnList,
  getRecordFields,
  queryLiveRows,
} from '../database/records.js';
import {Batch} from './Batch.js';
import {needsReplayCheck} from './history.js';
import {listVariantOrderIds} from './variantLimit.js';

// One primary key lookup per id. For `id = ANY(...)` with many ids, the planner scans the whole account.
const buildLiveRowsSql = (table, columns, idsBinding) =>
  `(SELECT json_agg(record) FROM (
     SELECT ${columns} FROM json_array_elements_text(${idsBinding}) AS record_id, LATERAL (
       SELECT * FROM ${table} WHERE account_id = :accountId AND id = CAST(record_id AS uuid) LIMIT 1
     ) AS ${table} WHERE deletion_id IS NULL
   ) AS record)`;

/** Returns what the rules need to know of a parent of `table`. A whole order can hold many kilobytes. */
function buildParentColumns(table) {
  return TABLES[table].parent.table === 'orders'
    ? `id, selected_variant,
       (SELECT count(*) FILTER (WHERE deletion_id IS NULL) FROM ${table}
        WHERE account_id = :accountId AND order_id = orders.id) AS row_count`
    : 'id';
}

function buildLoadSql(table) {
  const {parent} = TABLES[table];
  return `SELECT ${buildLiveRowsSql(table, buildColumnList(table), ':ids')} AS records,
    ${parent ? buildLiveRowsSql(parent.table, buildParentColumns(table), ':parentIds') : 'NULL'} AS parents`;
}

const LOAD_SQL_BY_TABLE = new Map(
  RECORD_TABLE_NAMES.map(table => [table, buildLoadSql(table)]),
);

/** Loads the records that `entries` of `table` name, as a target or as a parent. */
async function loadTargets({transaction, account}, table, entries, batch) {
  const {table: parentTable, field} = TABLES[table].parent ?? {};
  const serializeIds = idField =>
    JSON.stringify([...new Set(entries.map(({payload}) => payload[idField]))]);
  const {
    rows: [{records, parents}],
  } = await transaction
    .raw(LOAD_SQL_BY_TABLE.get(table), {
      accountId: account.id,
      ids: serializeIds('id'),
      parentIds: serializeIds(field),
    })
    .options({name: `load_${table}`});
  records?.forEach(record => batch.rows[table].set(record.id, record));
  parents?.forEach(parent => {
    batch.parents[parentTable].set(parent.id, parent);
    batch.rowCounts[table].set(parent.id, parent.row_count);
  });
}

/** Loads the live rows of `table` whose `column` holds one of `ids`. */
async function loadRows({transaction, account}, batch, {table, column, ids}) {
  if (ids.length > 0) {
    const rows = await queryLiveRows(transaction, table, account.id)
      .select(getRecordFields(table))
      .whereRaw('?? = ANY(?)', [column, ids]);
    rows.forEach(row => batch.rows[table].set(row.id, row));
  }
}

async function loadVariants(scope, entries, batch) {
  const ids = listVariantOrderIds(batch, entries);
  await Promise.all([
    loadRows(scope, batch, {table: 'orders', column: 'id', ids}),
    loadRows(scope, batch, {table: 'work_lines', column: 'order_id', ids}),
  ]);
}

/** Loads the children that a delete or a client's archiving must see. */
async function loadDescendants(scope, entries, batch) {
  const findIds = (table, isMatch) =>
    entries
      .filter(entry => entry.table === table && isMatch(entry))
      .map(entry => entry.payload.id);
  const loadChildren = (parentTable, ids) =>
    Promise.all(
      getChildTables(parentTable).map(table =>
        loadRows(scope, batch, {
          table,
          column: TABLES[table].parent.field,
          ids,
        }),
      ),
    );

  await loadChildren(
    'clients',
    findIds('clients', ({op, payload}) => op === 'delete' || payload.archived),
  );
  const deletedClientIds = new Set(
    findIds('clients', ({op}) => op === 'delete'),
  );
  await loadChildren('orders', [
    ...findIds(
      'orders',
      ({op, payload}) =>
        op === 'delete' || deletedClientIds.has(payload.client_id),
    ),
    ...[...batch.rows.orders.values()]
      .filter(order => deletedClientIds.has(order.client_id))
      .map(order => order.id),
  ]);
}

// A validated UUID needs no quoting, which pg would do for each element.
const formatIdArray = ids => `{${ids}}`;

async function loadHistory({transaction, account}, entries, batch) {
  const {
    rows: [{tombstones, entry_ids: entryIds}],
  } = await transaction.raw(
    `SELECT
       (SELECT json_agg(tombstones) FROM tombstones
        WHERE account_id = :accountId AND id = ANY(:recordIds)) AS tombstones,
       (SELECT json_agg(id) FROM acknowledged_entries
        WHERE account_id = :accountId AND id = ANY(:entryIds)) AS entry_ids`,
    {
      accountId: account.id,
      recordIds: formatIdArray(
        entries
          .filter(({op}) => op !== 'update')
          .map(({payload}) => payload.id),
      ),
      entryIds: formatIdArray(
        entries.filter(needsReplayCheck).map(entry => entry.id),
      ),
    },
  );
  tombstones?.forEach(({table_name: table, id}) =>
    batch.deletedIds[table].add(id),
  );
  batch.replayedEntryIds = new Set(entryIds);
}

async function loadPlan(scope, entries) {
  const plan = {
    isPro: hasProPlan(scope.account),
    usage: {clients: 0, orders: 0},
  };
  if (!plan.isPro && entries.some(({table}) => table in plan.usage)) {
    plan.usage = await loadPlanUsage(scope);
  }
  return plan;
}

/** @param {object[]} entries Entries that passed validateEntry. */
export async function loadBatch(scope, entries) {
  const batch = new Batch(scope.account, await loadPlan(scope, entries));
  const entriesByTable = groupBy(entries, entry => entry.table);
  entriesByTable.delete('accounts');
  await Promise.all([
    ...[...entriesByTable].map(([table, tableEntries]) =>
      loadTargets(scope, table, tableEntries, batch),
    ),
    loadHistory(scope, entries, batch),
  ]);
  await loadDescendants(scope, entries, batch);
  await loadVariants(scope, entries, batch);
  return batch;
}
