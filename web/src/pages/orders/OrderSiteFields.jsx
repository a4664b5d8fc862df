import {dateSchema, timeSchema} from '@smetka/core/forms/fieldSchemas';
import {useOrderVisitField} from '@smetka/core/hooks/orders/useOrderVisitField';
import {TriangleAlert} from 'lucide-react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import DateField from '../../components/fields/DateField';
import FieldRow from '../../components/fields/FieldRow';
import TextField from '../../components/fields/TextField';
import TimeField from '../../components/fields/TimeField';

const OverlapNotice = ({form, draftVisit}) => {
  const {warningText} = useOrderVisitField(form, draftVisit);
  return (
    warningText && (
      <Notice tone="warning" icon={TriangleAlert}>
        {warningText}
      </Notice>
    )
  );
};

/** The address and the departure time, and the first visit of a new order. */
const OrderSiteFields = ({form, draftVisit}) => {
  const {t} = useTranslation();
  const {control, isNew} = form;
  const [date, time] = useWatch({control, name: ['visit_date', 'visit_time']});
  // A half-typed date or time stays in the form as text.
  const hasValidVisit =
    dateSchema.safeParse(date).success && timeSchema.safeParse(time).success;
  const addressField = (
    <TextField
      control={control}
      name="address"
      label={t('orders.form.address')}
      placeholder={t('orders.form.addressPlaceholder')}
    />
  );
  const departureField = (
    <TimeField
      control={control}
      name="departure_time"
      label={t('orders.form.departureTime')}
    />
  );

  if (!isNew) {
    return (
      <FieldRow>
        {addressField}
        {departureField}
      </FieldRow>
    );
  }
  return (
    <>
      {addressField}
      <FieldRow>
        <TimeField
          control={control}
          name="visit_time"
          label={t('orders.form.visitTime')}
          description={t('orders.form.visitHint')}
        />
        <DateField
          control={control}
          name="visit_date"
          label={t('orders.form.visitDate')}
        />
        {departureField}
      </FieldRow>
      {hasValidVisit && <OverlapNotice form={form} draftVisit={draftVisit} />}
    </>
  );
};

export default OrderSiteFields;
