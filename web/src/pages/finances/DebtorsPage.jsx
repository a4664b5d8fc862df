import {useDebtors} from '@smetka/core/hooks/finances/useDebtors';
import {CircleCheck} from 'lucide-react';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import Card from '../../components/Card';
import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import MetricStrip from '../../components/MetricStrip';
import PageHeader from '../../components/PageHeader';
import ProGate from '../../components/ProGate';
import {useEditor} from '../../hooks/useEditor';
import {ActionsCell, ClientCell, DueDateCell, OwedCell} from './DebtCells';
import ExportButton from './ExportButton';

const WIDE_TABLE_WIDTH = 640;

const buildColumns = (t, onOpenEditor) => [
  {
    key: 'client',
    title: t('finances.columns.client'),
    getSortValue: row => row.client?.name ?? null,
    renderCell: (row, isHidden) => (
      <ClientCell
        row={row}
        hasDebt={isHidden('owed')}
        hasActions={isHidden('actions')}
        onOpenEditor={onOpenEditor}
      />
    ),
  },
  {
    key: 'dueDate',
    title: t('finances.columns.dueDate'),
    width: 172,
    visibleFrom: WIDE_TABLE_WIDTH,
    getSortValue: row => row.debt.dueDate,
    renderCell: row => <DueDateCell row={row} />,
  },
  {
    key: 'owed',
    title: t('finances.columns.owed'),
    width: 148,
    align: 'right',
    visibleFrom: WIDE_TABLE_WIDTH,
    getSortValue: row => row.debt.owedKopecks,
    renderCell: row => <OwedCell row={row} />,
  },
  {
    key: 'actions',
    title: t('finances.columns.actions'),
    isTitleHidden: true,
    width: 272,
    visibleFrom: 900,
    renderCell: row => <ActionsCell row={row} onOpenEditor={onOpenEditor} />,
  },
];

const DebtsCard = ({title, rows, onOpenEditor}) => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const columns = useMemo(
    () => buildColumns(t, onOpenEditor),
    [t, onOpenEditor],
  );
  const openOrder = useCallback(
    row => navigate(`/orders/${row.id}?section=receipts`),
    [navigate],
  );
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card isFlush title={title}>
      <DataTable
        label={title}
        rows={rows}
        columns={columns}
        onRowClick={openOrder}
      />
    </Card>
  );
};

const DebtorsPage = () => {
  const {t} = useTranslation();
  const [editor, openEditor] = useEditor();
  const {rows, metrics, isEmpty, exportDebts} = useDebtors();
  return (
    <>
      <PageHeader
        title={t('finances.debtors.title')}
        breadcrumbs={[{label: t('common.tabs.finances'), to: '/finances'}]}
        actions={rows.length > 0 && <ExportButton onClick={exportDebts} />}
      />
      <ProGate
        title={t('finances.debtors.lockedTitle')}
        message={t('finances.debtors.lockedMessage')}>
        {isEmpty ? (
          <Card>
            <EmptyPlaceholder
              icon={CircleCheck}
              tone="success"
              title={t('finances.debtors.emptyTitle')}
              message={t('finances.debtors.emptyMessage')}
            />
          </Card>
        ) : (
          <MetricStrip metrics={metrics} />
        )}
        <DebtsCard
          title={t('finances.debtors.due')}
          rows={rows.filter(row => row.debt.isDue)}
          onOpenEditor={openEditor}
        />
        <DebtsCard
          title={t('finances.debtors.expected')}
          rows={rows.filter(row => !row.debt.isDue)}
          onOpenEditor={openEditor}
        />
      </ProGate>
      {editor}
    </>
  );
};

export default DebtorsPage;
