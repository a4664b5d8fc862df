import {getOrderDebt} from '@smetka/domain/debts';
import {isActiveOrder} from '@smetka/domain/orderStatus';
import {useTranslation} from 'react-i18next';
import {getOrderTotals} from '../../redux/selectors/orderTotals.js';
import {useFormat} from '../useFormat.js';

/** Returns the one date that matters most for `order` today. */
function describeTiming(order, debt, t, {today, formatDate}) {
  if (debt?.overdueDayCount > 0) {
    return {
      text: t('orders.summary.paymentOverdue', {count: debt.overdueDayCount}),
      isOverdue: true,
    };
  }
  if (isActiveOrder(order) && order.deadline) {
    const isOverdue = order.deadline < today;
    const date = formatDate(order.deadline);
    return {
      text: t(
        isOverdue ? 'orders.summary.deadlinePassed' : 'orders.summary.deadline',
        {date},
      ),
      isOverdue,
    };
  }
  if (debt && order.payment_due) {
    return {
      text: t('orders.summary.paymentDue', {
        date: formatDate(order.payment_due),
      }),
    };
  }
  if (order.deadline) {
    return {text: formatDate(order.deadline)};
  }
  return {
    text:
      order.start_date &&
      t('orders.summary.startDate', {date: formatDate(order.start_date)}),
  };
}

function describeBalance(order, totals, debt, t, {formatAmount}) {
  if (totals.overpaidKopecks > 0) {
    return {
      label: t('orders.money.overpaid'),
      amount: formatAmount(totals.overpaidKopecks),
      tone: 'info',
    };
  }
  if (totals.totalKopecks === 0 || order.status === 'cancelled') {
    return null;
  }
  if (totals.owedKopecks === 0) {
    return {label: t('orders.summary.paid'), tone: 'success'};
  }
  return {
    label: t('orders.summary.owed'),
    amount: formatAmount(totals.owedKopecks),
    tone: debt?.overdueDayCount > 0 ? 'danger' : undefined,
  };
}

/** Returns the texts of an order in a list. `balance` is null for an order that is cancelled or has no price. */
export function useOrderSummary(group) {
  const {t} = useTranslation();
  const format = useFormat();
  const {order} = group;
  const totals = getOrderTotals(group);
  const debt = getOrderDebt(order, totals.owedKopecks, format.today);
  return {
    totals,
    numberText:
      order.order_number &&
      t('orders.summary.number', {number: order.order_number}),
    timing: describeTiming(order, debt, t, format),
    balance: describeBalance(order, totals, debt, t, format),
    progressText:
      totals.totalKopecks === 0
        ? t('orders.summary.noEstimate')
        : t('orders.summary.progress', {
            received: format.formatAmount(totals.receivedKopecks, {
              hasCurrency: false,
            }),
            total: format.formatAmount(totals.totalKopecks),
          }),
  };
}
