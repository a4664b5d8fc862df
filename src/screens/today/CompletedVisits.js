import {useNavigation} from '@react-navigation/native';
import {formatLocalTime} from '@smetka/core/hooks/calendar/useVisitFormat';
import {useOrder} from '@smetka/core/hooks/orders/useOrder';
import {useOrderSummary} from '@smetka/core/hooks/orders/useOrderSummary';
import {joinDetails} from '@smetka/domain/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {
  IconTile,
  ListCard,
  ListRow,
  SectionTitle,
  ThemedText,
} from '~components/Common';

const CompletedVisitRow = ({row: {visit, group}}) => {
  const navigation = useNavigation();
  const {order} = group;
  const client = useOrder(order.id).row?.client;
  const {balance} = useOrderSummary(group);
  return (
    <ListRow
      hasChevron
      leading={<IconTile icon={CircleCheck} tone="success" />}
      title={order.title}
      subtitle={joinDetails([formatLocalTime(visit.starts_at), client?.name])}
      onPress={() => navigation.navigate('Order', {orderId: order.id})}>
      {balance?.amount && (
        <ThemedText variant="captionStrong" color={balance.tone ?? 'warning'}>
          {balance.text}
        </ThemedText>
      )}
    </ListRow>
  );
};

/** Today's visits of completed orders. They follow the remaining work, so that the next visit stays in view. */
const CompletedVisits = ({rows}) => {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle title={t('today.completed')} />
      <ListCard testID="completed-visits">
        {rows.map(row => (
          <CompletedVisitRow key={row.id} row={row} />
        ))}
      </ListCard>
    </>
  );
};

export default CompletedVisits;
