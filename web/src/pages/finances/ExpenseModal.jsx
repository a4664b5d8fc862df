import {useExpenseForm} from '@smetka/core/hooks/finances/useExpenseForm';
import {useTranslation} from 'react-i18next';
import FormModal from '../../components/FormModal';
import AmountField from '../../components/fields/AmountField';
import DateField from '../../components/fields/DateField';
import FieldRow from '../../components/fields/FieldRow';
import OrderField from '../../components/fields/OrderField';
import SelectField from '../../components/fields/SelectField';
import TextField from '../../components/fields/TextField';

const ExpenseModal = ({orderId, expenseId, period, onClose}) => {
  const {t} = useTranslation();
  const editor = useExpenseForm({orderId, expenseId, period, onClose});
  const {control} = editor.form;
  return (
    <FormModal
      form={editor.form}
      title={editor.title}
      onClose={onClose}
      onDelete={editor.deleteExpense}>
      <AmountField
        control={control}
        name="amount_kopecks"
        label={t('finances.columns.amount')}
      />
      <FieldRow>
        <SelectField
          control={control}
          name="category"
          label={t('finances.columns.category')}
          options={editor.categoryOptions}
        />
        <DateField
          control={control}
          name="date"
          label={t('finances.columns.date')}
        />
      </FieldRow>
      <TextField
        control={control}
        name="note"
        label={t('finances.columns.note')}
        placeholder={t('finances.expenses.notePlaceholder')}
      />
      {editor.canChooseOrder && (
        <OrderField
          control={control}
          name="order_id"
          label={t('finances.columns.order')}
          placeholder={t('finances.expenses.noOrder')}
          clearable
        />
      )}
    </FormModal>
  );
};

export default ExpenseModal;
