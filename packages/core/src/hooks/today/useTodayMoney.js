import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectDebtSummary} from '../../redux/selectors/debtSelectors.js';
import {selectPeriodSummary} from '../../redux/selectors/financeSelectors.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {selectPaymentCount} from '../../redux/selectors/todaySelectors.js';
import {usePeriod} from '../finances/usePeriod.js';
import {useFormat} from '../useFormat.js';

/** Returns the `{label, value, caption}` of the money that is due and of this month's receipts. */
export function useTodayMoney() {
  const {t} = useTranslation();
  const {today, formatAmount, formatDate} = useFormat();
  const period = usePeriod();
  const debts = useSelector(selectDebtSummary);
  const {receivedKopecks} = useSelector(state =>
    selectPeriodSummary(state, period),
  );
  const paymentCount = useSelector(state => selectPaymentCount(state, period));

  function getDueCaption() {
    if (debts.expectedKopecks > 0) {
      return t('today.money.expected', {
        amount: formatAmount(debts.expectedKopecks),
      });
    }
    return debts.dueOrderCount > 0
      ? t('finances.debtors.orderCount', {count: debts.dueOrderCount})
      : t('today.money.noDebts');
  }

  return {
    canOpenDebtors: useSelector(selectIsPro),
    due: {
      label: t('finances.debtors.due'),
      value: formatAmount(debts.dueKopecks),
      caption: getDueCaption(),
    },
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
