// Loads everything that applying a list of entries needs, with one query per table.
import {groupBy} from '@smetka/domain/collections';
import {TABLES, TABLE_NAMES} from '@smetka/domain/tables';
import {hasProPlan} from '../accounts/accountService.js';
import {loadPlanUsage} from '../accounts/planUsage.js';
import {RECORD_TABLE_NAMES, queryLiveRows} from '../database/records.js';
import {Batch} from './Batch.js';

/** Returns a Map from each table to the ids that `entries` name in it, as a target or as a parent. */
function collectReferencedIds(entries) {
  const idsByTable = new Map(TABLE_NAMES.map(table => [table, new Set()]));
  for (const {table, payload} of entries) {
    const {parent} = TABLES[table];
    idsByTable.get(table).add(payload.id);
    if (parent && payload[parent.field]) {
      idsByTable.get(parent.table).add(payload[parent.field]);
    }
  }
  return idsByTable;
}

/** Returns the ids in `parentTable` whose children a delete or a client's archiving must see. */
function collectExpandedIds(parentTable, entries, batch) {
  const findIds = (table, isMatch) =>
    entries
      .filter(entry => entry.table === table && isMatch(entry))
      .map(entry => entry.payload.id);
  if (parentTable === 'clients') {
    return findIds(
      'clients',
      ({op, payload}) => op === 'delete' || payload.archived,
    );
  }
  const deletedClientIds = new Set(
    findIds('clients', ({op}) => op === 'delete'),
  );
  return [
    ...findIds(
      'orders',
      ({op, payload}) =>
        op === 'delete' || deletedClientIds.has(payload.client_id),
    ),
    ...[...batch.rows.orders.values()]
      .filter(order => deletedClientIds.has(order.client_id))
      .map(order => order.id),
  ];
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

async function loadRows({transaction, account}, entries, batch) {
  const referencedIds = collectReferencedIds(entries);
  for (const table of RECORD_TABLE_NAMES) {
    const {parent} = TABLES[table];
    const loadMatchingRows = async (column, values) => {
      if (values.length > 0) {
        const rows = await queryLiveRows(
          transaction,
          table,
          account.id,
        ).whereRaw('?? = ANY(?)', [column, values]);
        rows.forEach(row => batch.rows[table].set(row.id, row));
      }
    };
    await loadMatchingRows('id', [...referencedIds.get(table)]);
    if (parent) {
      await loadMatchingRows(
        parent.field,
        collectExpandedIds(parent.table, entries, batch),
      );
    }
  }
}

async function loadTombstones({transaction, account}, entries, batch) {
  const unknownIds = entries
    .filter(({table, payload}) => !batch.findRow(table, payload.id))
    .map(({payload}) => payload.id);
  if (unknownIds.length > 0) {
    const tombstones = await transaction('tombstones')
      .where({account_id: account.id})
      .whereRaw('id = ANY(?)', [unknownIds]);
    tombstones.forEach(({table_name: table, id}) =>
      batch.deletedIds[table].add(id),
    );
  }
}

async function loadRowCounts({transaction, account}, entries, batch) {
  const childInserts = entries.filter(
    ({op, payload}) =>
      op === 'insert' && batch.findRow('orders', payload.order_id),
  );
  for (const [table, inserts] of groupBy(childInserts, entry => entry.table)) {
    const counts = await queryLiveRows(transaction, table, account.id)
      .whereRaw('order_id = ANY(?)', [
        inserts.map(({payload}) => payload.order_id),
      ])
      .groupBy('order_id')
      .select('order_id')
      .count();
    counts.forEach(({order_id: orderId, count}) =>
      batch.rowCounts[table].set(orderId, count),
    );
  }
}

/** @param {object[]} entries Entries that passed validateEntry. */
export async function loadBatch(scope, entries) {
  const batch = new Batch(scope.account, await loadPlan(scope, entries));
  await loadRows(scope, entries, batch);
  await loadTombstones(scope, entries, batch);
  await loadRowCounts(scope, entries, batch);
  return batch;
}
