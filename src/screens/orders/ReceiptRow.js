import {useNavigation} from '@react-navigation/native';
import {useReceiptRow} from '@smetka/core/hooks/orders/useReceiptRow';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import {memo} from 'react';
import {
  CardSegment,
  IconTile,
  ListRow,
  SyncStatusLabel,
} from '~components/Common';

const ReceiptRow = ({receipt, isFirst, isLast}) => {
  const navigation = useNavigation();
  const {isRefund, title, subtitle, amountText} = useReceiptRow(receipt);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={
          <IconTile
            icon={isRefund ? ArrowUpRight : ArrowDownLeft}
            tone={isRefund ? 'danger' : 'success'}
          />
        }
        title={title}
        subtitle={subtitle}
        value={amountText}
        valueColor={isRefund ? 'danger' : 'text'}
        onPress={() =>
          navigation.navigate('ReceiptEdit', {
            orderId: receipt.order_id,
            receiptId: receipt.id,
          })
        }>
        <SyncStatusLabel record={receipt} />
      </ListRow>
    </CardSegment>
  );
};

export default memo(ReceiptRow);
