import {Text} from '@mantine/core';
import {getEditorParameters} from '@smetka/core/hooks/editorParameters';
import {getTransactionTitle} from '@smetka/core/hooks/finances/financeTexts';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import DataTable from '../../components/DataTable';
import MaterialModal from '../orders/MaterialModal';
import ReceiptModal from '../orders/ReceiptModal';
import ExpenseModal from './ExpenseModal';
import {AmountCell, OrderCell, TitleCell} from './TransactionCells';

const WIDE_TABLE_WIDTH = 640;
const MODALS_BY_TABLE = {
  receipts: ReceiptModal,
  materials: MaterialModal,
  expenses: ExpenseModal,
};

const buildColumns = (t, {formatRelativeDate}, isOrderHidden) =>
  [
    {
      key: 'title',
      title: t('finances.columns.type'),
      getSortValue: transaction => getTransactionTitle(transaction, t),
      renderCell: (transaction, isHidden) => (
        <TitleCell
          transaction={transaction}
          hasDetails={isHidden('amount')}
          isOrderHidden={isOrderHidden}
        />
      ),
    },
    !isOrderHidden && {
      key: 'order',
      title: t('finances.columns.order'),
      visibleFrom: WIDE_TABLE_WIDTH,
      renderCell: transaction => <OrderCell transaction={transaction} />,
    },
    {
      key: 'date',
      title: t('finances.columns.date'),
      width: 124,
      visibleFrom: WIDE_TABLE_WIDTH,
      getSortValue: transaction => transaction.date,
      renderCell: transaction => (
        <Text c="dimmed">{formatRelativeDate(transaction.date)}</Text>
      ),
    },
    {
      key: 'amount',
      title: t('finances.columns.amount'),
      width: 164,
      align: 'right',
      visibleFrom: WIDE_TABLE_WIDTH,
      getSortValue: transaction => transaction.amountKopecks,
      renderCell: transaction => <AmountCell transaction={transaction} />,
    },
  ].filter(Boolean);

/** A row opens the editor of its record through `onOpenEditor(Modal, props)`. */
const TransactionsTable = ({
  label,
  transactions,
  isOrderHidden,
  onOpenEditor,
}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const columns = useMemo(
    () => buildColumns(t, format, isOrderHidden),
    [t, format, isOrderHidden],
  );
  const openRecord = useCallback(
    ({table, record}) =>
      onOpenEditor(MODALS_BY_TABLE[table], getEditorParameters(table, record)),
    [onOpenEditor],
  );
  return (
    <DataTable
      label={label}
      rows={transactions}
      columns={columns}
      onRowClick={openRecord}
    />
  );
};

export default TransactionsTable;
