import {Button, Group, Text} from '@mantine/core';
import {useWorkLineForm} from '@smetka/core/hooks/estimate/useWorkLineForm';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {Ruler} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import FormModal from '../../components/FormModal';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import AmountField from '../../components/fields/AmountField';
import CheckboxField from '../../components/fields/CheckboxField';
import FieldRow from '../../components/fields/FieldRow';
import QuantityField from '../../components/fields/QuantityField';
import SelectField from '../../components/fields/SelectField';
import TextField from '../../components/fields/TextField';
import RoomCalculatorDialog from './RoomCalculatorDialog';

const WorkLineModal = ({orderId, workLineId, onClose}) => {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const editor = useWorkLineForm({orderId, workLineId, onClose});
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  const {form, line, variantOptions} = editor;
  const {control} = form;

  const handleRoomResult = result => {
    editor.applyRoomResult(result);
    setIsCalculatorOpen(false);
  };

  return (
    <>
      <FormModal
        form={form}
        size={560}
        title={form.isNew ? t('estimate.line.new') : t('estimate.line.title')}
        onDelete={editor.deleteLine}
        onClose={onClose}>
        {line?.failed_entry && <SyncStatusLabel record={line} />}
        <TextField
          control={control}
          name="name"
          label={t('estimate.line.name')}
        />
        <FieldRow>
          <QuantityField
            control={control}
            name="qty"
            label={t('estimate.line.quantity')}
          />
          <TextField
            control={control}
            name="unit"
            label={t('estimate.line.unit')}
            suggestions={editor.unitSuggestions}
          />
          <AmountField
            control={control}
            name="price_kopecks"
            label={t('estimate.line.price')}
          />
        </FieldRow>
        <Group justify="space-between" gap="xs">
          <Button
            variant="subtle"
            size="compact-md"
            leftSection={<Ruler size={16} />}
            onClick={() => setIsCalculatorOpen(true)}>
            {t('estimate.room.open')}
          </Button>
          <Text fw={600}>
            {t('estimate.line.amount')} {formatAmount(editor.amountKopecks)}
          </Text>
        </Group>
        <FieldRow>
          <TextField
            control={control}
            name="section"
            label={t('estimate.section.label')}
            placeholder={t('estimate.section.none')}
            suggestions={editor.sectionSuggestions}
            filter={({options}) => options}
          />
          {variantOptions.length > 1 && (
            <SelectField
              control={control}
              name="variant"
              label={t('estimate.variant.label')}
              options={variantOptions}
            />
          )}
        </FieldRow>
        {editor.canSaveToPriceList && (
          <CheckboxField
            control={control}
            name="shouldSaveToPriceList"
            label={t('estimate.line.saveToPriceList')}
          />
        )}
      </FormModal>
      {isCalculatorOpen && (
        <RoomCalculatorDialog
          orderId={orderId}
          onSelect={handleRoomResult}
          onClose={() => setIsCalculatorOpen(false)}
        />
      )}
    </>
  );
};

export default WorkLineModal;
