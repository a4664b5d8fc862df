// Stores the changes of a Batch, with one statement per table.
import {TABLE_NAMES, getWritableFields} from '@smetka/domain/tables';
import {getRecordFields} from '../database/records.js';

/** Inserts `rows` for the account. They travel as one JSON parameter, whatever their count. */
async function insertRows(
  {transaction, account},
  table,
  columns,
  rows,
  conflictClause = '',
) {
  if (rows.length > 0) {
    await transaction.raw(
      `INSERT INTO ${table} (account_id, ${columns})
       SELECT ?, ${columns} FROM jsonb_populate_recordset(NULL::${table}, ?) ${conflictClause}`,
      [account.id, JSON.stringify(rows)],
    );
  }
}

function upsertRecords(scope, table, rows) {
  const columns = [...getRecordFields(table), 'sync_version', 'deletion_id'];
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = EXCLUDED.${column}`);
  return insertRows(
    scope,
    table,
    columns,
    rows,
    `ON CONFLICT (account_id, id) DO UPDATE SET ${assignments}`,
  );
}

function updateAccount({transaction}, row) {
  const columns = [
    ...getWritableFields('accounts'),
    'updated_at',
    'field_timestamps',
    'sync_version',
  ];
  return transaction('accounts')
    .where({id: row.id})
    .update(Object.fromEntries(columns.map(column => [column, row[column]])))
    .returning(columns);
}

export async function writeBatch(scope, batch, appliedEntryIds) {
  const tombstones = batch.earlyTombstones.map(tombstone => ({
    ...tombstone,
    sync_version: scope.takeSyncVersion(),
  }));
  let accountChanges = {};
  for (const table of TABLE_NAMES.filter(
    name => batch.changedIds[name].size > 0,
  )) {
    const rows = [...batch.changedIds[table]].map(id => ({
      ...batch.rows[table].get(id),
      sync_version: scope.takeSyncVersion(),
    }));
    if (table === 'accounts') {
      [accountChanges] = await updateAccount(scope, rows[0]);
    } else {
      await upsertRecords(scope, table, rows);
    }
    for (const row of rows.filter(({deletion_id: deletionId}) => deletionId)) {
      tombstones.push({
        id: row.id,
        table_name: table,
        sync_version: row.sync_version,
      });
    }
  }
  await insertRows(
    scope,
    'tombstones',
    ['id', 'table_name', 'sync_version'],
    tombstones,
  );
  await insertRows(
    scope,
    'deletions',
    ['id', 'table_name', 'record_id'],
    batch.deletions,
  );
  await insertRows(
    scope,
    'acknowledged_entries',
    ['id'],
    appliedEntryIds.map(id => ({id})),
  );
  // Last, so that a refused statement leaves the account in memory as it is in the database.
  Object.assign(scope.account, accountChanges, {
    last_order_number: batch.lastOrderNumber,
  });
}
