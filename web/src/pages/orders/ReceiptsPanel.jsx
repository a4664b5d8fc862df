import {Button, Group, Text} from '@mantine/core';
import {
  listDatedRecords,
  useReceiptRow,
} from '@smetka/core/hooks/orders/useOrderRecords';
import {getOrderTotals} from '@smetka/core/redux/selectors/orderTotals';
import {
  ArrowDownLeft,
  ArrowUpRight,
  HandCoins,
  Plus,
  Undo2,
} from 'lucide-react';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import ListRow from '../../components/ListRow';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import ReceiptModal from './ReceiptModal';

const ReceiptRow = memo(({receipt, onEdit}) => {
  const {isRefund, title, subtitle, amountText} = useReceiptRow(receipt);
  return (
    <ListRow
      icon={isRefund ? ArrowUpRight : ArrowDownLeft}
      tone={isRefund ? 'danger' : 'success'}
      title={
        <Group justify="space-between" gap="0 0.75rem">
          {title}
          <Text span inherit c={isRefund ? 'danger' : undefined}>
            {amountText}
          </Text>
        </Group>
      }
      subtitle={subtitle}
      onClick={() => onEdit({receiptId: receipt.id})}>
      <SyncStatusLabel record={receipt} />
    </ListRow>
  );
});

const ReceiptsPanel = ({group}) => {
  const {t} = useTranslation();
  const [editorProps, setEditorProps] = useState(null);
  const receipts = listDatedRecords(group, 'receipts');
  const addReceipt = () => setEditorProps({});
  return (
    <Card isFlush>
      {receipts.map(receipt => (
        <ReceiptRow
          key={receipt.id}
          receipt={receipt}
          onEdit={setEditorProps}
        />
      ))}
      {receipts.length === 0 ? (
        <EmptyPlaceholder
          icon={HandCoins}
          title={t('orders.receipts.emptyTitle')}
          message={t('orders.receipts.emptyMessage')}
          actionLabel={t('orders.receipts.record')}
          actionIcon={Plus}
          onAction={addReceipt}
        />
      ) : (
        <Group justify="space-between" gap="xs" px="md" py="xs">
          <Button
            variant="default"
            leftSection={<Plus size={18} />}
            onClick={addReceipt}>
            {t('orders.receipts.record')}
          </Button>
          {getOrderTotals(group).receivedKopecks > 0 && (
            <Button
              variant="subtle"
              color="neutral"
              leftSection={<Undo2 size={18} />}
              onClick={() => setEditorProps({isRefund: true})}>
              {t('orders.receipts.recordRefund')}
            </Button>
          )}
        </Group>
      )}
      {editorProps && (
        <ReceiptModal
          orderId={group.order.id}
          {...editorProps}
          onClose={() => setEditorProps(null)}
        />
      )}
    </Card>
  );
};

export default ReceiptsPanel;
