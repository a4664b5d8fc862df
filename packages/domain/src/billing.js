// The periods in which Pro is sold, and how a payment extends it.
import {addMonths, getMonth, getMonthRange} from './dates.js';
import {MAX_DATE} from './limits.js';
import {isProActive} from './plan.js';

export const MONTH_COUNTS_BY_PERIOD = {month: 1, year: 12};

/** Returns `pro_until` after a payment for `period`. Remaining days are kept, and Pro with no end date stays so. */
export function extendProUntil(account, period, today) {
  const startDate = isProActive(account, today) ? account.pro_until : today;
  if (startDate === null) {
    return null;
  }
  const endMonth = addMonths(
    getMonth(startDate),
    MONTH_COUNTS_BY_PERIOD[period],
  );
  const sameDayDate = `${endMonth}-${startDate.slice(-2)}`;
  const [earliestDate] = [
    sameDayDate,
    getMonthRange(endMonth).endDate,
    MAX_DATE,
  ].sort();
  return earliestDate;
}
