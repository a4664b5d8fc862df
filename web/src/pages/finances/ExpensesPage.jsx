import {Button, Progress, Stack} from '@mantine/core';
import {useExpenses} from '@smetka/core/hooks/finances/useExpenses';
import {Crown, Plus, Wallet} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import MetricTile from '../../components/MetricTile';
import Notice from '../../components/Notice';
import PageHeader from '../../components/PageHeader';
import ProGate from '../../components/ProGate';
import SummaryLine from '../../components/SummaryLine';
import {useEditor} from '../../hooks/useEditor';
import ExpenseModal from './ExpenseModal';
import PeriodControl from './PeriodControl';
import TransactionsTable from './TransactionsTable';
import classes from './finances.module.css';
import {buildPeriodQuery, usePeriodParams} from './usePeriodParams';

const CategoriesCard = ({totalText, categories}) => {
  const {t} = useTranslation();
  return (
    <Card>
      <MetricTile label={t('finances.expenses.total')} value={totalText} />
      <div className={classes.categories}>
        {categories.map(({key, label, value, fraction}) => (
          <Stack key={key} gap={4}>
            <SummaryLine label={label} value={value} />
            <Progress
              value={fraction * 100}
              aria-label={label}
              color="accent"
              size={6}
            />
          </Stack>
        ))}
      </div>
    </Card>
  );
};

const ExpenseList = ({expenses, onOpenEditor}) => {
  const {t} = useTranslation();
  if (expenses.isEmpty) {
    return (
      <Card>
        <EmptyPlaceholder
          icon={Wallet}
          title={t('finances.expenses.emptyTitle')}
          message={t('finances.expenses.emptyMessage')}
          actionLabel={t('finances.expenses.add')}
          actionIcon={Plus}
          onAction={expenses.addExpense}
        />
      </Card>
    );
  }
  return (
    <>
      <CategoriesCard
        totalText={expenses.totalText}
        categories={expenses.categories}
      />
      <Card isFlush>
        <TransactionsTable
          label={t('finances.expenses.title')}
          transactions={expenses.transactions}
          isOrderHidden={
            !expenses.transactions.some(({record}) => record.order_id)
          }
          onOpenEditor={onOpenEditor}
        />
      </Card>
    </>
  );
};

const ExpensesPage = () => {
  const {t} = useTranslation();
  const [period, changePeriod] = usePeriodParams();
  const [editor, openEditor] = useEditor();
  const expenses = useExpenses(period, {
    onAddExpense: () => openEditor(ExpenseModal, {period}),
  });
  return (
    <>
      <PageHeader
        title={t('finances.expenses.title')}
        breadcrumbs={[
          {
            label: t('common.tabs.finances'),
            to: `/finances?${buildPeriodQuery(period)}`,
          },
        ]}
        actions={
          !expenses.isLocked && (
            <>
              <PeriodControl period={period} onChange={changePeriod} />
              <Button
                color="accent"
                leftSection={<Plus size={18} />}
                onClick={expenses.addExpense}>
                {t('finances.expenses.single')}
              </Button>
            </>
          )
        }
      />
      {expenses.isLocked ? (
        <ProGate
          title={t('finances.expenses.lockedTitle')}
          message={t('finances.expenses.lockedMessage')}
        />
      ) : (
        <>
          {!expenses.isPro && (
            <Notice tone="warning" icon={Crown}>
              {t('finances.expenses.downgradeNotice')}
            </Notice>
          )}
          <ExpenseList expenses={expenses} onOpenEditor={openEditor} />
        </>
      )}
      {editor}
    </>
  );
};

export default ExpensesPage;
