// The tables that Finances exports, in the shape that formatCsv takes.
import {weakMapMemoize} from '@reduxjs/toolkit';
import {getTransactionTitle} from './financeTexts.js';

const buildAmountColumn = (title, t) => ({
  title: t('finances.csv.inRoubles', {title}),
  type: 'amount',
});

/**
 * Returns a row for each of `transactions`. The amount column sums to their profit.
 * @param {(orderId: string | null) => object | null} findOrderRow
 */
export function buildTransactionTable(transactions, findOrderRow, t) {
  // A table has thousands of rows, but few distinct texts and far fewer orders.
  const translateKey = weakMapMemoize(t);
  const getOrderRow = weakMapMemoize(findOrderRow);
  const buildRow = transaction => {
    const {table, record, date, amountKopecks} = transaction;
    const orderRow = getOrderRow(record.order_id);
    return [
      date,
      translateKey(
        record.kind === 'refund'
          ? 'common.receiptKind.refund'
          : `finances.transactions.types.${table}`,
      ),
      getTransactionTitle(transaction, translateKey),
      amountKopecks,
      orderRow?.group.order.order_number ?? null,
      orderRow?.group.order.title ?? null,
      orderRow?.client?.name ?? null,
      record.note ?? null,
    ];
  };
  return {
    columns: [
      {title: t('finances.columns.date'), type: 'date'},
      {title: t('finances.columns.type'), type: 'text'},
      {title: t('finances.columns.name'), type: 'text'},
      buildAmountColumn(t('finances.columns.amount'), t),
      {title: t('finances.columns.orderNumber'), type: 'number'},
      {title: t('finances.columns.order'), type: 'text'},
      {title: t('finances.columns.client'), type: 'text'},
      {title: t('finances.columns.note'), type: 'text'},
    ],
    rows: transactions.map(buildRow),
  };
}

export function buildDebtTable(debtRows, t) {
  return {
    columns: [
      {title: t('finances.columns.client'), type: 'text'},
      {title: t('finances.columns.phone'), type: 'text'},
      {title: t('finances.columns.orderNumber'), type: 'number'},
      {title: t('finances.columns.order'), type: 'text'},
      buildAmountColumn(t('finances.columns.owed'), t),
      {title: t('finances.columns.status'), type: 'text'},
      {title: t('finances.columns.dueDate'), type: 'date'},
      {title: t('finances.columns.overdueDayCount'), type: 'number'},
    ],
    rows: debtRows.map(({client, group: {order}, debt}) => [
      client?.name ?? null,
      client?.phone ?? null,
      order.order_number,
      order.title,
      debt.owedKopecks,
      t(debt.isDue ? 'finances.debtors.due' : 'finances.debtors.expected'),
      debt.dueDate,
      debt.overdueDayCount,
    ]),
  };
}
