import {Button, Text} from '@mantine/core';
import {useFinances} from '@smetka/core/hooks/finances/useFinances';
import {Crown, Plus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import MetricStrip from '../../components/MetricStrip';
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

const addChangeCaption = ({change, ...metric}) => ({
  ...metric,
  caption: change && (
    <Text inherit c={change.tone}>
      {change.text}
    </Text>
  ),
});

const FinancesPage = () => {
  const {t} = useTranslation();
  const [period, changePeriod] = usePeriodParams();
  const [editor, openEditor] = useEditor();
  const finances = useFinances(period, {
    onAddExpense: () => openEditor(ExpenseModal, {period}),
  });
  const {received, materials, expenses, profit} = finances.metrics;
  const shownMetrics = finances.areExpensesShown
    ? [received, materials, expenses, profit]
    : [received, materials, profit];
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
              variant={finances.isPro ? 'filled' : 'default'}
              leftSection={
                finances.isPro ? <Plus size={18} /> : <Crown size={18} />
              }
              onClick={finances.addExpense}>
              {t('finances.expenses.single')}
            </Button>
          </>
        }
      />
      <MetricStrip metrics={shownMetrics.map(addChangeCaption)} />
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
