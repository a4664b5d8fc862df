import {useExpenseForm} from '@smetka/core/hooks/finances/useExpenseForm';
import {useTranslation} from 'react-i18next';
import {
  AmountField,
  ChoiceField,
  DateField,
  FormSheet,
  TextField,
} from '~components/Form';
import OrderField from '~screens/orders/OrderField';

const ExpenseEditSheet = ({navigation, route}) => {
  const {t} = useTranslation();
  const editor = useExpenseForm({
    ...route.params,
    onClose: () => navigation.goBack(),
  });
  return (
    <FormSheet
      form={editor.form}
      title={editor.title}
      onDelete={editor.deleteExpense}>
      <AmountField
        name="amount_kopecks"
        label={t('finances.columns.amount')}
        isLarge
        autoFocus
      />
      <ChoiceField
        name="category"
        label={t('finances.columns.category')}
        isLabelHidden
        options={editor.categoryOptions}
      />
      <DateField name="date" label={t('finances.columns.date')} />
      <TextField
        name="note"
        label={t('finances.columns.note')}
        placeholder={t('finances.expenses.notePlaceholder')}
      />
      {editor.canChooseOrder && (
        <OrderField
          name="order_id"
          label={t('finances.columns.order')}
          placeholder={t('finances.expenses.noOrder')}
          isOptional
        />
      )}
    </FormSheet>
  );
};

export default ExpenseEditSheet;
