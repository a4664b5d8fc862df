import {useOrderForm} from '@smetka/core/hooks/orders/useOrderForm';
import {Copy} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import FormModal from '../../components/FormModal';
import Notice from '../../components/Notice';
import AmountField from '../../components/fields/AmountField';
import DateField from '../../components/fields/DateField';
import FieldRow from '../../components/fields/FieldRow';
import MultilineField from '../../components/fields/MultilineField';
import SelectField from '../../components/fields/SelectField';
import TagsField from '../../components/fields/TagsField';
import TextField from '../../components/fields/TextField';
import OrderClientFields from './OrderClientFields';
import OrderSiteFields from './OrderSiteFields';

/** `formOptions` are `orderId`, `clientId` or `sourceOrderId`. A new order opens its page. */
const OrderModal = ({onClose, ...formOptions}) => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const handleSaved = orderId => {
    onClose();
    if (!formOptions.orderId) {
      navigate(`/orders/${orderId}`, {state: {isNewOrder: true}});
    }
  };
  const {form, title, statusOptions, tagSuggestions} = useOrderForm({
    ...formOptions,
    onSaved: handleSaved,
  });
  const {control} = form;

  return (
    <FormModal
      form={form}
      title={title}
      size={820}
      yOffset="3dvh"
      onClose={onClose}>
      {formOptions.sourceOrderId && (
        <Notice tone="info" icon={Copy}>
          {t('orders.form.copyHint')}
        </Notice>
      )}
      <TextField
        control={control}
        name="title"
        label={t('orders.form.title')}
        placeholder={t('orders.form.titlePlaceholder')}
      />
      <OrderClientFields form={form} />
      <OrderSiteFields form={form} draftVisit={formOptions.draftVisit} />
      <FieldRow>
        <DateField
          control={control}
          name="start_date"
          label={t('orders.form.startDate')}
        />
        <DateField
          control={control}
          name="deadline"
          label={t('orders.form.deadline')}
        />
        <DateField
          control={control}
          name="payment_due"
          label={t('orders.form.paymentDue')}
          description={t('orders.form.paymentDueHint')}
        />
      </FieldRow>
      <FieldRow>
        <SelectField
          control={control}
          name="status"
          label={t('orders.form.status')}
          options={statusOptions}
        />
        <TagsField control={control} name="tags" suggestions={tagSuggestions} />
        <AmountField
          control={control}
          name="agreed_advance_kopecks"
          label={t('orders.form.agreedAdvance')}
          description={t('orders.form.agreedAdvanceHint')}
        />
      </FieldRow>
      <MultilineField
        control={control}
        name="notes"
        minRows={1}
        label={t('orders.form.notes')}
        placeholder={t('orders.form.notesPlaceholder')}
      />
    </FormModal>
  );
};

export default OrderModal;
