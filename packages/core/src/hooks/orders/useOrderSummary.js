import {getOrderDebt} from '@smetka/domain/debts';
import {isActiveOrder} from '@smetka/domain/orderStatus';
import {useTranslation} from 'react-i18next';
import {getOrderTotals} from '../../redux/selectors/orderTotals.js';
import {useFormat} from '../useFormat.js';

/** Returns the one `date` that matters most for the order today, or null, with the key of its text. */
export function getKeyDate(group, today) {
  const {order} = group;
  const debt = getOrderDebt(order, getOrderTotals(group).owedKopecks, today);
  if (debt?.overdueDayCount > 0) {
    return {
      date: debt.dueDate,
      textKey: 'orders.summary.paymentOverdue',
      isOverdue: true,
    };
  }
  if (isActiveOrder(order) && order.deadline) {
    const isOverdue = order.deadline < today;
    return {
      date: order.deadline,
      textKey: isOverdue
        ? 'orders.summary.deadlinePassed'
        : 'orders.summary.deadline',
      isOverdue,
    };
  }
  if (debt && order.payment_due) {
    return {date: order.payment_due, textKey: 'orders.summary.paymentDue'};
  }
  return order.deadline
    ? {date: order.deadline, textKey: 'orders.summary.deadline'}
    : {date: order.start_date, textKey: 'orders.summary.startDate'};
}

function describeTiming(group, debt, t, {today, formatDate}) {
  const {date, textKey, isOverdue} = getKeyDate(group, today);
  return {
    text:
      date &&
      t(textKey, {date: formatDate(date), count: debt?.overdueDayCount}),
    isOverdue,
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
export function buildOrderSummary(group, t, format) {
  const {order} = group;
  const totals = getOrderTotals(group);
  const debt = getOrderDebt(order, totals.owedKopecks, format.today);
  const balance = describeBalance(order, totals, debt, t, format);
  return {
    totals,
    numberText:
      order.order_number &&
      t('orders.summary.number', {number: order.order_number}),
    timing: describeTiming(group, debt, t, format),
    balance: balance && {
      ...balance,
      text: [balance.label, balance.amount].filter(Boolean).join(' '),
    },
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

export function useOrderSummary(group) {
  const {t} = useTranslation();
  return buildOrderSummary(group, t, useFormat());
}
