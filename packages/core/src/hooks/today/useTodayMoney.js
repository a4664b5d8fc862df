import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectDebtSummary} from '../../redux/selectors/debtSelectors.js';
import {
  selectTransactionChunks,
  splitChunkByMonth,
} from '../../redux/selectors/financeSelectors.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {selectReceiptSummary} from '../../redux/selectors/todaySelectors.js';
import {usePeriod} from '../finances/usePeriod.js';
import {useBackgroundIndex} from '../useBackgroundIndex.js';
import {useFormat} from '../useFormat.js';

const CHUNKS_PER_TASK = 16;

/** Leads with the money that is due, or with the expected money when none is. */
function describeDebts(debts, t, formatAmount) {
  const {owedKopecks, dueKopecks, expectedKopecks} = debts;
  const orderCount = debts.dueOrderCount + debts.expectedOrderCount;
  if (dueKopecks > 0 && expectedKopecks > 0) {
    return {
      label: t('finances.debtors.due'),
      value: formatAmount(dueKopecks),
      caption: t('today.money.expected', {
        amount: formatAmount(expectedKopecks),
      }),
    };
  }
  return {
    label: t(
      expectedKopecks > 0
        ? 'finances.debtors.expected'
        : 'finances.debtors.due',
    ),
    value: formatAmount(owedKopecks),
    caption:
      orderCount > 0
        ? t('finances.debtors.orderCount', {count: orderCount})
        : t('today.money.noDebts'),
  };
}

/** Returns the `{label, value, caption}` of the money owed and of this month's receipts. */
export function useTodayMoney() {
  const {t} = useTranslation();
  const {today, formatAmount, formatDate} = useFormat();
  const period = usePeriod();
  const debts = useSelector(selectDebtSummary);
  const {receivedKopecks, paymentCount} = useSelector(state =>
    selectReceiptSummary(state, period),
  );
  // The receipts figure leads to Finances, which then opens without a pause.
  useBackgroundIndex(
    selectTransactionChunks,
    splitChunkByMonth,
    CHUNKS_PER_TASK,
  );

  return {
    canOpenDebtors: useSelector(selectIsPro),
    owed: describeDebts(debts, t, formatAmount),
    received: {
      label: t('today.money.received', {month: formatDate(today, 'month')}),
      value: formatAmount(receivedKopecks),
      caption:
        paymentCount > 0
          ? t('today.money.paymentCount', {count: paymentCount})
          : t('today.money.noPayments'),
    },
  };
}
