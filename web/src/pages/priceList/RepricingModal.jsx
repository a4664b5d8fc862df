import {Group, Stack, Text} from '@mantine/core';
import {useRepricingForm} from '@smetka/core/hooks/priceList/useRepricingForm';
import {useWorkTypeOptions} from '@smetka/core/hooks/priceList/useWorkTypeOptions';
import {useFormField} from '@smetka/core/hooks/useFormField';
import {useTranslation} from 'react-i18next';
import FormModal from '../../components/FormModal';
import FieldRow from '../../components/fields/FieldRow';
import QuantityField from '../../components/fields/QuantityField';
import SegmentedField from '../../components/fields/SegmentedField';
import SelectField from '../../components/fields/SelectField';
import ChoiceSelect from './ChoiceSelect';

const RepricingModal = ({workType, onClose}) => {
  const {t} = useTranslation();
  const editor = useRepricingForm({workType, onClose});
  const {control} = editor.form;
  const {value, onChange} = useFormField(control, 'workType');
  const options = useWorkTypeOptions();
  return (
    <FormModal
      form={editor.form}
      title={t('priceList.repricing.title')}
      onClose={onClose}>
      <SegmentedField
        control={control}
        name="isDecrease"
        label={t('priceList.repricing.direction')}
        options={editor.directionOptions}
      />
      <FieldRow>
        <QuantityField
          control={control}
          name="percent"
          label={t('priceList.repricing.percent')}
          unit="%"
        />
        <SelectField
          control={control}
          name="stepKopecks"
          label={t('priceList.repricing.rounding')}
          options={editor.stepOptions}
        />
      </FieldRow>
      <ChoiceSelect
        label={t('priceList.item.workType')}
        options={options}
        value={value}
        onChange={onChange}
      />
      <Stack gap={4}>
        {editor.examples.map(({id, name, priceText}) => (
          <Group key={id} gap="0 0.75rem">
            <Text flex="1 1 6rem" truncate>
              {name}
            </Text>
            <Text fw={600}>{priceText}</Text>
          </Group>
        ))}
        <Text size="sm" c="dimmed" role="status">
          {editor.summaryText}
        </Text>
      </Stack>
    </FormModal>
  );
};

export default RepricingModal;
