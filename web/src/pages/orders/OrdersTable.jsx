import {
  buildOrderSummary,
  getKeyDate,
} from '@smetka/core/hooks/orders/useOrderSummary';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {memoizeByObject} from '@smetka/core/memoize';
import {
  getBalanceKopecks,
  getOrderTotals,
} from '@smetka/core/redux/selectors/orderTotals';
import {ORDER_STATUSES} from '@smetka/domain/enums';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import DataTable from '../../components/DataTable';
import StatusBadge from '../../components/StatusBadge';
import {BalanceCell, TimingCell, TitleCell, TotalCell} from './OrderCells';
import classes from './orders.module.css';

const buildColumns = (t, {today, formatAmount}, getSummary, isClientHidden) => [
  {
    key: 'number',
    title: t('orders.table.number'),
    width: 76,
    visibleFrom: 1040,
    getSortValue: row => row.group.order.order_number,
    renderCell: row => (
      <span className={classes.secondary}>{row.group.order.order_number}</span>
    ),
  },
  {
    key: 'title',
    title: t('orders.card.title'),
    getSortValue: row => row.group.order.title,
    renderCell: (row, isHidden) => (
      <TitleCell
        row={row}
        summary={getSummary(row)}
        isClientHidden={isClientHidden}
        hasTiming={isHidden('due')}
        hasStatus={isHidden('status')}
      />
    ),
  },
  {
    key: 'tags',
    title: t('common.tags.label'),
    width: 180,
    visibleFrom: 1300,
    renderCell: row => (
      <div className={classes.caption}>{row.group.order.tags.join(', ')}</div>
    ),
  },
  {
    key: 'status',
    title: t('orders.form.status'),
    width: 136,
    visibleFrom: 560,
    getSortValue: row => ORDER_STATUSES.indexOf(row.group.order.status),
    renderCell: row => <StatusBadge status={row.group.order.status} />,
  },
  {
    key: 'due',
    title: t('orders.table.timing'),
    width: 216,
    visibleFrom: 960,
    getSortValue: row => getKeyDate(row.group, today).date,
    renderCell: row => <TimingCell summary={getSummary(row)} />,
  },
  {
    key: 'total',
    title: t('orders.table.total'),
    width: 144,
    align: 'right',
    visibleFrom: 700,
    getSortValue: row => getOrderTotals(row.group).totalKopecks,
    renderCell: row => (
      <TotalCell summary={getSummary(row)} formatAmount={formatAmount} />
    ),
  },
  {
    key: 'owed',
    title: t('orders.summary.owed'),
    width: 156,
    align: 'right',
    visibleFrom: 560,
    getSortValue: row => getBalanceKopecks(row.group),
    renderCell: row => <BalanceCell summary={getSummary(row)} />,
  },
];

/** A table of OrderRows, each of which opens its order. Other props go to DataTable. */
const OrdersTable = ({isClientHidden, ...tableProps}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigate = useNavigate();
  const columns = useMemo(() => {
    const getSummary = memoizeByObject(row =>
      buildOrderSummary(row.group, t, format),
    );
    return buildColumns(t, format, getSummary, isClientHidden);
  }, [t, format, isClientHidden]);
  const openOrder = useCallback(
    row => navigate(`/orders/${row.id}`),
    [navigate],
  );
  return (
    <DataTable
      label={t('common.tabs.orders')}
      columns={columns}
      onRowClick={openOrder}
      {...tableProps}
    />
  );
};

export default OrdersTable;
