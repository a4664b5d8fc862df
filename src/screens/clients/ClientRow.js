import {useClientSummary} from '@smetka/core/hooks/clients/useClientSummary';
import {joinDetails} from '@smetka/domain/text';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  CardSegment,
  SyncStatusLabel,
  ThemedText,
  Touchable,
} from '~components/Common';
import useIsNarrow from '~hooks/useIsNarrow';

/** A client in a virtualized list. */
const ClientRow = ({client, isFirst, isLast, isArchiveMarked, onPress}) => {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const {orderCountText, totalText, balance} = useClientSummary(client.id);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable
        testID="client-row"
        onPress={() => onPress(client.id)}
        style={styles.row}>
        {!isNarrow && <Avatar name={client.name} />}
        <View style={styles.body}>
          <View style={styles.line}>
            <ThemedText
              variant="bodyStrong"
              numberOfLines={3}
              style={styles.text}>
              {client.name}
            </ThemedText>
            {totalText && (
              <ThemedText variant="bodyStrong">{totalText}</ThemedText>
            )}
          </View>
          <View style={styles.line}>
            <ThemedText
              variant="caption"
              color="secondaryText"
              numberOfLines={2}
              style={styles.text}>
              {joinDetails([
                isArchiveMarked &&
                  client.archived &&
                  t('orders.client.archived'),
                orderCountText,
                client.tags.join(', '),
              ])}
            </ThemedText>
            {balance && (
              <ThemedText variant="caption" color={balance.tone}>
                {balance.text}
              </ThemedText>
            )}
          </View>
          <SyncStatusLabel record={client} />
        </View>
      </Touchable>
    </CardSegment>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  body: {flex: 1},
  // An amount too wide for the line moves under its text.
  line: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 110},
});

export default memo(ClientRow);
