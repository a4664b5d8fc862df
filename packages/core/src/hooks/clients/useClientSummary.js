import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';
import {selectClientSummaryGetter} from '../../redux/selectors/clientSelectors.js';
import {useFormat} from '../useFormat.js';

function describeBalance(summary, t, formatAmount) {
  if (summary.dueKopecks > 0) {
    return {
      text: t('clients.summary.due', {
        amount: formatAmount(summary.dueKopecks),
      }),
      tone: 'danger',
    };
  }
  if (summary.owedKopecks > 0) {
    return {
      text: t('clients.summary.owed', {
        amount: formatAmount(summary.owedKopecks),
      }),
      tone: 'neutral',
    };
  }
  if (summary.totalKopecks === 0) {
    return {text: t('clients.summary.noEstimate'), tone: 'neutral'};
  }
  // An unpaid order with the status `new` is not yet a debt.
  return summary.isPaid
    ? {text: t('clients.summary.paid'), tone: 'success'}
    : {text: t('clients.summary.unconfirmed'), tone: 'neutral'};
}

/** Returns the texts of a client's orders and money. `totalText` and `balance` are null without orders. */
export function useClientSummary(clientId) {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const summary = useSelector(
    state => selectClientSummaryGetter(state)(clientId),
    shallowEqual,
  );
  const hasOrders = summary.orderCount > 0;
  return {
    summary,
    orderCountText: hasOrders
      ? t('clients.summary.orderCount', {count: summary.orderCount})
      : t('clients.summary.noOrders'),
    totalText: hasOrders ? formatAmount(summary.totalKopecks) : null,
    balance: hasOrders ? describeBalance(summary, t, formatAmount) : null,
  };
}
