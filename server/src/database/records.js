// Reads synced records in the form that clients receive them.
import {GROUP_KEYS_BY_TABLE} from '@smetka/domain/orderGroup';
import {TABLE_NAMES} from '@smetka/domain/tables';
import {RECORD_SCHEMAS} from '../http/apiContract.js';

/** The synced tables that have an account_id column, parents first. */
export const RECORD_TABLE_NAMES = TABLE_NAMES.filter(
  table => table !== 'accounts',
);

export function getRecordFields(table) {
  return Object.keys(RECORD_SCHEMAS[table].properties);
}

const TIMESTAMP_FIELDS_BY_TABLE = new Map(
  TABLE_NAMES.map(table => [
    table,
    getRecordFields(table).filter(
      field => RECORD_SCHEMAS[table].properties[field].format === 'date-time',
    ),
  ]),
);

export function getTimestampFields(table) {
  return TIMESTAMP_FIELDS_BY_TABLE.get(table);
}

/** Returns `row` without the columns that only the server uses. */
export function pickRecordFields(table, row) {
  return Object.fromEntries(
    getRecordFields(table).map(field => [field, row[field]]),
  );
}

/** Returns a query of the account's rows in `table` that are not deleted. */
export function queryLiveRows(database, table, accountId) {
  return database(table).where({account_id: accountId, deletion_id: null});
}

/** Returns the select list whose JSON is a record of `table`. */
export function buildColumnList(table) {
  return getRecordFields(table).map(field =>
    getTimestampFields(table).includes(field)
      ? `format_timestamp(${field}) AS ${field}`
      : field,
  );
}

const buildOrderRecordsSql = (table, orderIdColumn) =>
  `(SELECT coalesce(json_agg(record ORDER BY id), '[]') FROM (
     SELECT ${buildColumnList(table)} FROM ${table}
     WHERE account_id = :accountId AND ${orderIdColumn} = :orderId AND deletion_id IS NULL
   ) AS record)`;

const SELECT_ORDER_GROUP_SQL = `
  SELECT ${buildOrderRecordsSql('orders', 'id')} -> 0 AS "order",
    ${Object.entries(GROUP_KEYS_BY_TABLE).map(([table, key]) => `${buildOrderRecordsSql(table, 'order_id')} AS "${key}"`)}`;

/** Returns the OrderGroup of `orderId`, or null when the account has no such order. */
export async function findOrderGroup(database, accountId, orderId) {
  const {
    rows: [group],
  } = await database
    .raw(SELECT_ORDER_GROUP_SQL, {accountId, orderId})
    .options({name: 'select_order_group'});
  return group.order ? group : null;
}
