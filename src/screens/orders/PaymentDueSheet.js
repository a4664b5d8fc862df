import {usePaymentDueForm} from '@smetka/core/hooks/orders/usePaymentDueForm';
import {useTranslation} from 'react-i18next';
import {DateField, FormSheet} from '~components/Form';

const PaymentDueSheet = ({navigation, route}) => {
  const {t} = useTranslation();
  const form = usePaymentDueForm({
    orderId: route.params.orderId,
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormSheet form={form} title={t('orders.completion.paymentDueTitle')}>
      <DateField
        name="payment_due"
        label={t('orders.form.paymentDue')}
        hint={t('orders.form.paymentDueHint')}
      />
    </FormSheet>
  );
};

export default PaymentDueSheet;
