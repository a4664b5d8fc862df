import {usePlan} from '@smetka/core/hooks/usePlan';
import {listOrderExpenses} from '@smetka/core/redux/selectors/financeSelectors';
import {useTranslation} from 'react-i18next';
import RecordsCard from '../orders/RecordsCard';
import ExpenseModal from './ExpenseModal';
import TransactionsTable from './TransactionsTable';

const OrderExpensesPanel = ({group, onOpenEditor}) => {
  const {t} = useTranslation();
  const {checkPro} = usePlan();
  const addExpense = () =>
    checkPro() && onOpenEditor(ExpenseModal, {orderId: group.order.id});
  return (
    <RecordsCard addLabel={t('finances.expenses.add')} onAdd={addExpense}>
      <TransactionsTable
        label={t('finances.expenses.title')}
        transactions={listOrderExpenses(group)}
        isOrderHidden
        onOpenEditor={onOpenEditor}
      />
    </RecordsCard>
  );
};

export default OrderExpensesPanel;
