// Unpaid balances, per order and in total.
import {createSelector} from '@reduxjs/toolkit';
import {
  canHaveDebt,
  compareDebts,
  getOrderDebt,
  summarizeDebts,
} from '@smetka/domain/debts';
import {selectToday} from '../reducers/todaySlice.js';
import {createChunkedSelector} from './chunkedSelector.js';
import {getOwedKopecks} from './orderTotals.js';
import {selectClientsById, selectGroupChunks} from './recordSelectors.js';

/**
 * An OrderRow with the result of getOrderDebt. It keeps its identity until its group, its client or the date changes.
 * @typedef {import('./orderSelectors.js').OrderRow & {debt: object}} DebtRow
 */

/** Returns `{group, debt}` for every order with a debt, unsorted. */
const selectOrderDebts = createChunkedSelector(
  [selectGroupChunks, selectToday],
  (groups, today) =>
    groups
      .filter(({order}) => canHaveDebt(order))
      .map(group => ({
        group,
        debt: getOrderDebt(group.order, getOwedKopecks(group), today),
      }))
      .filter(({debt}) => debt),
);

const cachedRowsByGroup = new WeakMap();

function getDebtRow({group, debt}, clientsById, today) {
  const client = clientsById.get(group.order.client_id);
  let cached = cachedRowsByGroup.get(group);
  if (cached?.today !== today || cached.row.client !== client) {
    cached = {today, row: {id: group.order.id, group, client, debt}};
    cachedRowsByGroup.set(group, cached);
  }
  return cached.row;
}

/** Returns the DebtRow of every order with a debt, most overdue first. */
export const selectDebtRows = createSelector(
  [selectOrderDebts, selectClientsById, selectToday],
  (orderDebts, clientsById, today) =>
    orderDebts
      .map(orderDebt => getDebtRow(orderDebt, clientsById, today))
      .sort((left, right) => compareDebts(left.debt, right.debt)),
);

const getClientId = row => row.group.order.client_id;
const countClients = rows => new Set(rows.map(getClientId)).size;
const summarizeRows = rows => summarizeDebts(rows.map(row => row.debt));

/** Returns the sums of summarizeDebts over all orders, with the counts of orders and clients behind them. */
export const selectDebtSummary = createSelector([selectOrderDebts], rows => {
  const dueRows = rows.filter(row => row.debt.isDue);
  return {
    ...summarizeRows(rows),
    dueOrderCount: dueRows.length,
    expectedOrderCount: rows.length - dueRows.length,
    overdueClientCount: countClients(
      dueRows.filter(row => row.debt.overdueDayCount > 0),
    ),
  };
});
