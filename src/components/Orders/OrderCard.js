import {useNextVisitText} from '@smetka/core/hooks/orders/useNextVisitText';
import {useOrderSummary} from '@smetka/core/hooks/orders/useOrderSummary';
import {SPACING} from '@smetka/core/tokens';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  IconLabel,
  ProgressBar,
  SyncStatusLabel,
  ThemedText,
} from '~components/Common';
import OrderStatusBadge from './OrderStatusBadge';

/** An order in a list. `row` is an OrderRow. */
const OrderCard = ({row: {group, client}, isClientHidden, onPress}) => {
  const {order} = group;
  const {totals, numberText, timing, balance, progressText} =
    useOrderSummary(group);
  const visitText = useNextVisitText(group);
  return (
    <Card
      testID="order-card"
      onPress={() => onPress(order.id)}
      style={styles.card}>
      <View style={styles.topRow}>
        <ThemedText
          variant="caption"
          color="secondaryText"
          style={styles.caption}>
          {numberText}
          {numberText && timing.text ? ' · ' : ''}
          <ThemedText
            variant="caption"
            color={timing.isOverdue ? 'danger' : 'secondaryText'}>
            {timing.text}
          </ThemedText>
        </ThemedText>
        <OrderStatusBadge status={order.status} />
      </View>
      <ThemedText variant="heading" numberOfLines={3}>
        {order.title}
      </ThemedText>
      <View style={styles.details}>
        {client && !isClientHidden && (
          <IconLabel icon={User} text={client.name} numberOfLines={1} />
        )}
        {order.address !== '' && (
          <IconLabel icon={MapPin} text={order.address} numberOfLines={1} />
        )}
        {visitText && <IconLabel icon={CalendarClock} text={visitText} />}
      </View>
      {totals.totalKopecks > 0 && (
        <ProgressBar percent={totals.paidPercent} label={progressText} />
      )}
      <View style={styles.amounts}>
        <ThemedText variant="caption" color="secondaryText">
          {progressText}
        </ThemedText>
        {balance && (
          <ThemedText variant="bodyStrong" color={balance.tone}>
            {balance.text}
          </ThemedText>
        )}
      </View>
      <SyncStatusLabel record={order} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 6, marginBottom: SPACING.cardGap},
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  caption: {flexGrow: 1, flexShrink: 1},
  details: {gap: 3, marginBottom: 1},
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});

export default memo(OrderCard);
