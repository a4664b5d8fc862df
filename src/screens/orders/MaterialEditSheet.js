import {useMaterialForm} from '@smetka/core/hooks/orders/useMaterialForm';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SummaryLine, TextButton} from '~components/Common';
import {
  AmountField,
  CheckboxField,
  DateField,
  DecimalField,
  FieldRow,
  FormSheet,
  SuggestionTiles,
  TextField,
  TitleField,
} from '~components/Form';

const MaterialEditSheet = ({navigation, route}) => {
  const {t} = useTranslation();
  const editor = useMaterialForm({
    ...route.params,
    onClose: () => navigation.goBack(),
  });
  const {form} = editor;

  const handleSuggestion = name => {
    editor.applySuggestion(name);
    form.setFocus('qty');
  };

  return (
    <FormSheet
      form={form}
      title={editor.title}
      summary={editor.totals.map(total => (
        <SummaryLine key={total.label} {...total} />
      ))}
      onDelete={editor.deleteMaterial}>
      <TitleField
        name="name"
        nextName="qty"
        label={t('orders.materials.name')}
        placeholder={t('orders.materials.namePlaceholder')}
        autoFocus={form.isNew}
      />
      <SuggestionTiles
        suggestions={editor.suggestions}
        onSelect={handleSuggestion}
      />
      <FieldRow>
        <DecimalField
          name="qty"
          nextName="unit_cost_kopecks"
          label={t('orders.materials.quantity')}
        />
        <TextField
          name="unit"
          nextName="unit_cost_kopecks"
          label={t('orders.materials.unit')}
          autoCapitalize="none"
          selectTextOnFocus
        />
      </FieldRow>
      <AmountField
        name="unit_cost_kopecks"
        label={t('orders.materials.unitCost')}
      />
      <DateField name="date" label={t('orders.form.date')} />
      {editor.isExpanded ? (
        <>
          <AmountField
            name="client_price_kopecks"
            label={t('orders.materials.clientPrice')}
            placeholder={t('orders.materials.notBilled')}
            hint={t('orders.materials.clientPriceHint')}
          />
          <TextButton
            variant="chip"
            label={t('orders.materials.billAtCost')}
            onPress={editor.billAtCost}
            style={styles.link}
          />
          <CheckboxField
            name="is_planned"
            label={t('orders.materials.planned')}
          />
        </>
      ) : (
        <TextButton
          icon={ChevronDown}
          variant="chip"
          label={t('orders.materials.expand')}
          onPress={editor.expandForm}
          style={styles.link}
        />
      )}
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  link: {alignSelf: 'flex-start', marginTop: -10, marginBottom: -4},
});

export default MaterialEditSheet;
