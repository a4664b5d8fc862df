import {addDays} from '@smetka/domain/dates';
import {useSelector} from 'react-redux';
import {paymentDueSchema} from '../../forms/orderSchemas.js';
import {selectToday} from '../../redux/reducers/todaySlice.js';
import {selectOrderGroup} from '../../redux/selectors/recordSelectors.js';
import {useRecordForm} from '../useRecordForm.js';

const DEFAULT_PAYMENT_TERM_DAYS = 7;

/** Edits only `payment_due`, for an order that is completed before it is paid. */
export function usePaymentDueForm({orderId, onSaved}) {
  const today = useSelector(selectToday);
  return useRecordForm({
    table: 'orders',
    record: useSelector(state => selectOrderGroup(state, orderId)?.order) ?? {
      id: orderId,
    },
    schema: paymentDueSchema,
    getFormValues: order => ({
      payment_due:
        order.payment_due ?? addDays(today, DEFAULT_PAYMENT_TERM_DAYS),
    }),
    onSaved,
  });
}
