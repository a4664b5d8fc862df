import {Button, Group, Text} from '@mantine/core';
import {
  canRefundOrder,
  listDatedRecords,
} from '@smetka/core/hooks/orders/orderRecords';
import {useReceiptRow} from '@smetka/core/hooks/orders/useReceiptRow';
import {
  ArrowDownLeft,
  ArrowUpRight,
  HandCoins,
  Plus,
  Undo2,
} from 'lucide-react';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import ListRow from '../../components/ListRow';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import ReceiptModal from './ReceiptModal';

const ReceiptRow = memo(({receipt, onOpenEditor}) => {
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
      onClick={() =>
        onOpenEditor(ReceiptModal, {
          orderId: receipt.order_id,
          receiptId: receipt.id,
        })
      }>
      <SyncStatusLabel record={receipt} />
    </ListRow>
  );
});

const ReceiptsPanel = ({group, onOpenEditor}) => {
  const {t} = useTranslation();
  const orderId = group.order.id;
  const receipts = listDatedRecords(group, 'receipts');
  const addReceipt = () => onOpenEditor(ReceiptModal, {orderId});
  return (
    <Card isFlush>
      {receipts.map(receipt => (
        <ReceiptRow
          key={receipt.id}
          receipt={receipt}
          onOpenEditor={onOpenEditor}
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
          {canRefundOrder(group) && (
            <Button
              variant="subtle"
              color="neutral"
              leftSection={<Undo2 size={18} />}
              onClick={() =>
                onOpenEditor(ReceiptModal, {orderId, isRefund: true})
              }>
              {t('orders.receipts.recordRefund')}
            </Button>
          )}
        </Group>
      )}
    </Card>
  );
};

export default ReceiptsPanel;
