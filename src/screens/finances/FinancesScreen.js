import {useFinances} from '@smetka/core/hooks/finances/useFinances';
import {usePeriod} from '@smetka/core/hooks/finances/usePeriod';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyPlaceholder,
  IconButton,
  MetricRow,
  MetricTile,
  SyncNotice,
} from '~components/Common';
import {Screen, ScreenHeader, ScreenScroll} from '~components/Layout';
import FinanceLinks from './FinanceLinks';
import IncomeSplitCard from './IncomeSplitCard';
import PeriodButton from './PeriodButton';
import RecentTransactions from './RecentTransactions';
import TrendCard from './TrendCard';

const TILE_KEYS = ['received', 'profit'];

const FinancesScreen = ({navigation}) => {
  const {t} = useTranslation();
  const [chosenPeriod, setChosenPeriod] = useState(null);
  const period = usePeriod(chosenPeriod);
  const finances = useFinances(period, {
    onAddExpense: () => navigation.navigate('ExpenseEdit', {period}),
  });

  const renderTile = key => {
    const {label, value, tone, change} = finances.metrics[key];
    return (
      <MetricTile
        key={key}
        accessible
        testID={`finances-${key}`}
        label={label}
        value={value}
        valueColor={tone}
        caption={change?.text}
        captionColor={change?.tone}
      />
    );
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.finances')}
        subtitle={<PeriodButton period={period} onChange={setChosenPeriod} />}
        actions={
          <>
            <IconButton
              icon={Download}
              variant="headerRound"
              label={t('finances.csv.action')}
              onPress={finances.exportTransactions}
            />
            <IconButton
              icon={Plus}
              variant="accent"
              label={t('finances.expenses.add')}
              onPress={finances.addExpense}
            />
          </>
        }
      />
      <ScreenScroll testID="finances-content">
        <SyncNotice />
        <MetricRow>{TILE_KEYS.map(renderTile)}</MetricRow>
        {finances.summary.transactionCount > 0 && (
          <IncomeSplitCard finances={finances} />
        )}
        {finances.isEmpty && (
          <EmptyPlaceholder
            icon={ChartPie}
            title={t('finances.transactions.emptyTitle')}
            message={t('finances.transactions.emptyMessage')}
            action={{
              label: t('finances.transactions.openOrders'),
              onPress: () => navigation.navigate('Orders'),
            }}
          />
        )}
        <FinanceLinks finances={finances} period={period} />
        <TrendCard period={period} onSelect={setChosenPeriod} />
        <RecentTransactions period={period} />
      </ScreenScroll>
    </Screen>
  );
};

export default FinancesScreen;
