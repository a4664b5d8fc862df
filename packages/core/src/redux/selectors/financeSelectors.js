// Transactions and their sums.
import {createSelector} from '@reduxjs/toolkit';
import {
  concatArrays,
  groupBy,
  sumBy,
  takeSorted,
} from '@smetka/domain/collections';
import {getMonth, getMonthRange} from '@smetka/domain/dates';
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

export const selectTransactionChunks = createSelector(
  [selectGroupChunks, selectGeneralChunk],
  (chunks, generalChunk) => [...chunks, generalChunk],
);

/**
 * The listed records of one table that moved money in one month, within one chunk of orders.
 * @typedef {object} MonthBatch
 * @property {string} month
 * @property {string} table
 * @property {object[]} records
 * @property {number} transactionCount Without the records whose insert the server rejected.
 * @property {number} amountKopecks The sum of the counted records.
 */

/** @returns {MonthBatch} */
function buildMonthBatch(month, table, records) {
  const countedRecords = records.filter(record => !isRejectedInsert(record));
  return {
    month,
    table,
    records,
    transactionCount: countedRecords.length,
    amountKopecks: sumRecords(table, countedRecords),
  };
}

/** Returns the MonthBatches of one chunk. */
export const splitChunkByMonth = memoizeByObject(groups => {
  const batches = [];
  for (const table of TRANSACTION_TABLES) {
    const tableRecords = concatArrays(
      groups.map(group => getListedRecords(group, table)),
    ).filter(record => isTransactionRecord(table, record));
    groupBy(tableRecords, record => getMonth(record.date)).forEach(
      (records, month) => batches.push(buildMonthBatch(month, table, records)),
    );
  }
  return batches;
});

const selectBatchesByMonth = createSelector([selectTransactionChunks], chunks =>
  groupBy(concatArrays(chunks.map(splitChunkByMonth)), batch => batch.month),
);

/** Returns the `batches` of `month` without the records outside the two dates. */
function trimBatches(batches, month, startDate, endDate) {
  const isInPeriod = date => date >= startDate && date <= endDate;
  if (Object.values(getMonthRange(month)).every(isInPeriod)) {
    return batches;
  }
  return batches.map(({table, records}) =>
    buildMonthBatch(
      month,
      table,
      records.filter(record => isInPeriod(record.date)),
    ),
  );
}

const selectPeriodBatches = createSelector(
  [
    selectBatchesByMonth,
    (_state, period) => period.startDate,
    (_state, period) => period.endDate,
  ],
  (batchesByMonth, startDate, endDate) =>
    concatArrays(
      [...batchesByMonth]
        .filter(
          ([month]) =>
            month >= getMonth(startDate) && month <= getMonth(endDate),
        )
        .map(([month, batches]) =>
          trimBatches(batches, month, startDate, endDate),
        ),
    ),
);

/** Returns the transactions of `batches`, newest first. `pickRecords` narrows the records of each table. */
function listTransactions(batches, pickRecords) {
  const listTableTransactions = table =>
    pickRecords(
      concatArrays(
        batches
          .filter(batch => batch.table === table)
          .map(batch => batch.records),
      ),
    ).map(TRANSACTION_GETTERS[table]);
  return concatArrays(TRANSACTION_TABLES.map(listTableTransactions)).sort(
    compareNewestFirst,
  );
}

/** Leaves out the transactions whose insert the server rejected. Lists show them; sums and files do not. */
export function listCountedTransactions(transactions) {
  return transactions.filter(({record}) => !isRejectedInsert(record));
}

/** `(state, period)` returns the period's transactions for a list, newest first. */
export const selectListedTransactions = createSelector(
  [selectPeriodBatches],
  batches => listTransactions(batches, records => records),
);

const takeRecent = items =>
  takeSorted(items, RECENT_TRANSACTION_COUNT, compareNewestFirst);

/** `(state, period)` returns the start of selectListedTransactions. */
export const selectRecentTransactions = createSelector(
  [selectPeriodBatches],
  batches => takeRecent(listTransactions(batches, takeRecent)),
);

/** `(state, period)` returns `{receivedKopecks, materialsKopecks, expensesKopecks, profitKopecks, transactionCount}`. */
export const selectPeriodSummary = createSelector(
  [selectPeriodBatches],
  batches => ({
    ...summarizeTransactions(batches),
    transactionCount: sumBy(batches, batch => batch.transactionCount),
  }),
);

/** `(state, period)` returns the figures of each `month` in the 12-month trend that shows the period. */
export const selectTrend = createSelector(
  [selectBatchesByMonth, (_state, period) => period, selectToday],
  (batchesByMonth, period, today) =>
    listTrendMonths(period, today).map(month => ({
      month,
      ...summarizeTransactions(batchesByMonth.get(month) ?? []),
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
