// Orders as lists, searches and pickers show them.
import {createSelector} from '@reduxjs/toolkit';
import {
  compareValues,
  diffArrays,
  findSortedIndex,
  sortBy,
} from '@smetka/domain/collections';
import {canHaveDebt} from '@smetka/domain/debts';
import {isActiveOrder} from '@smetka/domain/orderStatus';
import {
  buildSearchText,
  createSearchPredicate,
  normalizeText,
} from '@smetka/domain/text';
import {memoizeByObject} from '../../memoize.js';
import {getOwedKopecks} from './orderTotals.js';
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
 * @property {number} createdAtMs
 * @property {boolean} isArchived Copied from the order, because a list reads it from every row after each edit.
 */

const MAX_PATCHED_ROW_COUNT = 100;

const rowsByGroup = new WeakMap();

function getOrderRow(group, clientsById) {
  const client = clientsById.get(group.order.client_id);
  let row = rowsByGroup.get(group);
  if (!row || row.client !== client) {
    row = {
      id: group.order.id,
      group,
      client,
      createdAtMs: Date.parse(group.order.created_at),
      isArchived: group.order.archived,
    };
    rowsByGroup.set(group, row);
  }
  return row;
}

const compareRows = (left, right) =>
  right.createdAtMs - left.createdAtMs || compareValues(right.id, left.id);

/** Returns the OrderRows of `groups`, newest first. */
export const listOrderRows = (groups, clientsById) =>
  groups.map(group => getOrderRow(group, clientsById)).sort(compareRows);

/** Returns `previous.rows` with the changed groups and clients replaced, or null when sorting again is cheaper. */
function patchRows(previous, groups, clientsById) {
  const {removedItems, addedItems} = diffArrays(previous.groups, groups);
  if (removedItems.length + addedItems.length > MAX_PATCHED_ROW_COUNT) {
    return null;
  }
  const rows = [...previous.rows];
  const findIndexAfter = row => findSortedIndex(rows, row, compareRows);
  for (const row of listOrderRows(removedItems, previous.clientsById)) {
    rows.splice(findIndexAfter(row) - 1, 1);
  }
  for (const row of listOrderRows(addedItems, clientsById)) {
    rows.splice(findIndexAfter(row), 0, row);
  }
  if (clientsById === previous.clientsById) {
    return rows;
  }
  const clients = new Set(clientsById.values());
  return rows.map(row =>
    clients.has(row.client) ? row : getOrderRow(row.group, clientsById),
  );
}

let latestList = null;

/** Returns the OrderRow of every order, archived ones included, newest first. */
export const selectOrderRows = createSelector(
  [selectListedOrderGroups, selectClientsById],
  (groups, clientsById) => {
    // Sorting thousands of rows after each edit would take longer than a frame.
    const patchedRows =
      latestList && patchRows(latestList, groups, clientsById);
    const rows = patchedRows ?? listOrderRows(groups, clientsById);
    latestList = {groups, clientsById, rows};
    return rows;
  },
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
 * @param {{status?: string, tag?: string, filter?: 'unpaid' | 'active'}} filters
 *   `unpaid` keeps the orders that Debtors counts, and `active` those that take a free-plan slot.
 */
export function filterOrderRows(rows, {status, tag, filter}) {
  const isMatch = ({group, group: {order}}) =>
    (!status || order.status === status) &&
    (!tag || order.tags.includes(tag)) &&
    (filter !== 'active' || isActiveOrder(order)) &&
    (filter !== 'unpaid' || (canHaveDebt(order) && getOwedKopecks(group) > 0));
  return status || tag || filter ? rows.filter(isMatch) : rows;
}
