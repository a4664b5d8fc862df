// Lists of transactions.
import {
  TRANSACTION_TABLES,
  summarizeTransactions,
} from '@smetka/domain/finance/transactions';
import {buildSearchText, createSearchPredicate} from '@smetka/domain/text';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';
import {memoizeByObject} from '../../memoize.js';
import {selectIsDownloading} from '../../redux/reducers/replicaSlice.js';
import {
  listCountedTransactions,
  selectListedTransactions,
  selectRecentTransactions,
} from '../../redux/selectors/financeSelectors.js';
import {
  getOrderSearchText,
  selectOrderRow,
} from '../../redux/selectors/orderSelectors.js';
import {useFormat} from '../useFormat.js';
import {getTransactionTitle} from './financeTexts.js';

const EMPTY_FILTERS = {table: null, query: ''};
const TABLE_LABEL_KEYS = {
  receipts: 'finances.transactions.receipts',
  materials: 'finances.materials',
  expenses: 'finances.expenses.title',
};

function useSearchedTransactions(period, query) {
  const {t} = useTranslation();
  const getOwnSearchText = useMemo(
    () =>
      memoizeByObject(transaction =>
        buildSearchText([
          getTransactionTitle(transaction, t),
          transaction.record.note,
        ]),
      ),
    [t],
  );
  return useSelector(state => {
    const transactions = selectListedTransactions(state, period);
    if (query.trim() === '') {
      return transactions;
    }
    const isMatch = createSearchPredicate(query);
    return transactions.filter(transaction => {
      const orderRow = selectOrderRow(state, transaction.record.order_id);
      return isMatch(
        `${getOwnSearchText(transaction)} ${orderRow ? getOrderSearchText(orderRow) : ''}`,
      );
    });
  }, shallowEqual);
}

/** The period's transactions with a search and a filter by table. `emptyState` is `noResults`, `noTransactions` or null. */
export function useTransactions(period) {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const isDownloading = useSelector(selectIsDownloading);
  const searchedTransactions = useSearchedTransactions(period, filters.query);

  const filterByTable = table =>
    searchedTransactions.filter(transaction => transaction.table === table);
  const transactions = filters.table
    ? filterByTable(filters.table)
    : searchedTransactions;
  const tableOptions = TRANSACTION_TABLES.map(table => ({
    value: table,
    label: t(TABLE_LABEL_KEYS[table]),
    count: filterByTable(table).length,
  })).filter(({value, count}) => count > 0 || value === filters.table);
  const emptyState =
    filters.table || filters.query ? 'noResults' : 'noTransactions';

  return {
    transactions,
    filters,
    changeFilters: changes => setFilters({...filters, ...changes}),
    resetFilters: () => setFilters(EMPTY_FILTERS),
    tableOptions: [{value: null, label: t('common.all')}, ...tableOptions],
    totalText: formatAmount(
      summarizeTransactions(listCountedTransactions(transactions))
        .profitKopecks,
      {hasPlusSign: true},
    ),
    emptyState: transactions.length === 0 && !isDownloading ? emptyState : null,
  };
}

export function useRecentTransactions(period) {
  return useSelector(
    state => selectRecentTransactions(state, period),
    shallowEqual,
  );
}
