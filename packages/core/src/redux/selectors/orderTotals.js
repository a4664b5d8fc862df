import {
  calculateBalanceKopecks,
  calculateOrderTotals,
  calculateOwedKopecks,
} from '@smetka/domain/totals';
import {memoizeByObject} from '../../memoize.js';

/** Returns the totals of an OrderGroup from the store, calculated once per version of the group. */
export const getOrderTotals = memoizeByObject(calculateOrderTotals);

export const getOwedKopecks = memoizeByObject(calculateOwedKopecks);

/** Returns the balance that a list shows, negative for an overpayment. A cancelled order owes nothing. */
export const getBalanceKopecks = memoizeByObject(group => {
  const balanceKopecks = calculateBalanceKopecks(group);
  return group.order.status === 'cancelled'
    ? Math.min(balanceKopecks, 0)
    : balanceKopecks;
});
