// Reads one page of changes. Each changed row has its own version, so a page is a range of versions.
import {TABLE_NAMES} from '@smetka/domain/tables';
import {buildColumnList} from '../database/records.js';
import {INITIAL_VERSION} from './cursor.js';
import {Page} from './Page.js';
import {isRecordId} from './validateEntry.js';

const PAGE_VERSION_COUNT = 10_000;
const PAGE_LARGE_ROW_BYTES = 4 * 1024 * 1024;
// A page of this many versions is never split, which saves a query on the usual short pull.
const UNSPLIT_VERSION_COUNT = 4;

/** Tables in which one row can hold many kilobytes. */
const LARGE_ROW_TABLES = ['clients', 'orders', 'share_links', 'task_templates'];

// As subqueries, the bounds are unknown to the planner, which then plans a named statement only once.
const IN_PAGE = `sync_version > (SELECT CAST(:sinceVersion AS bigint))
  AND sync_version <= (SELECT CAST(:untilVersion AS bigint))`;
// Only rows that are neither in the page nor written by this request, so that no row is returned twice.
const IS_TOUCHED = `id = ANY(:touchedIds) AND NOT (${IN_PAGE}) AND sync_version <= :previousVersion`;

const PAGE_END_SQL = `
  SELECT min(sync_version) AS version FROM (
    SELECT sync_version, sum(byte_count) OVER (ORDER BY sync_version) AS total_byte_count
    FROM (${LARGE_ROW_TABLES.map(
      table =>
        `SELECT sync_version, octet_length(CAST(${table} AS text)) AS byte_count FROM ${table}
         WHERE account_id = :accountId AND deletion_id IS NULL AND ${IN_PAGE}`,
    ).join(' UNION ALL ')}) AS sizes
  ) AS totals WHERE total_byte_count > ${PAGE_LARGE_ROW_BYTES}`;

/** Returns a statement with one JSON array per table, as text, and one for tombstones. */
function buildSelectSql(condition) {
  const buildArraySql = (table, columns, ownerCondition) =>
    `(SELECT json_agg(record) FROM (
       SELECT ${columns} FROM ${table} WHERE ${ownerCondition} AND ${condition}
     ) AS record)`;
  const recordColumns = TABLE_NAMES.map(table => {
    const ownerCondition =
      table === 'accounts'
        ? 'id = :accountId'
        : 'account_id = :accountId AND deletion_id IS NULL';
    return `CAST(${buildArraySql(table, buildColumnList(table), ownerCondition)} AS text) AS ${table}`;
  });
  return `SELECT ${recordColumns}, ${buildArraySql('tombstones', 'table_name, id', 'account_id = :accountId')} AS tombstones`;
}

const SELECT_PAGE_SQL = buildSelectSql(IN_PAGE);
const SELECT_TOUCHED_SQL = buildSelectSql(IS_TOUCHED);

async function findPageEnd({transaction, account}, sinceVersion, lastVersion) {
  const untilVersion = Math.min(sinceVersion + PAGE_VERSION_COUNT, lastVersion);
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

async function addQueryResult(page, query) {
  const {
    rows: [{tombstones, ...jsonByTable}],
  } = await query;
  for (const [table, json] of Object.entries(jsonByTable)) {
    if (json) {
      page.addRecords(table, json);
    }
  }
  page.addTombstones(tombstones ?? []);
}

/**
 * Returns the records and deletions after `sinceVersion` as a `page`, up to the returned `untilVersion`.
 * It adds the current state of each record that `entries` name, and the account to a first page.
 * @param {object} [changes] The result of writeBatch for `entries`. Those rows are not read again.
 */
export async function pullChanges(scope, sinceVersion, entries, changes = {}) {
  const {transaction, account} = scope;
  const {
    records = {},
    tombstones = [],
    previousVersion = account.last_sync_version,
  } = changes;
  const page = new Page();
  const untilVersion = await findPageEnd(scope, sinceVersion, previousVersion);
  const bindings = {
    accountId: account.id,
    sinceVersion,
    untilVersion,
    previousVersion,
  };
  if (untilVersion > sinceVersion) {
    await addQueryResult(
      page,
      transaction.raw(SELECT_PAGE_SQL, bindings).options({name: 'select_page'}),
    );
  }

  const touchedIds = new Set(entries.map(({payload}) => payload.id));
  if (sinceVersion === INITIAL_VERSION && untilVersion < account.sync_version) {
    touchedIds.add(account.id);
  }
  for (const [table, tableRecords] of Object.entries(records)) {
    page.addRecords(table, JSON.stringify(tableRecords));
    tableRecords.forEach(({id}) => touchedIds.delete(id));
  }
  page.addTombstones(tombstones);
  tombstones.forEach(({id}) => touchedIds.delete(id));
  if (touchedIds.size > 0) {
    await addQueryResult(
      page,
      transaction.raw(SELECT_TOUCHED_SQL, {
        ...bindings,
        touchedIds: [...touchedIds].filter(id => isRecordId(id)),
      }),
    );
  }
  return {
    page,
    untilVersion:
      untilVersion < previousVersion ? untilVersion : account.last_sync_version,
  };
}
