import {Button} from '@mantine/core';
import {usePlan} from '@smetka/core/hooks/usePlan';
import {listOrderExpenses} from '@smetka/core/redux/selectors/financeSelectors';
import {Plus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ExpenseModal from './ExpenseModal';
import TransactionsTable from './TransactionsTable';

const OrderExpensesPanel = ({group, onOpenEditor}) => {
  const {t} = useTranslation();
  const {checkPro} = usePlan();
  const addExpense = () =>
    checkPro() && onOpenEditor(ExpenseModal, {orderId: group.order.id});
  return (
    <Card isFlush>
      <TransactionsTable
        label={t('finances.expenses.title')}
        transactions={listOrderExpenses(group)}
        isOrderHidden
        onOpenEditor={onOpenEditor}
      />
      <Button
        variant="default"
        mx="md"
        my="xs"
        leftSection={<Plus size={18} />}
        onClick={addExpense}>
        {t('finances.expenses.add')}
      </Button>
    </Card>
  );
};

export default OrderExpensesPanel;
