import {useDiscountForm} from '@smetka/core/hooks/estimate/useDiscountForm';
import {useTotalsBreakdown} from '@smetka/core/hooks/estimate/useTotalsBreakdown';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChoiceField, DecimalField, FormSheet} from '~components/Form';
import AmountRow from './AmountRow';

const DiscountSheet = ({navigation, route}) => {
  const {t} = useTranslation();
  const discount = useDiscountForm({
    ...route.params,
    onSaved: () => navigation.goBack(),
  });
  const breakdown = useTotalsBreakdown(discount.totals);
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
      <View style={styles.breakdown}>
        {breakdown.map(({key, ...row}) => (
          <AmountRow key={key} {...row} />
        ))}
      </View>
    </FormSheet>
  );
};

const styles = StyleSheet.create({breakdown: {gap: 6}});

export default DiscountSheet;
