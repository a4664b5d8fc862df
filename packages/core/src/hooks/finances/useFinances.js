// The figures of the Finances screen.
import {calculateChange} from '@smetka/domain/finance/charts';
import {shiftMonthPeriod} from '@smetka/domain/finance/periods';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsDownloading} from '../../redux/reducers/replicaSlice.js';
import {selectPeriodSummary} from '../../redux/selectors/financeSelectors.js';
import {useFormat} from '../useFormat.js';
import {usePlan} from '../usePlan.js';
import {useTransactionExport} from './useTransactionExport.js';

function describeChange(
  {deltaKopecks, percent},
  previousMonth,
  t,
  {formatAmount, formatDecimal},
) {
  if (deltaKopecks === 0) {
    return {text: t('finances.change.none'), tone: 'neutral'};
  }
  const sign = deltaKopecks > 0 ? '+' : '−';
  const magnitude =
    percent === null
      ? formatAmount(Math.abs(deltaKopecks))
      : `${formatDecimal(Math.abs(percent))}%`;
  return {
    text: t('finances.change.comparison', {
      change: sign + magnitude,
      month: t(`finances.change.months.${Number(previousMonth.slice(5))}`),
    }),
    tone: deltaKopecks > 0 ? 'success' : 'danger',
  };
}

/** A metric's `change` is null for a custom range, and when either month has no transactions. */
export function useFinances(period, {onAddExpense}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {isPro, checkPro} = usePlan();
  const isDownloading = useSelector(selectIsDownloading);
  const previousPeriod = useMemo(() => shiftMonthPeriod(period, -1), [period]);
  const summary = useSelector(state => selectPeriodSummary(state, period));
  const previousSummary = useSelector(
    state => previousPeriod && selectPeriodSummary(state, previousPeriod),
  );
  const isComparable =
    summary.transactionCount > 0 && previousSummary?.transactionCount > 0;

  const describeMetric = (label, field) => ({
    label,
    value: format.formatAmount(summary[field]),
    tone: summary[field] < 0 ? 'danger' : undefined,
  });
  const describeComparedMetric = (label, field) => ({
    ...describeMetric(label, field),
    change: isComparable
      ? describeChange(
          calculateChange(previousSummary[field], summary[field]),
          previousPeriod.month,
          t,
          format,
        )
      : null,
  });

  return {
    isPro,
    summary,
    isEmpty: summary.transactionCount === 0 && !isDownloading,
    // A free account sees expenses only when it has some from its time on Pro.
    areExpensesShown: isPro || summary.expensesKopecks > 0,
    metrics: {
      received: describeComparedMetric(
        t('finances.received'),
        'receivedKopecks',
      ),
      materials: describeMetric(t('finances.materials'), 'materialsKopecks'),
      expenses: describeMetric(t('finances.expenses.title'), 'expensesKopecks'),
      profit: describeComparedMetric(t('finances.profit'), 'profitKopecks'),
    },
    addExpense: () => checkPro() && onAddExpense(),
    exportTransactions: useTransactionExport(period),
  };
}
