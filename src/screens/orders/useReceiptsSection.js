import {useNavigation} from '@react-navigation/native';
import {
  canRefundOrder,
  listDatedRecords,
} from '@smetka/core/hooks/orders/orderRecords';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {EmptyPlaceholder, TextButton} from '~components/Common';
import buildRecordRows from '~components/Layout/buildRecordRows';
import ReceiptRow from './ReceiptRow';

const REFUND_ROW = {key: 'refund', type: 'refund'};

const useReceiptsSection = (group, {isOpen}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const orderId = group.order.id;
  const receipts = listDatedRecords(group, 'receipts');
  const refundRows = canRefundOrder(group) ? [REFUND_ROW] : [];

  const renderRow = ({type, record, isFirst, isLast}) => {
    switch (type) {
      case 'empty':
        return (
          <EmptyPlaceholder
            icon={HandCoins}
            title={t('orders.receipts.emptyTitle')}
            message={t('orders.receipts.emptyMessage')}
          />
        );
      case 'refund':
        return (
          <TextButton
            icon={Undo2}
            variant="chip"
            color="secondaryText"
            label={t('orders.receipts.recordRefund')}
            onPress={() =>
              navigation.navigate('ReceiptEdit', {orderId, isRefund: true})
            }
          />
        );
      default:
        return (
          <ReceiptRow receipt={record} isFirst={isFirst} isLast={isLast} />
        );
    }
  };

  return {
    key: 'receipts',
    label: t('orders.sections.receipts'),
    count: receipts.length,
    rows: isOpen ? [...buildRecordRows(receipts), ...refundRows] : [],
    renderRow,
    action: {
      label: t('orders.receipts.payment'),
      icon: Plus,
      onPress: () => navigation.navigate('ReceiptEdit', {orderId}),
    },
  };
};

export default useReceiptsSection;
