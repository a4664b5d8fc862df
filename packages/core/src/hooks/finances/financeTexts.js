// Texts of periods and transactions. `format` is the result of useFormat.
import {capitalizeText} from '@smetka/domain/text';

/** "Январь" */
export function formatMonthName(month, format) {
  return capitalizeText(format.formatDate(`${month}-01`, 'month'));
}

/** "Январь 2027" */
export function formatMonth(month, format) {
  return `${formatMonthName(month, format)} ${month.slice(0, 4)}`;
}

/** "Январь 2027" or "01.01.2027 – 31.03.2027" */
export function formatPeriod({month, startDate, endDate}, format) {
  return month
    ? formatMonth(month, format)
    : `${format.formatDate(startDate, 'numeric')} – ${format.formatDate(endDate, 'numeric')}`;
}

export function getTransactionTitle({table, record}, t) {
  switch (table) {
    case 'receipts':
      return t(`common.receiptKind.${record.kind}`);
    case 'expenses':
      return t(`finances.category.${record.category}`);
    default:
      return record.name;
  }
}
