import {useVisitFormat} from '@smetka/core/hooks/calendar/useVisitFormat';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {MIN_TOUCH_SIZE} from '@smetka/core/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ThemedText, Touchable} from '~components/Common';
import useTheme from '~theme/useTheme';

const CIRCLE_SIZE = 30;
const MAX_DOT_COUNT = 3;
const MAX_CELL_FONT_SCALE = 1.3;

function getCircleColors({isToday, isSelected}) {
  if (isToday) {
    return isSelected === false
      ? {background: 'warningBackground', text: 'warning'}
      : {background: 'accent', text: 'accentText'};
  }
  return isSelected
    ? {background: 'text', text: 'surface'}
    : {background: 'transparent', text: 'text'};
}

/** A date with a dot for each of `visitTones` and a ring for due items. `isSelected` is absent where no day can be selected. */
const DayButton = ({
  date,
  hasWeekday,
  isSelected,
  visitTones = [],
  dueCount = 0,
  onPress,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {today, formatDate} = useFormat();
  const {formatWeekday} = useVisitFormat();
  const isToday = date === today;
  const circleColors = getCircleColors({isToday, isSelected});
  const labelParts = [
    formatDate(date, 'weekdayDayMonth'),
    isToday && t('common.today'),
    visitTones.length > 0 && t('visits.count', {count: visitTones.length}),
    dueCount > 0 && t('calendar.dueCount', {total: dueCount}),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}>
      {hasWeekday && (
        <ThemedText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {formatWeekday(date)}
        </ThemedText>
      )}
      {/* Android loses the corner radius of a flattened view that later gets a background. */}
      <View
        collapsable={false}
        style={[
          styles.circle,
          {backgroundColor: colors[circleColors.background]},
        ]}>
        <ThemedText
          variant="bodyStrong"
          color={circleColors.text}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {Number(date.slice(8))}
        </ThemedText>
      </View>
      <View style={styles.dots}>
        {visitTones.slice(0, MAX_DOT_COUNT).map((tone, index) => (
          <View
            key={index}
            style={[styles.dot, {backgroundColor: colors[tone]}]}
          />
        ))}
        {dueCount > 0 && (
          <View
            style={[
              styles.dot,
              styles.ring,
              {borderColor: colors.secondaryText},
            ]}
          />
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 1,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
  },
  dots: {flexDirection: 'row', gap: 2},
  dot: {width: 6, height: 6, borderRadius: 3},
  ring: {borderWidth: 1.5},
});

export default DayButton;
