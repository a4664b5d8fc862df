import DebtorsScreen from './DebtorsScreen';
import ExpenseEditSheet from './ExpenseEditSheet';
import ExpensesScreen from './ExpensesScreen';
import TransactionsScreen from './TransactionsScreen';

export default {
  screens: {
    Debtors: DebtorsScreen,
    Expenses: ExpensesScreen,
    Transactions: TransactionsScreen,
  },
  sheets: {ExpenseEdit: ExpenseEditSheet},
};
