import {Button, Text} from '@mantine/core';
import {useFinances} from '@smetka/core/hooks/finances/useFinances';
import {Crown, Plus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import MetricStrip from '../../components/MetricStrip';
import MetricTile from '../../components/MetricTile';
import PageHeader from '../../components/PageHeader';
import {useEditor} from '../../hooks/useEditor';
import ExpenseModal from './ExpenseModal';
import ExportButton from './ExportButton';
import FinanceLinks from './FinanceLinks';
import IncomeSplitCard from './IncomeSplitCard';
import PeriodControl from './PeriodControl';
import TransactionsCard from './TransactionsCard';
import TrendCard from './TrendCard';
import classes from './finances.module.css';
import {usePeriodParams} from './usePeriodParams';

const Metric = ({change, ...tileProps}) => (
  <MetricTile
    {...tileProps}
    caption={
      change && (
        <Text inherit c={change.tone}>
          {change.text}
        </Text>
      )
    }
  />
);

const FinancesPage = () => {
  const {t} = useTranslation();
  const [period, changePeriod] = usePeriodParams();
  const [editor, openEditor] = useEditor();
  const finances = useFinances(period, {
    onAddExpense: () => openEditor(ExpenseModal, {period}),
  });
  const {metrics} = finances;
  return (
    <>
      <PageHeader
        title={t('common.tabs.finances')}
        actions={
          <>
            <PeriodControl period={period} onChange={changePeriod} />
            <ExportButton onClick={finances.exportTransactions} />
            <Button
              color="accent"
              leftSection={
                finances.isPro ? <Plus size={18} /> : <Crown size={18} />
              }
              onClick={finances.addExpense}>
              {t('finances.expenses.single')}
            </Button>
          </>
        }
      />
      <MetricStrip>
        <Metric {...metrics.received} />
        <Metric {...metrics.materials} />
        {finances.areExpensesShown && <Metric {...metrics.expenses} />}
        <Metric {...metrics.profit} />
      </MetricStrip>
      <div className={classes.cards}>
        {finances.summary.transactionCount > 0 && (
          <IncomeSplitCard finances={finances} />
        )}
        <TrendCard period={period} onSelect={changePeriod} />
      </div>
      <FinanceLinks finances={finances} period={period} />
      <TransactionsCard period={period} onOpenEditor={openEditor} />
      {editor}
    </>
  );
};

export default FinancesPage;
