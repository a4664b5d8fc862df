import {
  calculateOrderTotals,
  calculateOwedKopecks,
} from '@smetka/domain/totals';
import {memoizeByObject} from '../../memoize.js';

/** Returns the totals of an OrderGroup from the store, calculated once per version of the group. */
export const getOrderTotals = memoizeByObject(calculateOrderTotals);

export const getOwedKopecks = memoizeByObject(calculateOwedKopecks);
