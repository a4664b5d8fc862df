import {Button, Group, Input} from '@mantine/core';
import {useReceiptForm} from '@smetka/core/hooks/orders/useReceiptForm';
import {useTranslation} from 'react-i18next';
import ChipGroup from '../../components/ChipGroup';
import FormModal from '../../components/FormModal';
import SummaryLine from '../../components/SummaryLine';
import AmountField from '../../components/fields/AmountField';
import DateField from '../../components/fields/DateField';
import TextField from '../../components/fields/TextField';

const ReceiptModal = ({orderId, receiptId, isRefund, onClose}) => {
  const {t} = useTranslation();
  const editor = useReceiptForm({orderId, receiptId, isRefund, onClose});
  const {control} = editor.form;
  // Enter then saves the payment instead of pressing the shortcut again.
  const applyShortcut = setAmount => {
    setAmount();
    editor.form.setFocus('amount_kopecks');
  };
  return (
    <FormModal
      form={editor.form}
      title={editor.title}
      onClose={onClose}
      onDelete={editor.deleteReceipt}>
      <AmountField
        control={control}
        name="amount_kopecks"
        label={t('orders.receipts.amount')}
      />
      {editor.shortcuts.length > 0 && (
        <Group gap={6} mt={-6}>
          {editor.shortcuts.map(({label, isSelected, onPress}) => (
            <Button
              key={label}
              variant="light"
              color={isSelected ? 'warning' : 'neutral'}
              size="xs"
              radius="xl"
              onClick={() => applyShortcut(onPress)}>
              {label}
            </Button>
          ))}
        </Group>
      )}
      {!editor.isRefund && (
        <Input.Wrapper label={t('orders.receipts.kind')} labelElement="div">
          <ChipGroup
            label={t('orders.receipts.kind')}
            options={editor.kindOptions}
            value={editor.kind}
            onChange={editor.chooseKind}
          />
        </Input.Wrapper>
      )}
      <DateField control={control} name="date" label={t('orders.form.date')} />
      <TextField
        control={control}
        name="note"
        label={t('orders.receipts.note')}
        placeholder={t('orders.receipts.notePlaceholder')}
      />
      {editor.outcome && <SummaryLine {...editor.outcome} />}
    </FormModal>
  );
};

export default ReceiptModal;
