import {useExpenses} from '@smetka/core/hooks/finances/useExpenses';
import {usePeriod} from '@smetka/core/hooks/finances/usePeriod';
import Crown from 'lucide-react-native/icons/crown';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  EmptyPlaceholder,
  Notice,
  ProGate,
} from '~components/Common';
import {
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScroll,
} from '~components/Layout';
import ExpenseCategoriesCard from './ExpenseCategoriesCard';
import PeriodButton from './PeriodButton';
import TransactionList from './TransactionList';

const ExpensesScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const period = usePeriod(route.params?.period);
  const expenses = useExpenses(period, {
    onAddExpense: () => navigation.navigate('ExpenseEdit', {period}),
  });

  if (expenses.isLocked) {
    return (
      <Screen>
        <ScreenHeader hasBackButton title={t('finances.expenses.title')} />
        <ScreenScroll>
          <ProGate
            title={t('finances.expenses.lockedTitle')}
            message={t('finances.expenses.lockedMessage')}
          />
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('finances.expenses.title')}
        subtitle={
          <PeriodButton
            period={period}
            onChange={value => navigation.setParams({period: value})}
          />
        }
      />
      <TransactionList
        transactions={expenses.transactions}
        header={
          <>
            {!expenses.isPro && (
              <Notice
                icon={Crown}
                text={t('finances.expenses.downgradeNotice')}
                onPress={expenses.showUpsell}
              />
            )}
            {expenses.categories.length > 0 && (
              <ExpenseCategoriesCard
                totalText={expenses.totalText}
                categories={expenses.categories}
              />
            )}
            {expenses.isEmpty && (
              <EmptyPlaceholder
                icon={Wallet}
                title={t('finances.expenses.emptyTitle')}
                message={t('finances.expenses.emptyMessage')}
              />
            )}
          </>
        }
      />
      <ScreenFooter>
        <ActionButton
          icon={Plus}
          variant="accent"
          label={t('finances.expenses.add')}
          onPress={expenses.addExpense}
        />
      </ScreenFooter>
    </Screen>
  );
};

export default ExpensesScreen;
