import {useNavigation} from '@react-navigation/native';
import {useOrderDetails} from '@smetka/core/hooks/orders/useOrderDetails';
import Archive from 'lucide-react-native/icons/archive';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {Notice, SyncNotice} from '~components/Common';

const OrderNotices = ({row, onUnarchive}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {approvalText, failureText} = useOrderDetails(row);
  return (
    <>
      {failureText ? (
        <Notice
          icon={CircleAlert}
          tone="danger"
          text={failureText}
          onPress={() => navigation.navigate('Sync')}
        />
      ) : (
        <SyncNotice />
      )}
      {approvalText && (
        <Notice
          icon={BadgeCheck}
          tone="success"
          text={approvalText}
          actionLabel={t('orders.card.reviewApproval')}
          onPress={() => navigation.navigate('Documents', {orderId: row.id})}
        />
      )}
      {row.group.order.archived && (
        <Notice
          icon={Archive}
          tone="neutral"
          text={t('orders.card.archived')}
          actionLabel={t('orders.actions.unarchive')}
          onPress={onUnarchive}
        />
      )}
    </>
  );
};

export default OrderNotices;
