import {Text} from '@mantine/core';
import {selectClientSummaryGetter} from '@smetka/core/redux/selectors/clientSelectors';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useNavigate} from 'react-router';
import DataTable from '../../components/DataTable';
import {BalanceCell, NameCell, OrderCountCell, TotalCell} from './ClientCells';

const buildColumns = (t, getSummary) => [
  {
    key: 'name',
    title: t('orders.client.label'),
    getSortValue: client => client.name,
    renderCell: (client, isHidden) => (
      <NameCell
        client={client}
        hasTags={isHidden('tags')}
        hasOrders={isHidden('orders')}
      />
    ),
  },
  {
    key: 'tags',
    title: t('common.tags.label'),
    width: 170,
    visibleFrom: 960,
    renderCell: client => (
      <Text size="sm" c="dimmed" lineClamp={2}>
        {client.tags.join(', ')}
      </Text>
    ),
  },
  {
    key: 'orders',
    title: t('common.tabs.orders'),
    width: 84,
    align: 'right',
    visibleFrom: 680,
    getSortValue: client => getSummary(client.id).orderCount,
    renderCell: client => <OrderCountCell client={client} />,
  },
  {
    key: 'total',
    title: t('orders.table.total'),
    width: 150,
    align: 'right',
    visibleFrom: 680,
    getSortValue: client => getSummary(client.id).totalKopecks,
    renderCell: client => <TotalCell client={client} />,
  },
  {
    key: 'owed',
    title: t('clients.summary.balance'),
    width: 170,
    align: 'right',
    visibleFrom: 680,
    getSortValue: client => getSummary(client.id).owedKopecks,
    renderCell: client => <BalanceCell client={client} />,
  },
];

/** A table of clients, each of which opens its page. The props go to DataTable. */
const ClientsTable = tableProps => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const getSummary = useSelector(selectClientSummaryGetter);
  const columns = useMemo(() => buildColumns(t, getSummary), [t, getSummary]);
  const openClient = useCallback(
    client => navigate(`/clients/${client.id}`),
    [navigate],
  );
  return (
    <DataTable
      label={t('common.tabs.clients')}
      columns={columns}
      onRowClick={openClient}
      {...tableProps}
    />
  );
};

export default ClientsTable;
