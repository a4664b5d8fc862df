import {useDiscountForm} from '@smetka/core/hooks/estimate/useDiscountForm';
import {useTranslation} from 'react-i18next';
import {ChoiceField, DecimalField, FormSheet} from '~components/Form';
import TotalsBreakdown from './TotalsBreakdown';

const DiscountSheet = ({navigation, route}) => {
  const {t} = useTranslation();
  const discount = useDiscountForm({
    ...route.params,
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormSheet
      form={discount.form}
      title={t('estimate.discount.title')}
      onDelete={discount.removeDiscount}>
      <DecimalField
        isLarge
        autoFocus
        name="value"
        label={t('estimate.discount.title')}
        placeholder="0"
        suffix={discount.suffix}
        hint={discount.hint}
      />
      <ChoiceField
        isLabelHidden
        name="kind"
        label={t('estimate.discount.kind')}
        options={discount.kindOptions}
      />
      <TotalsBreakdown totals={discount.totals} />
    </FormSheet>
  );
};

export default DiscountSheet;
