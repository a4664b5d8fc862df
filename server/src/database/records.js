// Reads synced records in the form that clients receive them.
import {
  EMPTY_ORDER_GROUP,
  GROUP_KEYS_BY_TABLE,
} from '@smetka/domain/orderGroup';
import {TABLE_NAMES} from '@smetka/domain/tables';
import {RECORD_SCHEMAS} from '../http/apiContract.js';

/** The synced tables that have an account_id column, parents first. */
export const RECORD_TABLE_NAMES = TABLE_NAMES.filter(
  table => table !== 'accounts',
);

export function getRecordFields(table) {
  return Object.keys(RECORD_SCHEMAS[table].properties);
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

/** Returns the OrderGroup of `orderId`, or null when the account has no such order. */
export async function findOrderGroup(database, accountId, orderId) {
  const queryRecords = table =>
    queryLiveRows(database, table, accountId).select(getRecordFields(table));
  const order = await queryRecords('orders').where({id: orderId}).first();
  if (!order) {
    return null;
  }
  const group = {...EMPTY_ORDER_GROUP, order};
  for (const [table, key] of Object.entries(GROUP_KEYS_BY_TABLE)) {
    group[key] = await queryRecords(table)
      .where({order_id: orderId})
      .orderBy('id');
  }
  return group;
}
