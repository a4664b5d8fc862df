import {useOrderVisitField} from '@smetka/core/hooks/orders/useOrderVisitField';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {Notice} from '~components/Common';
import {DateField, TimeField} from '~components/Form';

/** The optional first visit of a new order. */
const OrderVisitFields = ({form, draftVisit}) => {
  const {t} = useTranslation();
  const {hasTime, warningText} = useOrderVisitField(form, draftVisit);
  return (
    <>
      <TimeField
        name="visit_time"
        label={t('orders.form.visitTime')}
        hint={hasTime ? undefined : t('orders.form.visitHint')}
        isOptional
      />
      {hasTime && (
        <DateField name="visit_date" label={t('orders.form.visitDate')} />
      )}
      {warningText && <Notice icon={TriangleAlert} text={warningText} />}
    </>
  );
};

export default OrderVisitFields;
