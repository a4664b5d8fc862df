import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {
  listCountedTransactions,
  selectListedTransactions,
} from '../../redux/selectors/financeSelectors.js';
import {selectOrderRow} from '../../redux/selectors/orderSelectors.js';
import {useCsvExport} from '../useCsvExport.js';
import {useFeedback} from '../useFeedback.js';
import {usePlan} from '../usePlan.js';
import {buildTransactionTable} from './financeTables.js';

/** Returns `exportTransactions()`, which exports every transaction of `period`, oldest first. It needs Pro. */
export function useTransactionExport(period) {
  const {t} = useTranslation();
  const store = useStore();
  const {checkPro} = usePlan();
  const {showMessage} = useFeedback();
  const exportCsv = useCsvExport();

  return async () => {
    if (!checkPro()) {
      return;
    }
    const state = store.getState();
    const transactions = listCountedTransactions(
      selectListedTransactions(state, period),
    ).reverse();
    if (transactions.length === 0) {
      showMessage({text: t('finances.csv.empty')});
      return;
    }
    const periodText = period.month ?? `${period.startDate}_${period.endDate}`;
    await exportCsv(
      buildTransactionTable(
        transactions,
        orderId => selectOrderRow(state, orderId),
        t,
      ),
      `${t('common.tabs.finances')} ${periodText}.csv`,
    );
  };
}
