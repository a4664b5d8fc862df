import {useNavigation} from '@react-navigation/native';
import {useDebtReminder} from '@smetka/core/hooks/finances/useDebtReminder';
import {useDebtRow} from '@smetka/core/hooks/finances/useDebtRow';
import {useLinkActions} from '@smetka/core/hooks/useLinkActions';
import {SPACING} from '@smetka/core/tokens';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  Card,
  IconButton,
  ListRow,
  StatusBadge,
} from '~components/Common';
import useIsNarrow from '~hooks/useIsNarrow';

const DebtCard = ({row}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const {callPhone} = useLinkActions();
  const {title, subtitle, owedText, badge} = useDebtRow(row);
  const {shareReminder} = useDebtReminder(row);
  const phone = row.client?.phone;
  return (
    <Card testID="debt-card" style={styles.card}>
      <ListRow
        title={title}
        subtitle={subtitle}
        subtitleLineCount={2}
        value={owedText}
        onPress={() =>
          navigation.navigate('Order', {orderId: row.id, section: 'receipts'})
        }>
        <View style={styles.badge}>
          <StatusBadge {...badge} />
        </View>
      </ListRow>
      <View style={styles.actions}>
        <ActionButton
          isCompact
          variant="secondary"
          icon={isNarrow ? undefined : MessageCircle}
          label={t('finances.debtors.remind')}
          onPress={shareReminder}
          style={styles.remindButton}
        />
        {phone ? (
          <IconButton
            icon={Phone}
            variant="soft"
            color="text"
            label={t('common.call')}
            onPress={() => callPhone(phone)}
          />
        ) : null}
        <IconButton
          icon={HandCoins}
          variant="soft"
          color="text"
          label={t('orders.receipts.record')}
          onPress={() => navigation.navigate('ReceiptEdit', {orderId: row.id})}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginBottom: SPACING.cardGap, paddingTop: 2},
  badge: {alignItems: 'flex-start', marginTop: 8},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  remindButton: {flexGrow: 1},
});

export default memo(DebtCard);
