import {useOrderMoney} from '@smetka/core/hooks/orders/useOrderMoney';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  IconButton,
  ProgressBar,
  StatusBadge,
  TextButton,
  ThemedText,
} from '~components/Common';
import useIsNarrow from '~hooks/useIsNarrow';
import NextStatusButton from './NextStatusButton';

const LONG_AMOUNT_LENGTH = 11;

const MoneyCard = ({group, onAddReceipt, onChangeStatus}) => {
  const {t} = useTranslation();
  const money = useOrderMoney(group);
  const isNarrow = useIsNarrow();
  const {balance, totals} = money;
  const longAmountVariant = isNarrow ? 'metric' : 'title';
  const paidText = t('orders.money.paidPercent', {percent: totals.paidPercent});
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View style={styles.controls}>
          <View style={styles.badgeRow}>
            {totals.paidPercent > 0 && !isNarrow && (
              <StatusBadge tone="success" label={paidText} />
            )}
            <IconButton
              icon={money.isProfitHidden ? EyeOff : Eye}
              color="secondaryText"
              label={money.toggleLabel}
              onPress={money.toggleProfit}
              style={styles.eye}
            />
          </View>
        </View>
        <View accessible testID="order-balance" style={styles.balance}>
          <ThemedText variant="caption" color="secondaryText">
            {balance.label}
          </ThemedText>
          <ThemedText
            variant={
              balance.value.length > LONG_AMOUNT_LENGTH
                ? longAmountVariant
                : 'amount'
            }
            color={balance.tone}>
            {balance.value}
          </ThemedText>
        </View>
      </View>
      {totals.totalKopecks > 0 && (
        <ProgressBar percent={totals.paidPercent} label={paidText} />
      )}
      <View style={styles.metrics}>
        {[money.total, money.received, ...money.costMetrics].map(
          ({key, label, value, tone}) => (
            <View
              key={key}
              accessible
              testID={`order-${key}`}
              style={styles.metric}>
              <ThemedText variant="caption" color="secondaryText">
                {label}
              </ThemedText>
              <ThemedText variant="heading" color={tone}>
                {value}
              </ThemedText>
            </View>
          ),
        )}
      </View>
      <View style={styles.bottom}>
        <TextButton
          icon={Plus}
          label={t('orders.receipts.record')}
          onPress={onAddReceipt}
        />
        <NextStatusButton group={group} onChangeStatus={onChangeStatus} />
        {money.dueText !== '' && (
          <ThemedText
            variant="caption"
            color={money.isOverdue ? 'danger' : 'secondaryText'}
            style={styles.due}>
            {money.dueText}
          </ThemedText>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 12},
  // Reversed, so that the controls take the upper line when both do not fit in one.
  top: {flexDirection: 'row-reverse', flexWrap: 'wrap'},
  controls: {alignItems: 'flex-end'},
  badgeRow: {flexDirection: 'row', alignItems: 'center'},
  eye: {marginVertical: -10, marginRight: -10},
  balance: {flexGrow: 1},
  metrics: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 10},
  metric: {minWidth: '50%', paddingRight: 8},
  bottom: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: -8,
    marginBottom: -12,
  },
  due: {paddingVertical: 4},
});

export default MoneyCard;
