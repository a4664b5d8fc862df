import {EXPENSE_CATEGORIES} from '@smetka/domain/enums';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {expenseSchema} from '../../forms/financeSchemas.js';
import {replaceMovedRecord} from '../../orderChanges.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {selectRecord} from '../../redux/selectors/recordSelectors.js';
import {useEditorDelete} from '../useEditorDelete.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useRecordForm} from '../useRecordForm.js';

/** The editor of an expense. `orderId` is the order that it belongs to, if any. `period` is the one shown behind it. */
export function useExpenseForm({orderId = null, expenseId, period, onClose}) {
  const {t} = useTranslation();
  const {today, formatAmount, formatAmountInput, formatDate} = useFormat();
  const {showMessage} = useFeedback();
  const isPro = useSelector(selectIsPro);
  const expense = useSelector(state =>
    selectRecord(state, 'expenses', {id: expenseId, order_id: orderId}),
  );

  function handleSaved(_recordId, {date}) {
    // Without the message, an expense that is missing from the list would be entered again.
    if (period && (date < period.startDate || date > period.endDate)) {
      showMessage({
        text: t('finances.expenses.savedOutsidePeriod', {
          date: formatDate(date),
        }),
      });
    }
    onClose();
  }

  const form = useRecordForm({
    table: 'expenses',
    record: expense,
    schema: expenseSchema,
    getFormValues: values => ({
      amount_kopecks: formatAmountInput(values?.amount_kopecks),
      category: values?.category ?? (orderId ? 'crew_pay' : 'fuel'),
      date: values?.date ?? today,
      note: values?.note ?? '',
      order_id: orderId,
    }),
    extendChanges: replaceMovedRecord,
    onSaved: handleSaved,
  });
  const deleteRecord = useEditorDelete({
    table: 'expenses',
    orderId,
    form,
    onClose,
  });
  const deleteExpense = () =>
    deleteRecord({
      title: t('finances.expenses.deleteTitle', {
        amount: formatAmount(expense.amount_kopecks),
      }),
    });

  return {
    form,
    title: t(
      form.isNew ? 'finances.expenses.newTitle' : 'finances.expenses.single',
    ),
    categoryOptions: EXPENSE_CATEGORIES.map(value => ({
      value,
      label: t(`finances.category.${value}`),
    })),
    // Moving inserts a record, which the free plan does not allow.
    canChooseOrder: form.isNew ? orderId === null : isPro,
    deleteExpense: expense && deleteExpense,
  };
}
