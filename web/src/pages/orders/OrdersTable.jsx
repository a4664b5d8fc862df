import {Text} from '@mantine/core';
import {
  getBalanceKopecks,
  getKeyDate,
} from '@smetka/core/hooks/orders/useOrderSummary';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {getOrderTotals} from '@smetka/core/redux/selectors/orderTotals';
import {ORDER_STATUSES} from '@smetka/domain/enums';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import DataTable from '../../components/DataTable';
import StatusBadge from '../../components/StatusBadge';
import {BalanceCell, TimingCell, TitleCell, TotalCell} from './OrderCells';
import classes from './orders.module.css';

const buildColumns = (t, today, isClientHidden) => [
  {
    key: 'number',
    title: t('orders.table.number'),
    width: 76,
    visibleFrom: 1000,
    getSortValue: row => row.group.order.order_number,
    renderCell: row => <Text c="dimmed">{row.group.order.order_number}</Text>,
  },
  {
    key: 'title',
    title: t('orders.card.title'),
    getSortValue: row => row.group.order.title,
    renderCell: row => <TitleCell row={row} isClientHidden={isClientHidden} />,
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
    width: 170,
    visibleFrom: 920,
    getSortValue: row => getKeyDate(row.group, today).date,
    renderCell: row => <TimingCell row={row} />,
  },
  {
    key: 'total',
    title: t('orders.table.total'),
    width: 144,
    align: 'right',
    visibleFrom: 700,
    getSortValue: row => getOrderTotals(row.group).totalKopecks,
    renderCell: row => <TotalCell row={row} />,
  },
  {
    key: 'owed',
    title: t('orders.summary.owed'),
    width: 156,
    align: 'right',
    visibleFrom: 560,
    getSortValue: row => getBalanceKopecks(row.group),
    renderCell: row => <BalanceCell row={row} />,
  },
];

/** A table of OrderRows, each of which opens its order. Other props go to DataTable. */
const OrdersTable = ({isClientHidden, ...tableProps}) => {
  const {t} = useTranslation();
  const {today} = useFormat();
  const navigate = useNavigate();
  const columns = useMemo(
    () => buildColumns(t, today, isClientHidden),
    [t, today, isClientHidden],
  );
  const openOrder = useCallback(
    row => navigate(`/orders/${row.id}`),
    [navigate],
  );
  return (
    <div className={classes.table}>
      <DataTable
        label={t('common.tabs.orders')}
        columns={columns}
        onRowClick={openOrder}
        {...tableProps}
      />
    </div>
  );
};

export default OrdersTable;
