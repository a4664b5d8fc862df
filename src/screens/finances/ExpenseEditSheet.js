import {useExpenseForm} from '@smetka/core/hooks/finances/useExpenseForm';
import {useFormField} from '@smetka/core/hooks/useFormField';
import {useTranslation} from 'react-i18next';
import {AmountField, DateField, FormSheet, TextField} from '~components/Form';
import OrderField from '~components/Orders/OrderField';
import ChipGrid from './ChipGrid';

const ExpenseEditSheet = ({navigation, route}) => {
  const {t} = useTranslation();
  const editor = useExpenseForm({
    ...route.params,
    onClose: () => navigation.goBack(),
  });
  const category = useFormField(editor.form.control, 'category');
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
      <ChipGrid
        label={t('finances.columns.category')}
        options={editor.categoryOptions.map(option => ({
          ...option,
          isSelected: option.value === category.value,
        }))}
        columnCount={3}
        onSelect={option => category.onChange(option.value)}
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
