import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';
import {selectOrderRow} from '../../redux/selectors/orderSelectors.js';
import {useFormat} from '../useFormat.js';
import {getTransactionTitle} from './financeTexts.js';

function getAppearance({table, record}) {
  if (table === 'receipts') {
    return record.kind === 'refund'
      ? {iconKey: 'refund', tone: 'danger'}
      : {iconKey: 'payment', tone: 'success'};
  }
  return table === 'expenses'
    ? {iconKey: record.category, tone: 'warning'}
    : {iconKey: 'material', tone: 'neutral'};
}

/** Returns the texts of one row. `iconKey` is `payment`, `refund`, `material` or an expense category. */
export function useTransactionRow(transaction) {
  const {t} = useTranslation();
  const {formatAmount, formatRelativeDate} = useFormat();
  const {record, date, amountKopecks} = transaction;
  const {orderTitle, clientName} = useSelector(state => {
    const orderRow = selectOrderRow(state, record.order_id);
    return {
      orderTitle: orderRow?.group.order.title,
      clientName: orderRow?.client?.name,
    };
  }, shallowEqual);
  return {
    ...getAppearance(transaction),
    title: getTransactionTitle(transaction, t),
    dateText: formatRelativeDate(date),
    orderTitle,
    clientName,
    amountText: formatAmount(amountKopecks, {hasPlusSign: true}),
    amountTone: amountKopecks > 0 ? 'success' : undefined,
  };
}
