import {usePaymentDueForm} from '@smetka/core/hooks/orders/usePaymentDueForm';
import {useTranslation} from 'react-i18next';
import FormModal from '../../components/FormModal';
import DateField from '../../components/fields/DateField';

const PaymentDueModal = ({orderId, onClose}) => {
  const {t} = useTranslation();
  const form = usePaymentDueForm({orderId, onSaved: onClose});
  return (
    <FormModal
      form={form}
      title={t('orders.completion.paymentDueTitle')}
      onClose={onClose}>
      <DateField
        control={form.control}
        name="payment_due"
        label={t('orders.form.paymentDue')}
        description={t('orders.form.paymentDueHint')}
      />
    </FormModal>
  );
};

export default PaymentDueModal;
