// Transactions and their sums. Each selector caches by the identity of its `period` argument.
import {createSelector} from '@reduxjs/toolkit';
import {getMonthRange} from '@smetka/domain/dates';
import {listTrendMonths} from '@smetka/domain/finance/periods';
import {
  TRANSACTION_TABLES,
  buildTransaction,
  compareNewestFirst,
  isTransactionRecord,
  sumByMonth,
  summarizeTransactions,
} from '@smetka/domain/finance/transactions';
import {MAX_DATE, MIN_DATE} from '@smetka/domain/limits';
import {EMPTY_ORDER_GROUP} from '@smetka/domain/orderGroup';
import {memoizeByObject} from '../../memoize.js';
import {selectToday} from '../reducers/todaySlice.js';
import {
  getListedRecords,
  isRejectedInsert,
  selectGeneralExpenses,
  selectListedGeneralExpenses,
  selectOrderGroups,
} from './recordSelectors.js';

// Cached per record, so that an edit renders only its own row.
const TRANSACTION_GETTERS = Object.fromEntries(
  TRANSACTION_TABLES.map(table => [
    table,
    memoizeByObject(record => buildTransaction(table, record)),
  ]),
);

/** Returns `group` with its first and last transaction dates, which let a period skip most orders. */
const getDatedGroup = memoizeByObject(group => {
  let firstDate = MAX_DATE;
  let lastDate = MIN_DATE;
  const includeDate = ({date}) => {
    firstDate = date < firstDate ? date : firstDate;
    lastDate = date > lastDate ? date : lastDate;
  };
  TRANSACTION_TABLES.forEach(table =>
    getListedRecords(group, table).forEach(includeDate),
  );
  return {group, firstDate, lastDate};
});

const getMonthlySums = memoizeByObject(group =>
  TRANSACTION_TABLES.flatMap(table => sumByMonth(table, group[table])),
);

// Expenses without an order take the shape of one more OrderGroup.
const selectGeneralGroup = createSelector(
  [selectGeneralExpenses, selectListedGeneralExpenses],
  (expenses, listedExpenses) => ({
    ...EMPTY_ORDER_GROUP,
    expenses,
    rejectedRecords: {expenses: listedExpenses.filter(isRejectedInsert)},
  }),
);

const selectDatedGroups = createSelector(
  [selectOrderGroups, selectGeneralGroup],
  (groups, generalGroup) => groups.concat(generalGroup).map(getDatedGroup),
);

function listGroupsBetween(datedGroups, startDate, endDate) {
  return datedGroups
    .filter(
      ({firstDate, lastDate}) => lastDate >= startDate && firstDate <= endDate,
    )
    .map(({group}) => group);
}

const getPeriodArgument = (state, period) => period;

const selectUnsortedTransactions = createSelector(
  [selectDatedGroups, getPeriodArgument],
  (datedGroups, {startDate, endDate}) => {
    const transactions = [];
    for (const group of listGroupsBetween(datedGroups, startDate, endDate)) {
      for (const table of TRANSACTION_TABLES) {
        for (const record of getListedRecords(group, table)) {
          if (
            record.date >= startDate &&
            record.date <= endDate &&
            isTransactionRecord(table, record)
          ) {
            transactions.push(TRANSACTION_GETTERS[table](record));
          }
        }
      }
    }
    return transactions;
  },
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

/** `(state, period)` returns `{receivedKopecks, materialsKopecks, expensesKopecks, profitKopecks, transactionCount}`. */
export const selectPeriodSummary = createSelector(
  [selectUnsortedTransactions],
  listedTransactions => {
    const transactions = listCountedTransactions(listedTransactions);
    return {
      ...summarizeTransactions(transactions),
      transactionCount: transactions.length,
    };
  },
);

/** `(state, period)` returns the figures of each `month` in the 12-month trend that shows the period. */
export const selectTrend = createSelector(
  [selectDatedGroups, getPeriodArgument, selectToday],
  (datedGroups, period, today) => {
    const months = listTrendMonths(period, today);
    const sumsByMonth = new Map(months.map(month => [month, []]));
    const addSum = sum => sumsByMonth.get(sum.month)?.push(sum);
    listGroupsBetween(
      datedGroups,
      getMonthRange(months[0]).startDate,
      getMonthRange(months[months.length - 1]).endDate,
    ).forEach(group => getMonthlySums(group).forEach(addSum));
    return months.map(month => ({
      month,
      ...summarizeTransactions(sumsByMonth.get(month)),
    }));
  },
);

export const selectHasExpenses = createSelector(
  [selectDatedGroups],
  datedGroups =>
    datedGroups.some(
      ({group}) => getListedRecords(group, 'expenses').length > 0,
    ),
);

/** Returns the transactions of an OrderGroup's expenses for a list, newest first. */
export const listOrderExpenses = memoizeByObject(group =>
  getListedRecords(group, 'expenses')
    .map(TRANSACTION_GETTERS.expenses)
    .sort(compareNewestFirst),
);
