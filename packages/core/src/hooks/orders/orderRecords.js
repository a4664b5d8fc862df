// The Receipts and Materials sections of an order.
import {sortBy} from '@smetka/domain/collections';
import {memoizeByObject} from '../../memoize.js';
import {getOrderTotals} from '../../redux/selectors/orderTotals.js';
import {getListedRecords} from '../../redux/selectors/recordSelectors.js';

const sortNewestFirst = memoizeByObject(records =>
  sortBy(records, record => record.date + record.id).reverse(),
);

/** Returns the group's receipts or materials, newest first. */
export function listDatedRecords(group, table) {
  return sortNewestFirst(getListedRecords(group, table));
}

export const canRefundOrder = group =>
  getOrderTotals(group).receivedKopecks > 0;
