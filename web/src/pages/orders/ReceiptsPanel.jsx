import {Button, Group, Text} from '@mantine/core';
import {
  canRefundOrder,
  listDatedRecords,
} from '@smetka/core/hooks/orders/orderRecords';
import {useReceiptRow} from '@smetka/core/hooks/orders/useReceiptRow';
import {ArrowDownLeft, ArrowUpRight, HandCoins, Undo2} from 'lucide-react';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import ListRow from '../../components/ListRow';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import VirtualList from '../../components/VirtualList';
import ReceiptModal from './ReceiptModal';
import RecordsCard from './RecordsCard';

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
  const refundButton = canRefundOrder(group) && (
    <Button
      variant="subtle"
      color="neutral"
      leftSection={<Undo2 size={18} />}
      onClick={() => onOpenEditor(ReceiptModal, {orderId, isRefund: true})}>
      {t('orders.receipts.recordRefund')}
    </Button>
  );
  return (
    <RecordsCard
      addLabel={t('orders.receipts.record')}
      onAdd={() => onOpenEditor(ReceiptModal, {orderId})}
      secondaryAction={refundButton}>
      {receipts.length === 0 ? (
        <EmptyPlaceholder
          icon={HandCoins}
          title={t('orders.receipts.emptyTitle')}
          message={t('orders.receipts.emptyMessage')}
        />
      ) : (
        <VirtualList
          label={t('orders.sections.receipts')}
          rows={receipts}
          renderRow={receipt => (
            <ReceiptRow receipt={receipt} onOpenEditor={onOpenEditor} />
          )}
        />
      )}
    </RecordsCard>
  );
};

export default ReceiptsPanel;
