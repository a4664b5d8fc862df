import {Button, Group, Stack} from '@mantine/core';
import {useMaterialForm} from '@smetka/core/hooks/orders/useMaterialForm';
import {useTranslation} from 'react-i18next';
import FormModal from '../../components/FormModal';
import SummaryLine from '../../components/SummaryLine';
import AmountField from '../../components/fields/AmountField';
import CheckboxField from '../../components/fields/CheckboxField';
import DateField from '../../components/fields/DateField';
import FieldRow from '../../components/fields/FieldRow';
import QuantityField from '../../components/fields/QuantityField';
import SuggestionField from '../../components/fields/SuggestionField';
import TextField from '../../components/fields/TextField';

const InlineButton = props => (
  <Group mt={-6}>
    <Button variant="light" color="neutral" size="xs" radius="xl" {...props} />
  </Group>
);

const MaterialModal = ({orderId, materialId, onClose}) => {
  const {t} = useTranslation();
  const editor = useMaterialForm({orderId, materialId, onClose});
  const {control} = editor.form;
  return (
    <FormModal
      form={editor.form}
      title={editor.title}
      size={520}
      onClose={onClose}
      onDelete={editor.deleteMaterial}>
      <SuggestionField
        control={control}
        name="name"
        label={t('orders.materials.name')}
        placeholder={t('orders.materials.namePlaceholder')}
        openOnFocus={false}
        suggestions={editor.suggestions}
        onSelect={editor.applySuggestion}
      />
      <FieldRow>
        <QuantityField
          control={control}
          name="qty"
          label={t('orders.materials.quantity')}
        />
        <TextField
          control={control}
          name="unit"
          label={t('orders.materials.unit')}
        />
      </FieldRow>
      <FieldRow>
        <AmountField
          control={control}
          name="unit_cost_kopecks"
          label={t('orders.materials.unitCost')}
        />
        <DateField
          control={control}
          name="date"
          label={t('orders.form.date')}
        />
      </FieldRow>
      {editor.isExpanded ? (
        <>
          <AmountField
            control={control}
            name="client_price_kopecks"
            label={t('orders.materials.clientPrice')}
            placeholder={t('orders.materials.notBilled')}
            description={t('orders.materials.clientPriceHint')}
          />
          <InlineButton onClick={editor.billAtCost}>
            {t('orders.materials.billAtCost')}
          </InlineButton>
          <CheckboxField
            control={control}
            name="is_planned"
            label={t('orders.materials.planned')}
          />
        </>
      ) : (
        <InlineButton onClick={editor.expandForm}>
          {t('orders.materials.expand')}
        </InlineButton>
      )}
      <Stack gap={4}>
        {editor.totals.map(total => (
          <SummaryLine key={total.label} {...total} />
        ))}
      </Stack>
    </FormModal>
  );
};

export default MaterialModal;
