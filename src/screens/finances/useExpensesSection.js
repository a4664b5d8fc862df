import {useNavigation} from '@react-navigation/native';
import {usePlan} from '@smetka/core/hooks/usePlan';
import {listOrderExpenses} from '@smetka/core/redux/selectors/financeSelectors';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import buildRecordRows from '~components/Layout/buildRecordRows';
import TransactionRow from './TransactionRow';

const renderRow = ({record, isFirst, isLast}) => (
  <TransactionRow
    transaction={record}
    isOrderHidden
    isFirst={isFirst}
    isLast={isLast}
  />
);

const useExpensesSection = (group, {isOpen}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {checkPro} = usePlan();
  const transactions = listOrderExpenses(group);
  const isHidden = transactions.length === 0;
  return {
    key: 'expenses',
    label: t('finances.expenses.title'),
    count: transactions.length,
    isHidden,
    rows: isOpen && !isHidden ? buildRecordRows(transactions) : [],
    renderRow,
    action: {
      label: t('finances.expenses.single'),
      icon: Plus,
      onPress: () =>
        checkPro() &&
        navigation.navigate('ExpenseEdit', {orderId: group.order.id}),
    },
  };
};

export default useExpensesSection;
