// Money that came in or went out, and its sums.
import {sumBy} from '../collections.js';
import {getMaterialCostKopecks, getSignedReceiptKopecks} from '../totals.js';

/**
 * @typedef {object} Transaction
 * @property {string} id The id of `record`.
 * @property {'receipts' | 'materials' | 'expenses'} table
 * @property {object} record
 * @property {string} date
 * @property {number} amountKopecks Negative for a refund, a material and an expense.
 */

/** Each name is also the OrderGroup property that holds the table's records. */
export const TRANSACTION_TABLES = ['receipts', 'materials', 'expenses'];

// Subtraction, because negating a zero amount gives -0.
const AMOUNT_GETTERS = {
  receipts: getSignedReceiptKopecks,
  materials: material => 0 - getMaterialCostKopecks(material),
  expenses: expense => 0 - expense.amount_kopecks,
};

/** Returns whether `record` moved money. A material that is not bought yet did not. */
export function isTransactionRecord(table, record) {
  return table !== 'materials' || record.is_purchased;
}

/** @returns {Transaction} */
export function buildTransaction(table, record) {
  return {
    id: record.id,
    table,
    record,
    date: record.date,
    amountKopecks: AMOUNT_GETTERS[table](record),
  };
}

/** Orders transactions, or their records, by date, latest first. Ids sort by creation, so they order the entries of one day. */
export function compareNewestFirst(left, right) {
  if (left.date !== right.date) {
    return left.date < right.date ? 1 : -1;
  }
  return left.id < right.id ? 1 : -1;
}

/**
 * Returns the figures of a period. Materials and expenses are positive; the other two can be negative.
 * @param {{table: string, amountKopecks: number}[]} transactions Transactions, or sums of them.
 */
export function summarizeTransactions(transactions) {
  const sums = {receipts: 0, materials: 0, expenses: 0};
  transactions.forEach(({table, amountKopecks}) => {
    sums[table] += amountKopecks;
  });
  return {
    receivedKopecks: sums.receipts,
    materialsKopecks: Math.abs(sums.materials),
    expensesKopecks: Math.abs(sums.expenses),
    profitKopecks: sums.receipts + sums.materials + sums.expenses,
  };
}

/** Returns the sum of the transactions that `records` of `table` make. */
export function sumRecords(table, records) {
  return sumBy(records, AMOUNT_GETTERS[table]);
}
