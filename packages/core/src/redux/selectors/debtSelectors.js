// Unpaid balances, per order and per client.
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {groupBy} from '@smetka/domain/collections';
import {compareDebts, getOrderDebt, summarizeDebts} from '@smetka/domain/debts';
import {shallowEqual} from 'react-redux';
import {selectToday} from '../reducers/todaySlice.js';
import {getOrderTotals} from './orderTotals.js';
import {selectClientsById, selectOrderGroups} from './recordSelectors.js';

/**
 * An OrderRow with the result of getOrderDebt. It keeps its identity until its group, its client or the date changes.
 * @typedef {import('./orderSelectors.js').OrderRow & {debt: object}} DebtRow
 */

const cachedRowsByGroup = new WeakMap();

function getDebtRow(group, client, today) {
  let cached = cachedRowsByGroup.get(group);
  if (cached?.today !== today || cached.row.client !== client) {
    const debt = getOrderDebt(
      group.order,
      getOrderTotals(group).owedKopecks,
      today,
    );
    cached = {today, row: {id: group.order.id, group, client, debt}};
    cachedRowsByGroup.set(group, cached);
  }
  return cached.row;
}

// Keeps its identity while only paid orders change.
const selectUnsortedDebtRows = createSelector(
  [selectOrderGroups, selectClientsById, selectToday],
  (groups, clientsById, today) =>
    groups
      .filter(group => getOrderTotals(group).owedKopecks > 0)
      .map(group =>
        getDebtRow(group, clientsById.get(group.order.client_id), today),
      )
      .filter(row => row.debt),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** Returns the DebtRow of every order with a debt, most overdue first. */
export const selectDebtRows = createSelector([selectUnsortedDebtRows], rows =>
  [...rows].sort((left, right) => compareDebts(left.debt, right.debt)),
);

const getClientId = row => row.group.order.client_id;
const countClients = rows => new Set(rows.map(getClientId)).size;
const summarizeRows = rows => summarizeDebts(rows.map(row => row.debt));

/** Returns the sums of summarizeDebts over all orders, with the counts of orders and clients behind them. */
export const selectDebtSummary = createSelector(
  [selectUnsortedDebtRows],
  rows => {
    const dueRows = rows.filter(row => row.debt.isDue);
    return {
      ...summarizeRows(rows),
      dueOrderCount: dueRows.length,
      expectedOrderCount: rows.length - dueRows.length,
      dueClientCount: countClients(dueRows),
      overdueClientCount: countClients(
        dueRows.filter(row => row.debt.overdueDayCount > 0),
      ),
    };
  },
);

/** Returns a Map from the id of each client with a debt to the sums of summarizeDebts. */
export const selectDebtSummariesByClientId = createSelector(
  [selectUnsortedDebtRows],
  rows =>
    new Map(
      Array.from(groupBy(rows, getClientId), ([clientId, clientRows]) => [
        clientId,
        summarizeRows(clientRows),
      ]),
    ),
);
