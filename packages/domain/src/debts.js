// When an unpaid balance counts as a debt.
import {countDaysBetween} from './dates.js';

/**
 * Returns the debt of `order`, or null when it has none.
 * `isDue` is true for a completed or overdue order; any other debt is only expected.
 * @returns {{owedKopecks: number, dueDate: string | null, overdueDayCount: number, isDue: boolean} | null}
 */
export function getOrderDebt(order, owedKopecks, today) {
  const isUnconfirmed = order.status === 'new' && order.payment_due === null;
  if (owedKopecks === 0 || order.status === 'cancelled' || isUnconfirmed) {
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
