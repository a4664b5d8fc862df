import {useRepricingForm} from '@smetka/core/hooks/priceList/useRepricingForm';
import {useWorkTypeOptions} from '@smetka/core/hooks/priceList/useWorkTypeOptions';
import {useFormField} from '@smetka/core/hooks/useFormField';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import {ChoiceField, DecimalField, FormSheet} from '~components/Form';
import ChoiceButton from './ChoiceButton';

const RepricingSheet = ({navigation, route}) => {
  const {t} = useTranslation();
  const editor = useRepricingForm({
    ...route.params,
    onClose: () => navigation.goBack(),
  });
  const {value, onChange} = useFormField(editor.form.control, 'workType');
  const options = useWorkTypeOptions();
  return (
    <FormSheet form={editor.form} title={t('priceList.repricing.title')}>
      <DecimalField
        isLarge
        autoFocus
        name="percent"
        label={t('priceList.repricing.percent')}
        placeholder="0"
        suffix="%"
      />
      <ChoiceField
        isLabelHidden
        name="isDecrease"
        label={t('priceList.repricing.direction')}
        options={editor.directionOptions}
      />
      <ChoiceButton
        choice={{label: t('priceList.item.workType'), options, value, onChange}}
      />
      <ChoiceField
        name="stepKopecks"
        label={t('priceList.repricing.rounding')}
        options={editor.stepOptions}
      />
      <View style={styles.examples}>
        {editor.examples.map(({id, name, priceText}) => (
          <View key={id} style={styles.example}>
            <ThemedText numberOfLines={1} style={styles.name}>
              {name}
            </ThemedText>
            <ThemedText variant="bodyStrong">{priceText}</ThemedText>
          </View>
        ))}
        <ThemedText variant="caption" color="secondaryText">
          {editor.summaryText}
        </ThemedText>
      </View>
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  examples: {gap: 4},
  example: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  name: {flexGrow: 1, flexShrink: 1, flexBasis: 130},
});

export default RepricingSheet;
