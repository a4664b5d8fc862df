import {usePeriod} from '@smetka/core/hooks/finances/usePeriod';
import {useTransactionExport} from '@smetka/core/hooks/finances/useTransactionExport';
import {useTransactions} from '@smetka/core/hooks/finances/useTransactions';
import Download from 'lucide-react-native/icons/download';
import Wallet from 'lucide-react-native/icons/wallet';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChipGroup,
  EmptyPlaceholder,
  IconButton,
  NoResultsPlaceholder,
  SummaryLine,
} from '~components/Common';
import {HeaderSearch, Screen, ScreenHeader} from '~components/Layout';
import PeriodButton from './PeriodButton';
import TransactionList from './TransactionList';

const TransactionsScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const listRef = useRef(null);
  const period = usePeriod(route.params?.period);
  const list = useTransactions(period);
  const exportTransactions = useTransactionExport(period);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [list.filters, period]);

  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('finances.transactions.title')}
        subtitle={
          <PeriodButton
            period={period}
            onChange={value => navigation.setParams({period: value})}
          />
        }
        actions={
          <IconButton
            icon={Download}
            variant="header"
            label={t('finances.csv.action')}
            onPress={exportTransactions}
          />
        }>
        <HeaderSearch
          value={list.filters.query}
          placeholder={t('finances.transactions.search')}
          onChangeText={query => list.changeFilters({query})}
        />
      </ScreenHeader>
      <TransactionList
        ref={listRef}
        transactions={list.transactions}
        header={
          <>
            {list.tableOptions.length > 1 && (
              <ChipGroup
                options={list.tableOptions}
                value={list.filters.table}
                onChange={table => list.changeFilters({table})}
              />
            )}
            {list.transactions.length > 0 && (
              <SummaryLine
                label={t('finances.transactions.total')}
                value={list.totalText}
              />
            )}
            {list.emptyState === 'noResults' && (
              <NoResultsPlaceholder onReset={list.resetFilters} />
            )}
            {list.emptyState === 'noTransactions' && (
              <EmptyPlaceholder
                icon={Wallet}
                title={t('finances.transactions.emptyTitle')}
                message={t('finances.transactions.emptyMessage')}
              />
            )}
          </>
        }
      />
    </Screen>
  );
};

export default TransactionsScreen;
