import {getOrderDebt} from '@smetka/domain/debts';
import {capitalizeText} from '@smetka/domain/text';
import {useTranslation} from 'react-i18next';
import {getOrderTotals} from '../../redux/selectors/orderTotals.js';
import {useFormat} from '../useFormat.js';
import {useProfitVisibility} from '../useProfitVisibility.js';

const PROFIT_TONES_BY_SIGN = {1: 'success', [-1]: 'danger'};

/** The money strip. Each metric is `{key, label, value, tone?}`. `costMetrics` is empty while profit is hidden. */
export function useOrderMoney(group) {
  const {t} = useTranslation();
  const {today, formatAmount, formatDate} = useFormat();
  const {isProfitHidden, toggleProfit} = useProfitVisibility();
  const {order} = group;
  const totals = getOrderTotals(group);
  const debt = getOrderDebt(order, totals.owedKopecks, today);
  const isOverdue = debt?.overdueDayCount > 0;
  const isCancelledUnpaid =
    order.status === 'cancelled' && totals.owedKopecks > 0;
  // In a simple order, expected profit is only Total minus Materials.
  const hasExpectedProfit =
    totals.expectedProfitKopecks !== totals.profitKopecks &&
    totals.expensesKopecks +
      totals.billedMaterialsKopecks +
      totals.plannedMaterialsKopecks >
      0;

  const buildMetric = (key, label, kopecks, tone) => ({
    key,
    label,
    value: formatAmount(kopecks),
    tone,
  });
  const costMetrics = [
    buildMetric(
      'materials',
      t('orders.money.materials'),
      totals.materialsKopecks,
    ),
    totals.expensesKopecks > 0 &&
      buildMetric(
        'expenses',
        t('orders.money.expenses'),
        totals.expensesKopecks,
      ),
    buildMetric(
      'profit',
      t('orders.money.profit'),
      totals.profitKopecks,
      PROFIT_TONES_BY_SIGN[Math.sign(totals.profitKopecks)],
    ),
    hasExpectedProfit &&
      buildMetric(
        'expectedProfit',
        t('orders.money.expectedProfit'),
        totals.expectedProfitKopecks,
      ),
  ].filter(Boolean);

  function getDueText() {
    if (isCancelledUnpaid) {
      return t('orders.money.noDebt');
    }
    if (isOverdue) {
      return t('orders.summary.paymentOverdue', {count: debt.overdueDayCount});
    }
    const isSettled =
      totals.paidPercent === 100 || order.status === 'cancelled';
    return order.payment_due && !isSettled
      ? t('orders.summary.paymentDue', {date: formatDate(order.payment_due)})
      : '';
  }

  return {
    totals,
    total: buildMetric('total', t('orders.money.total'), totals.totalKopecks),
    received: buildMetric(
      'received',
      t('orders.money.received'),
      totals.receivedKopecks,
    ),
    balance:
      totals.overpaidKopecks > 0
        ? buildMetric(
            'balance',
            t('orders.money.overpaid'),
            totals.overpaidKopecks,
            'info',
          )
        : buildMetric(
            'balance',
            t(isCancelledUnpaid ? 'orders.money.unpaid' : 'orders.money.owed'),
            totals.owedKopecks,
            isOverdue ? 'danger' : undefined,
          ),
    costMetrics: isProfitHidden ? [] : costMetrics,
    dueText: capitalizeText(getDueText()),
    isOverdue,
    isProfitHidden,
    toggleLabel: t(
      isProfitHidden ? 'orders.money.showProfit' : 'orders.money.hideProfit',
    ),
    toggleProfit,
  };
}
