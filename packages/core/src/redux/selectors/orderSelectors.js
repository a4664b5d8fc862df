// Orders as lists, searches and pickers show them.
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {sortBy} from '@smetka/domain/collections';
import {getOrderDebt} from '@smetka/domain/debts';
import {isActiveOrder} from '@smetka/domain/orderStatus';
import {
  buildSearchText,
  createSearchPredicate,
  normalizeText,
} from '@smetka/domain/text';
import {memoizeByObject} from '../../memoize.js';
import {getOrderTotals} from './orderTotals.js';
import {
  selectClientsById,
  selectListedOrderGroups,
  selectOrderGroup,
} from './recordSelectors.js';

/**
 * @typedef {object} OrderRow Keeps its identity until its group or client changes.
 * @property {string} id
 * @property {import('@smetka/domain/orderGroup').OrderGroup} group
 * @property {object} [client]
 */

const rowsByGroup = new WeakMap();

function getOrderRow(group, clientsById) {
  const client = clientsById.get(group.order.client_id);
  let row = rowsByGroup.get(group);
  if (!row || row.client !== client) {
    row = {id: group.order.id, group, client};
    rowsByGroup.set(group, row);
  }
  return row;
}

const hasSameItems = (left, right) =>
  left.length === right.length &&
  left.every((item, index) => item === right[index]);

// Keeps its identity through an edit, so the list is sorted only when an order is added or removed.
const selectCreationTimes = createSelector(
  [selectListedOrderGroups],
  groups => groups.map(group => group.order.created_at),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: hasSameItems}},
);

const selectSortedIndexes = createSelector(
  [selectCreationTimes],
  timestamps => {
    const timesMs = timestamps.map(Date.parse);
    return Array.from(timesMs.keys()).sort(
      (left, right) => timesMs[right] - timesMs[left],
    );
  },
);

/** Returns the OrderRow of every order, archived ones included, newest first. */
export const selectOrderRows = createSelector(
  [selectListedOrderGroups, selectSortedIndexes, selectClientsById],
  (groups, indexes, clientsById) =>
    indexes.map(index => getOrderRow(groups[index], clientsById)),
);

/** Returns the OrderRow of `orderId`, or null when the order does not exist. */
export function selectOrderRow(state, orderId) {
  const group = selectOrderGroup(state, orderId);
  return group && getOrderRow(group, selectClientsById(state));
}

/** Returns the tags of all orders in alphabetical order. */
export const selectOrderTags = createSelector(
  [selectListedOrderGroups],
  groups =>
    sortBy(
      Array.from(new Set(groups.flatMap(group => group.order.tags))),
      normalizeText,
    ),
);

export const getOrderSearchText = memoizeByObject(({group: {order}, client}) =>
  buildSearchText([
    order.title,
    order.order_number && `№${order.order_number}`,
    client?.name,
    client?.phone,
    order.address,
    ...order.tags,
  ]),
);

export function searchOrderRows(rows, query) {
  if (query.trim() === '') {
    return rows;
  }
  const isMatch = createSearchPredicate(query);
  return rows.filter(row => isMatch(getOrderSearchText(row)));
}

/**
 * Returns the rows that pass every given filter.
 * @param {{query: string, status?: string, tag?: string, filter?: 'unpaid' | 'active'}} filters
 *   `unpaid` keeps the orders that Debtors counts, and `active` those that take a free-plan slot.
 */
export function filterOrderRows(rows, {query, status, tag, filter}, today) {
  const isMatch = ({group, group: {order}}) =>
    (!status || order.status === status) &&
    (!tag || order.tags.includes(tag)) &&
    (filter !== 'active' || isActiveOrder(order)) &&
    (filter !== 'unpaid' ||
      getOrderDebt(order, getOrderTotals(group).owedKopecks, today) !== null);
  return searchOrderRows(
    status || tag || filter ? rows.filter(isMatch) : rows,
    query,
  );
}
