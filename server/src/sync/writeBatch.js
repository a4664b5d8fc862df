// Stores the changes of a Batch, with one statement per table.
import {getWritableFields} from '@smetka/domain/tables';
import {RECORD_TABLE_NAMES, getRecordFields} from '../database/records.js';

/** The rows travel as one JSON parameter, whatever their count. It has the name of `table`. */
const buildInsertSql = (table, columns, values = columns) =>
  `INSERT INTO ${table} (account_id, ${columns})
   SELECT :accountId, ${values} FROM json_populate_recordset(CAST(NULL AS ${table}), :${table}) WITH ORDINALITY`;

function buildUpsertSql(table) {
  const fields = [...getRecordFields(table), 'deletion_id'];
  const columns = [...fields, 'sync_version'];
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = EXCLUDED.${column}`);
  return `${buildInsertSql(table, columns, [...fields, ':previousVersion + ordinality'])}
    ON CONFLICT (account_id, id) DO UPDATE SET ${assignments}`;
}

const UPSERT_SQL_BY_TABLE = new Map(
  RECORD_TABLE_NAMES.map(table => [table, buildUpsertSql(table)]),
);

const INSERT_HISTORY_SQL = `
  WITH new_tombstones AS (${buildInsertSql('tombstones', ['id', 'table_name', 'sync_version'])}),
    new_deletions AS (${buildInsertSql('deletions', ['id', 'table_name', 'record_id'])})
  ${buildInsertSql('acknowledged_entries', ['id', 'prunable_since'])}`;

const ACCOUNT_COLUMNS = [
  ...getWritableFields('accounts'),
  'updated_at',
  'field_timestamps',
];

/** Returns the query that stores `rows` with the sync versions that follow `previousVersion`. */
function buildWriteQuery({transaction, account}, table, rows, previousVersion) {
  if (table === 'accounts') {
    return transaction('accounts')
      .where({id: account.id})
      .update({
        ...Object.fromEntries(
          ACCOUNT_COLUMNS.map(column => [column, rows[0][column]]),
        ),
        sync_version: previousVersion + 1,
      });
  }
  return transaction
    .raw(UPSERT_SQL_BY_TABLE.get(table), {
      accountId: account.id,
      previousVersion,
      [table]: JSON.stringify(rows),
    })
    .options({name: `upsert_${table}`});
}

function buildHistoryQuery(
  {transaction, account},
  {tombstones, deletions, acknowledgements},
) {
  return transaction
    .raw(INSERT_HISTORY_SQL, {
      accountId: account.id,
      tombstones: JSON.stringify(tombstones),
      deletions: JSON.stringify(deletions),
      acknowledged_entries: JSON.stringify(acknowledgements),
    })
    .options({name: 'insert_history'});
}

/**
 * @param {object[]} acknowledgements New rows of acknowledged_entries.
 * @returns {Promise<object>} The `records` by table and the `tombstones` that follow `previousVersion`.
 */
export async function writeBatch(scope, batch, acknowledgements) {
  const {last_sync_version: previousVersion} = scope.account;
  const records = {};
  const tombstones = batch.earlyTombstones.map(tombstone => ({
    ...tombstone,
    sync_version: scope.takeSyncVersion(),
  }));
  const queries = [];
  for (const [table, rows] of batch.listChangedRows()) {
    queries.push(
      buildWriteQuery(scope, table, rows, scope.account.last_sync_version),
    );
    for (const row of rows) {
      const version = scope.takeSyncVersion();
      if (row.deletion_id) {
        tombstones.push({id: row.id, table_name: table, sync_version: version});
      } else {
        (records[table] ??= []).push(row);
      }
    }
  }
  if (tombstones.length > 0 || acknowledgements.length > 0) {
    queries.push(
      buildHistoryQuery(scope, {
        tombstones,
        deletions: batch.deletions,
        acknowledgements,
      }),
    );
  }
  await Promise.all(queries);
  // Last, so that a refused statement leaves the account in memory as it is in the database.
  Object.assign(scope.account, records.accounts?.[0], {
    last_order_number: batch.lastOrderNumber,
  });
  return {records, tombstones, previousVersion};
}
