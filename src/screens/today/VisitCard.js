import {useNavigation} from '@react-navigation/native';
import {useVisitCard} from '@smetka/core/hooks/today/useVisitCard';
import {MIN_TOUCH_SIZE} from '@smetka/core/tokens';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import {memo} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {
  ActionButton,
  Card,
  IconButton,
  SyncStatusLabel,
  ThemedText,
  Touchable,
} from '~components/Common';
import useIsNarrow from '~hooks/useIsNarrow';
import {MAX_FONT_SCALE} from '~theme/typography';
import useTheme from '~theme/useTheme';

const ACTION_ICONS = {directions: Navigation, call: Phone};
const TIME_COLUMN_WIDTH = 50;

/** One of today's visits. Its time opens the visit editor, and its text opens the order. */
const VisitCard = ({row, isCurrent}) => {
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const {startText, endText, editLabel, details, address, actions} =
    useVisitCard(row);
  const {order} = row.group;
  const hasButtonRow = isCurrent || isNarrow;

  return (
    <Card testID="visit-card" style={styles.card}>
      <View style={styles.row}>
        <Touchable
          aria-label={editLabel}
          onPress={() =>
            navigation.navigate('VisitEdit', {
              orderId: order.id,
              visitId: row.id,
            })
          }
          style={[
            styles.time,
            {minWidth: TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE)},
          ]}>
          <ThemedText variant="heading">{startText}</ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {endText}
          </ThemedText>
        </Touchable>
        <View
          style={[
            styles.bar,
            {backgroundColor: isCurrent ? colors.accent : colors.border},
          ]}
        />
        <Touchable
          onPress={() => navigation.navigate('Order', {orderId: order.id})}
          style={styles.texts}>
          <ThemedText variant="bodyStrong" numberOfLines={3}>
            {order.title}
          </ThemedText>
          {[details, address].filter(Boolean).map((text, index) => (
            <ThemedText
              key={index}
              variant="caption"
              color="secondaryText"
              numberOfLines={3}>
              {text}
            </ThemedText>
          ))}
          <SyncStatusLabel record={row.visit} />
        </Touchable>
        {!hasButtonRow && (
          <View style={styles.icons}>
            {actions.map(({key, label, onPress}) => (
              <IconButton
                key={key}
                icon={ACTION_ICONS[key]}
                color="secondaryText"
                label={label}
                onPress={onPress}
              />
            ))}
          </View>
        )}
      </View>
      {hasButtonRow && actions.length > 0 && (
        <View style={styles.row}>
          {actions.map(({key, label, onPress}, index) => {
            const hasLabel = index === 0 || !isNarrow;
            return (
              <ActionButton
                key={key}
                isCompact
                icon={ACTION_ICONS[key]}
                label={hasLabel ? label : undefined}
                aria-label={label}
                variant={isCurrent && index === 0 ? 'primary' : 'secondary'}
                onPress={onPress}
                style={hasLabel && styles.button}
              />
            );
          })}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 12, paddingVertical: 14},
  row: {flexDirection: 'row', gap: 10},
  time: {minHeight: MIN_TOUCH_SIZE},
  bar: {width: 3, borderRadius: 2},
  texts: {flex: 1},
  icons: {flexDirection: 'row', alignItems: 'center', marginHorizontal: -10},
  button: {flex: 1},
});

export default memo(VisitCard);
