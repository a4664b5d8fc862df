// Unpaid balances, per order and in total.
import {createSelector} from '@reduxjs/toolkit';
import {addSummaries, concatArrays} from '@smetka/domain/collections';
import {
  canHaveDebt,
  compareDebts,
  getOrderDebt,
  summarizeDebts,
} from '@smetka/domain/debts';
import {memoizeByObject} from '../../memoize.js';
import {selectToday} from '../reducers/todaySlice.js';
import {createPartsSelector} from './chunkedSelector.js';
import {getOwedKopecks} from './orderTotals.js';
import {selectClientsById, selectGroupChunks} from './recordSelectors.js';

/**
 * An OrderRow with the result of getOrderDebt. It keeps its identity until its group, its client or the date changes.
 * @typedef {import('./orderSelectors.js').OrderRow & {debt: object}} DebtRow
 */

/** Returns `{group, debt}` for every order with a debt, as one array per chunk. */
const selectDebtParts = createPartsSelector(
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
  [selectDebtParts, selectClientsById, selectToday],
  (parts, clientsById, today) =>
    concatArrays(parts)
      .map(orderDebt => getDebtRow(orderDebt, clientsById, today))
      .sort((left, right) => compareDebts(left.debt, right.debt)),
);

const summarizePart = memoizeByObject(orderDebts => {
  const debts = orderDebts.map(({debt}) => debt);
  const dueOrderCount = debts.filter(debt => debt.isDue).length;
  return {
    dueOrderCount,
    expectedOrderCount: debts.length - dueOrderCount,
    ...summarizeDebts(debts),
  };
});

/** Returns the sums of summarizeDebts over all orders, with the counts of orders behind them. */
export const selectDebtSummary = createSelector([selectDebtParts], parts =>
  addSummaries(summarizePart([]), parts.map(summarizePart)),
);

const listOverdueClientIds = memoizeByObject(orderDebts =>
  orderDebts
    .filter(({debt}) => debt.overdueDayCount > 0)
    .map(({group}) => group.order.client_id),
);

export const selectOverdueClientCount = createSelector(
  [selectDebtParts],
  parts => new Set(concatArrays(parts.map(listOverdueClientIds))).size,
);
