import {useOrderForm} from '@smetka/core/hooks/orders/useOrderForm';
import Copy from 'lucide-react-native/icons/copy';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Notice, SectionTitle} from '~components/Common';
import {
  AmountField,
  DateField,
  FormScreen,
  TagsField,
  TextField,
  TimeField,
  TitleField,
} from '~components/Form';
import OrderClientFields from './OrderClientFields';
import OrderStatusField from './OrderStatusField';
import OrderVisitFields from './OrderVisitFields';

const OrderEditScreen = ({navigation, route: {params}}) => {
  const {t} = useTranslation();
  const {form, title, statusOptions, tagSuggestions} = useOrderForm({
    ...params,
    onSaved: orderId =>
      params?.orderId
        ? navigation.goBack()
        : navigation.replace('Order', {orderId}),
  });
  const clientId = useWatch({control: form.control, name: 'client_id'});

  return (
    <FormScreen form={form} title={title}>
      {params?.sourceOrderId && (
        <Notice icon={Copy} tone="info" text={t('orders.form.copyHint')} />
      )}
      <TitleField
        name="title"
        nextName={clientId ? 'address' : 'client_name'}
        label={t('orders.form.title')}
        placeholder={t('orders.form.titlePlaceholder')}
        autoFocus={form.isNew}
      />
      <OrderClientFields form={form} />
      <TextField
        name="address"
        label={t('orders.form.address')}
        placeholder={t('orders.form.addressPlaceholder')}
      />
      {form.isNew && (
        <OrderVisitFields form={form} draftVisit={params?.draftVisit} />
      )}
      <OrderStatusField options={statusOptions} />

      <SectionTitle title={t('orders.form.scheduleSection')} />
      <DateField
        name="start_date"
        label={t('orders.form.startDate')}
        isOptional
      />
      <DateField name="deadline" label={t('orders.form.deadline')} isOptional />
      <TimeField
        name="departure_time"
        label={t('orders.form.departureTime')}
        isOptional
      />

      <SectionTitle title={t('orders.form.paymentSection')} />
      <AmountField
        name="agreed_advance_kopecks"
        label={t('orders.form.agreedAdvance')}
        placeholder={t('common.notSet')}
        hint={t('orders.form.agreedAdvanceHint')}
      />
      <DateField
        name="payment_due"
        label={t('orders.form.paymentDue')}
        hint={t('orders.form.paymentDueHint')}
        isOptional
      />

      <SectionTitle title={t('orders.form.privateSection')} />
      <TagsField name="tags" suggestions={tagSuggestions} />
      <TextField
        name="notes"
        label={t('orders.form.notes')}
        placeholder={t('orders.form.notesPlaceholder')}
        multiline
      />
    </FormScreen>
  );
};

export default OrderEditScreen;
