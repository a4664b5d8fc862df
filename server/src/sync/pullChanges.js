// Reads one page of changes. Each changed row has its own version, so a page is a range of versions.
import {TABLE_NAMES} from '@smetka/domain/tables';
import {buildColumnList} from '../database/records.js';
import {INITIAL_VERSION} from './cursor.js';
import {isRecordId} from './validateEntry.js';

const PAGE_VERSION_COUNT = 10_000;
const PAGE_LARGE_ROW_BYTES = 4 * 1024 * 1024;
// A page of this many versions is never split, which saves a query on the usual short pull.
const UNSPLIT_VERSION_COUNT = 4;

/** Tables in which one row can hold many kilobytes. */
const LARGE_ROW_TABLES = ['clients', 'orders', 'share_links', 'task_templates'];

const IN_PAGE =
  'sync_version > :sinceVersion AND sync_version <= :untilVersion';
// Only rows outside the page, so that no row is returned twice.
const IS_TOUCHED = `id = ANY(:touchedIds) AND NOT (${IN_PAGE})`;

const PAGE_END_SQL = `
  SELECT min(sync_version) AS version FROM (
    SELECT sync_version, sum(byte_count) OVER (ORDER BY sync_version) AS total_byte_count
    FROM (${LARGE_ROW_TABLES.map(
      table =>
        `SELECT sync_version, octet_length(CAST(${table} AS text)) AS byte_count FROM ${table}
         WHERE account_id = :accountId AND deletion_id IS NULL AND ${IN_PAGE}`,
    ).join(' UNION ALL ')}) AS sizes
  ) AS totals WHERE total_byte_count > ${PAGE_LARGE_ROW_BYTES}`;

/** Returns a statement with one JSON array column per table, and one for tombstones. */
function buildSelectSql(condition) {
  const buildColumn = (table, columns, ownerCondition) =>
    `(SELECT json_agg(record) FROM (
       SELECT ${columns} FROM ${table} WHERE ${ownerCondition} AND ${condition}
     ) AS record) AS ${table}`;
  const recordColumns = TABLE_NAMES.map(table =>
    buildColumn(
      table,
      buildColumnList(table),
      table === 'accounts'
        ? 'id = :accountId'
        : 'account_id = :accountId AND deletion_id IS NULL',
    ),
  );
  return `SELECT ${recordColumns}, ${buildColumn('tombstones', 'table_name, id', 'account_id = :accountId')}`;
}

const SELECT_PAGE_SQL = buildSelectSql(IN_PAGE);
const SELECT_TOUCHED_SQL = buildSelectSql(IS_TOUCHED);

async function findPageEnd({transaction, account}, sinceVersion) {
  const untilVersion = Math.min(
    sinceVersion + PAGE_VERSION_COUNT,
    account.last_sync_version,
  );
  if (untilVersion - sinceVersion <= UNSPLIT_VERSION_COUNT) {
    return untilVersion;
  }
  const {rows} = await transaction.raw(PAGE_END_SQL, {
    accountId: account.id,
    sinceVersion,
    untilVersion,
  });
  return rows[0].version ?? untilVersion;
}

function addRows(page, {tombstones, ...recordsByTable}) {
  for (const [table, records] of Object.entries(recordsByTable)) {
    if (records) {
      page.records[table] = records.concat(page.records[table] ?? []);
    }
  }
  for (const {table_name: table, id} of tombstones ?? []) {
    (page.deletedIds[table] ??= []).push(id);
  }
}

/** Returns the ids among `targets` (`{table, id}`) that `page` does not hold yet. */
function findMissingIds(page, targets) {
  const idsByTable = new Map();
  const getPageIds = table => {
    if (!idsByTable.has(table)) {
      const recordIds = (page.records[table] ?? []).map(record => record.id);
      idsByTable.set(
        table,
        new Set([...recordIds, ...(page.deletedIds[table] ?? [])]),
      );
    }
    return idsByTable.get(table);
  };
  return targets
    .filter(
      ({table, id}) =>
        TABLE_NAMES.includes(table) &&
        isRecordId(id) &&
        !getPageIds(table).has(id),
    )
    .map(({id}) => id);
}

/**
 * Returns the records and deletions after `sinceVersion`, up to the returned `untilVersion`.
 * It adds the current state of each record that `entries` name, and the account to a first page.
 */
export async function pullChanges(scope, sinceVersion, entries) {
  const {transaction, account} = scope;
  const untilVersion = await findPageEnd(scope, sinceVersion);
  const bindings = {accountId: account.id, sinceVersion, untilVersion};
  const page = {records: {}, deletedIds: {}, untilVersion};
  if (untilVersion > sinceVersion) {
    // A named statement is planned once per connection.
    const {rows} = await transaction
      .raw(SELECT_PAGE_SQL, bindings)
      .options({name: 'select_page'});
    addRows(page, rows[0]);
  }

  const targets = entries.map(({table, payload}) => ({table, id: payload.id}));
  if (sinceVersion === INITIAL_VERSION) {
    targets.push({table: 'accounts', id: account.id});
  }
  const touchedIds = findMissingIds(page, targets);
  if (touchedIds.length > 0) {
    const {rows} = await transaction.raw(SELECT_TOUCHED_SQL, {
      ...bindings,
      touchedIds,
    });
    addRows(page, rows[0]);
  }
  return page;
}
