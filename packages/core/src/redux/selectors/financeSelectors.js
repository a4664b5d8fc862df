// Transactions and their sums.
import {createSelector} from '@reduxjs/toolkit';
import {
  addSummaries,
  concatArrays,
  groupBy,
  takeSorted,
} from '@smetka/domain/collections';
import {getMonth} from '@smetka/domain/dates';
import {listTrendMonths} from '@smetka/domain/finance/periods';
import {
  TRANSACTION_TABLES,
  buildTransaction,
  compareNewestFirst,
  isTransactionRecord,
  sumRecords,
  summarizeTransactions,
} from '@smetka/domain/finance/transactions';
import {EMPTY_ORDER_GROUP} from '@smetka/domain/orderGroup';
import {memoizeByObject} from '../../memoize.js';
import {selectToday} from '../reducers/todaySlice.js';
import {createChunkedSelector, createPartsSelector} from './chunkedSelector.js';
import {
  getListedRecords,
  isRejectedInsert,
  selectGeneralExpenses,
  selectGroupChunks,
  selectListedGeneralExpenses,
} from './recordSelectors.js';

const RECENT_TRANSACTION_COUNT = 5;

// Cached per record, so that an edit renders only its own row.
const TRANSACTION_GETTERS = Object.fromEntries(
  TRANSACTION_TABLES.map(table => [
    table,
    memoizeByObject(record => buildTransaction(table, record)),
  ]),
);

// Expenses without an order take the shape of one more chunk.
const selectGeneralChunk = createSelector(
  [selectGeneralExpenses, selectListedGeneralExpenses],
  (expenses, listedExpenses) => [
    {
      ...EMPTY_ORDER_GROUP,
      expenses,
      rejectedRecords: {expenses: listedExpenses.filter(isRejectedInsert)},
    },
  ],
);

const selectTransactionChunks = createSelector(
  [selectGroupChunks, selectGeneralChunk],
  (chunks, generalChunk) => [...chunks, generalChunk],
);

function splitTableByMonth(groups, table) {
  const tableRecords = concatArrays(
    groups.map(group => getListedRecords(group, table)),
  ).filter(record => isTransactionRecord(table, record));
  return Array.from(
    groupBy(tableRecords, record => getMonth(record.date)),
    ([month, records]) => ({
      month,
      table,
      records,
      amountKopecks: sumRecords(
        table,
        records.filter(record => !isRejectedInsert(record)),
      ),
    }),
  );
}

/** Returns `{month, table, records, amountKopecks}` for each month and table in which a chunk has listed transactions. */
const splitChunkByMonth = memoizeByObject(groups =>
  concatArrays(
    TRANSACTION_TABLES.map(table => splitTableByMonth(groups, table)),
  ),
);

const selectTransactionParts = createPartsSelector(
  [
    selectTransactionChunks,
    (_state, period) => period.startDate,
    (_state, period) => period.endDate,
  ],
  (groups, startDate, endDate) => {
    const startMonth = getMonth(startDate);
    const endMonth = getMonth(endDate);
    return concatArrays(
      splitChunkByMonth(groups)
        .filter(({month}) => month >= startMonth && month <= endMonth)
        .map(({table, records}) =>
          records
            .filter(({date}) => date >= startDate && date <= endDate)
            .map(TRANSACTION_GETTERS[table]),
        ),
    );
  },
);

const selectUnsortedTransactions = createSelector(
  [selectTransactionParts],
  concatArrays,
);

/** Leaves out the transactions whose insert the server rejected. Lists show them; sums and files do not. */
export function listCountedTransactions(transactions) {
  return transactions.filter(({record}) => !isRejectedInsert(record));
}

/** `(state, period)` returns the period's transactions for a list, newest first. */
export const selectListedTransactions = createSelector(
  [selectUnsortedTransactions],
  transactions => [...transactions].sort(compareNewestFirst),
);

/** `(state, period)` returns the start of selectListedTransactions. */
export const selectRecentTransactions = createSelector(
  [selectUnsortedTransactions],
  transactions =>
    takeSorted(transactions, RECENT_TRANSACTION_COUNT, compareNewestFirst),
);

const summarizePart = memoizeByObject(listedTransactions => {
  const transactions = listCountedTransactions(listedTransactions);
  return {
    transactionCount: transactions.length,
    ...summarizeTransactions(transactions),
  };
});

/** `(state, period)` returns `{receivedKopecks, materialsKopecks, expensesKopecks, profitKopecks, transactionCount}`. */
export const selectPeriodSummary = createSelector(
  [selectTransactionParts],
  parts => addSummaries(summarizePart([]), parts.map(summarizePart)),
);

const selectMonthlySums = createChunkedSelector(
  [selectTransactionChunks],
  splitChunkByMonth,
);

const selectSumsByMonth = createSelector([selectMonthlySums], sums =>
  groupBy(sums, sum => sum.month),
);

/** `(state, period)` returns the figures of each `month` in the 12-month trend that shows the period. */
export const selectTrend = createSelector(
  [selectSumsByMonth, (_state, period) => period, selectToday],
  (sumsByMonth, period, today) =>
    listTrendMonths(period, today).map(month => ({
      month,
      ...summarizeTransactions(sumsByMonth.get(month) ?? []),
    })),
);

export const selectHasExpenses = createSelector(
  [selectTransactionChunks],
  chunks =>
    concatArrays(chunks).some(
      group => getListedRecords(group, 'expenses').length > 0,
    ),
);

/** Returns the transactions of an OrderGroup's expenses for a list, newest first. */
export const listOrderExpenses = memoizeByObject(group =>
  getListedRecords(group, 'expenses')
    .map(TRANSACTION_GETTERS.expenses)
    .sort(compareNewestFirst),
);
