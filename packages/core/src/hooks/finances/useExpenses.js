import {sumBy} from '@smetka/domain/collections';
import {splitExpenses} from '@smetka/domain/finance/charts';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsDownloading} from '../../redux/reducers/replicaSlice.js';
import {
  listCountedTransactions,
  selectHasExpenses,
  selectListedTransactions,
} from '../../redux/selectors/financeSelectors.js';
import {useFormat} from '../useFormat.js';
import {usePlan} from '../usePlan.js';

/** The period's expenses, with and without an order. `isLocked` is true only for a free account that has none at all. */
export function useExpenses(period, {onAddExpense}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const {isPro, checkPro} = usePlan();
  const isLocked = useSelector(state => !isPro && !selectHasExpenses(state));
  const isDownloading = useSelector(selectIsDownloading);
  const periodTransactions = useSelector(state =>
    selectListedTransactions(state, period),
  );
  const transactions = useMemo(
    () => periodTransactions.filter(({table}) => table === 'expenses'),
    [periodTransactions],
  );
  const shares = splitExpenses(
    listCountedTransactions(transactions).map(({record}) => record),
  );

  return {
    isPro,
    isLocked,
    isEmpty: transactions.length === 0 && !isDownloading,
    transactions,
    totalText: formatAmount(sumBy(shares, share => share.kopecks)),
    categories: shares.map(share => ({
      ...share,
      label: `${t(`finances.category.${share.key}`)} · ${share.percent}%`,
      value: formatAmount(share.kopecks),
    })),
    addExpense: () => checkPro() && onAddExpense(),
    showUpsell: checkPro,
  };
}
