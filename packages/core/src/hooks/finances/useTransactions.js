// Lists of transactions and their rows.
import {
  TRANSACTION_TABLES,
  summarizeTransactions,
} from '@smetka/domain/finance/transactions';
import {buildSearchText, createSearchPredicate} from '@smetka/domain/text';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';
import {memoizeByObject} from '../../memoize.js';
import {selectDownloadProgress} from '../../redux/reducers/replicaSlice.js';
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
  const isDownloading = useSelector(state => selectDownloadProgress(state) < 1);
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

function getAppearance({table, record}) {
  if (table === 'receipts') {
    return record.kind === 'refund'
      ? {iconKey: 'refund', tone: 'danger'}
      : {iconKey: 'payment', tone: 'success'};
  }
  return table === 'expenses'
    ? {iconKey: record.category, tone: 'warning'}
    : {iconKey: 'material', tone: 'neutral'};
}

const ID_PROP_NAMES = {
  receipts: 'receiptId',
  materials: 'materialId',
  expenses: 'expenseId',
};

/** Returns the route parameters or modal props that open the editor of `transaction`. */
export function getEditorProps({table, record}) {
  return {orderId: record.order_id, [ID_PROP_NAMES[table]]: record.id};
}

/** Returns the texts of one row. `iconKey` is `payment`, `refund`, `material` or an expense category. */
export function useTransactionRow(transaction) {
  const {t} = useTranslation();
  const {formatAmount, formatRelativeDate} = useFormat();
  const {record, date, amountKopecks} = transaction;
  const {orderTitle, clientName} = useSelector(state => {
    const orderRow = selectOrderRow(state, record.order_id);
    return {
      orderTitle: orderRow?.group.order.title,
      clientName: orderRow?.client?.name,
    };
  }, shallowEqual);
  return {
    ...getAppearance(transaction),
    title: getTransactionTitle(transaction, t),
    dateText: formatRelativeDate(date),
    orderTitle,
    clientName,
    amountText: formatAmount(amountKopecks, {hasPlusSign: true}),
    amountTone: amountKopecks > 0 ? 'success' : undefined,
  };
}
