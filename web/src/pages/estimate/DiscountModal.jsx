import {useDiscountForm} from '@smetka/core/hooks/estimate/useDiscountForm';
import {useTranslation} from 'react-i18next';
import FormModal from '../../components/FormModal';
import AmountField from '../../components/fields/AmountField';
import SegmentedField from '../../components/fields/SegmentedField';
import TotalsBreakdown from './TotalsBreakdown';

const DiscountModal = ({orderId, variant, onClose}) => {
  const {t} = useTranslation();
  const discount = useDiscountForm({
    orderId,
    variant,
    onSaved: () => onClose(),
  });
  const {control} = discount.form;
  return (
    <FormModal
      form={discount.form}
      title={t('estimate.discount.title')}
      onDelete={discount.removeDiscount}
      onClose={onClose}>
      <AmountField
        control={control}
        name="value"
        label={t('estimate.discount.title')}
        description={discount.hint}
        rightSection={discount.suffix}
      />
      <SegmentedField
        control={control}
        name="kind"
        label={t('estimate.discount.kind')}
        options={discount.kindOptions}
      />
      <TotalsBreakdown totals={discount.totals} />
    </FormModal>
  );
};

export default DiscountModal;
