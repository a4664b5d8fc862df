// When an unpaid balance counts as a debt.
import {compareValues, sumBy} from './collections.js';
import {countDaysBetween} from './dates.js';
import {MAX_DATE} from './limits.js';

/** Returns false for an order that is cancelled, or that the client has not confirmed. */
export function canHaveDebt({status, payment_due}) {
  return status !== 'cancelled' && (status !== 'new' || payment_due !== null);
}

/**
 * Returns the debt of `order`, or null when it has none.
 * `isDue` is true for a completed or overdue order; any other debt is only expected.
 * @returns {{owedKopecks: number, dueDate: string | null, overdueDayCount: number, isDue: boolean} | null}
 */
export function getOrderDebt(order, owedKopecks, today) {
  if (owedKopecks === 0 || !canHaveDebt(order)) {
    return null;
  }
  const dueDate = order.payment_due ?? order.deadline;
  const overdueDayCount =
    dueDate && dueDate < today ? countDaysBetween(dueDate, today) : 0;
  return {
    owedKopecks,
    dueDate,
    overdueDayCount,
    isDue: order.status === 'completed' || overdueDayCount > 0,
  };
}

/** Sums `debts` from getOrderDebt. `overdueKopecks` is the part of `dueKopecks` that is past its date. */
export function summarizeDebts(debts) {
  const dueKopecks = sumBy(debts, debt => (debt.isDue ? debt.owedKopecks : 0));
  const owedKopecks = sumBy(debts, debt => debt.owedKopecks);
  return {
    owedKopecks,
    dueKopecks,
    expectedKopecks: owedKopecks - dueKopecks,
    overdueKopecks: sumBy(debts, debt =>
      debt.overdueDayCount > 0 ? debt.owedKopecks : 0,
    ),
  };
}

/** Orders due debts before expected ones, then by the earliest date, then by the largest amount. */
export function compareDebts(left, right) {
  return (
    Number(right.isDue) - Number(left.isDue) ||
    compareValues(left.dueDate ?? MAX_DATE, right.dueDate ?? MAX_DATE) ||
    right.owedKopecks - left.owedKopecks
  );
}
