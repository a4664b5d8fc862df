import {describeDueItem} from '@smetka/core/hooks/calendar/calendarItems';
import {useCalendarDays} from '@smetka/core/hooks/calendar/useCalendar';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '@smetka/core/tokens';
import {getPeriodRange} from '@smetka/domain/calendar';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ThemedText, Touchable} from '~components/Common';
import useTheme from '~theme/useTheme';
import GridText from './GridText';
import {DUE_ITEM_ICONS} from './dueItemIcons';
import {HOUR_LABEL_WIDTH} from './gridGeometry';

const DueChip = ({item, onPress}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {title, tone} = describeDueItem(item, t);
  const Icon = DUE_ITEM_ICONS[item.kind];
  return (
    <Touchable onPress={() => onPress(item)} style={styles.target}>
      <View
        style={[styles.chip, {backgroundColor: colors[`${tone}Background`]}]}>
        <Icon size={16} color={colors[tone]} />
        <ThemedText
          variant="captionStrong"
          color={tone}
          numberOfLines={1}
          style={styles.title}>
          {title}
        </ThemedText>
      </View>
    </Touchable>
  );
};

/** The day view's all-day row of deadlines and tasks. */
const AllDayRow = ({date, onPressItem}) => {
  const {t} = useTranslation();
  const [{dueItems}] = useCalendarDays(getPeriodRange('day', date));
  return (
    dueItems.length > 0 && (
      <View style={styles.row}>
        <GridText numberOfLines={2} align="right" style={styles.label}>
          {t('calendar.allDay')}
        </GridText>
        <ScrollView
          key={date}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}>
          {dueItems.map(item => (
            <DueChip key={item.id} item={item} onPress={onPressItem} />
          ))}
        </ScrollView>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingBottom: 4},
  label: {width: HOUR_LABEL_WIDTH, paddingHorizontal: 5},
  chips: {gap: 6, paddingRight: SPACING.gutter},
  target: {minHeight: MIN_TOUCH_SIZE, maxWidth: 240, justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADII.control,
  },
  title: {flexShrink: 1},
});

export default AllDayRow;
