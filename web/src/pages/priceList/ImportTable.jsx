import {Text} from '@mantine/core';
import {formatImportField} from '@smetka/core/hooks/priceList/importPlan';
import {getImportErrorText} from '@smetka/core/hooks/priceList/usePriceImport';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import DataTable from '../../components/DataTable';

const buildItemColumns = (t, formatAmount) => [
  {
    key: 'name',
    title: t('priceList.item.name'),
    renderCell: row => row.item.name,
  },
  {
    key: 'workType',
    title: t('priceList.item.workType'),
    width: 190,
    visibleFrom: 640,
    renderCell: row => formatImportField(row, 'work_type'),
  },
  {
    key: 'unit',
    title: t('priceList.item.unit'),
    width: 96,
    visibleFrom: 420,
    renderCell: row => formatImportField(row, 'unit'),
  },
  {
    key: 'price',
    title: t('priceList.item.price'),
    width: 120,
    align: 'right',
    renderCell: row => (
      <Text fw={600}>
        {formatImportField(row, 'price_kopecks', formatAmount)}
      </Text>
    ),
  },
];

const buildErrorColumns = t => [
  {
    key: 'row',
    title: t('priceList.import.row'),
    width: 72,
    renderCell: row => row.row_number,
  },
  {
    key: 'problem',
    title: t('priceList.import.problem'),
    renderCell: row => (
      <Text c="danger">{getImportErrorText(t, row.code)}</Text>
    ),
  },
];

/** The `rows` of the open `tab` of usePriceImport. */
const ImportTable = ({tab, rows}) => {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const columns = useMemo(
    () =>
      tab === 'errors'
        ? buildErrorColumns(t)
        : buildItemColumns(t, formatAmount),
    [formatAmount, t, tab],
  );
  return (
    <DataTable
      key={tab}
      label={t(`priceList.import.tabs.${tab}`)}
      rows={rows}
      columns={columns}
      maxHeight={280}
    />
  );
};

export default ImportTable;
