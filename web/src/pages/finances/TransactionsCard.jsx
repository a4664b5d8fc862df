import {Group} from '@mantine/core';
import {useTransactions} from '@smetka/core/hooks/finances/useTransactions';
import {ChartPie} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import NoResults from '../../components/NoResults';
import SearchField from '../../components/SearchField';
import SummaryLine from '../../components/SummaryLine';
import TransactionsTable from './TransactionsTable';

const TransactionsCard = ({period, onOpenEditor}) => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const list = useTransactions(period);

  if (list.emptyState === 'noTransactions') {
    return (
      <Card>
        <EmptyPlaceholder
          icon={ChartPie}
          title={t('finances.transactions.emptyTitle')}
          message={t('finances.transactions.emptyMessage')}
          actionLabel={t('finances.transactions.openOrders')}
          onAction={() => navigate('/orders')}
        />
      </Card>
    );
  }
  return (
    <Card
      isFlush
      title={t('finances.transactions.title')}
      action={
        <SummaryLine
          label={t('finances.transactions.total')}
          value={list.totalText}
        />
      }>
      <Group justify="space-between" gap="xs" px="md" pb={4}>
        <ChipGroup
          label={t('finances.transactions.filter')}
          options={list.tableOptions}
          value={list.filters.table}
          onChange={table => list.changeFilters({table})}
        />
        <SearchField
          label={t('finances.transactions.search')}
          value={list.filters.query}
          onChange={query => list.changeFilters({query})}
          w={{base: '100%', sm: 256}}
        />
      </Group>
      {list.emptyState === 'noResults' ? (
        <NoResults onReset={list.resetFilters} />
      ) : (
        <TransactionsTable
          label={t('finances.transactions.title')}
          transactions={list.transactions}
          onOpenEditor={onOpenEditor}
        />
      )}
    </Card>
  );
};

export default TransactionsCard;
