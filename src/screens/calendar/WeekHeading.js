import {describeDueItem} from '@smetka/core/hooks/calendar/calendarItems';
import {useCalendarDays} from '@smetka/core/hooks/calendar/useCalendar';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {MIN_TOUCH_SIZE} from '@smetka/core/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '~components/Common';
import useTheme from '~theme/useTheme';
import DayButton from './DayButton';
import GridText from './GridText';
import {DUE_ITEM_ICONS} from './dueItemIcons';

/** A day's cell in the all-day row. It opens its only item, or the day view when there are several. */
const DueCell = ({day: {date, dueItems}, actions}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDate} = useFormat();
  const [firstItem] = dueItems;
  const hasSeveral = dueItems.length > 1;
  const descriptions = dueItems.map(item => describeDueItem(item, t));
  const [{tone}] = descriptions;
  const Icon = DUE_ITEM_ICONS[firstItem.kind];
  return (
    <Touchable
      aria-label={[
        ...descriptions.map(description => description.title),
        formatDate(date),
      ].join('. ')}
      onPress={() =>
        hasSeveral ? actions.openDay(date) : actions.openDueItem(firstItem)
      }
      style={styles.dueCell}>
      <View
        style={[
          styles.dueTile,
          {backgroundColor: colors[`${tone}Background`]},
        ]}>
        <View style={styles.dueCount}>
          <Icon size={13} color={colors[tone]} />
          {hasSeveral && (
            <GridText isStrong color={tone}>
              {dueItems.length}
            </GridText>
          )}
        </View>
        <GridText color={tone}>
          {(firstItem.task ?? firstItem.order).title}
        </GridText>
      </View>
    </Touchable>
  );
};

/** The headings of the week's columns, above the all-day row of deadlines and tasks. */
const WeekHeading = ({range, actions}) => {
  const days = useCalendarDays(range);
  return (
    <View style={styles.row}>
      {days.map(day => (
        <View key={day.date} style={styles.column}>
          <DayButton
            date={day.date}
            hasWeekday
            onPress={() => actions.openDay(day.date)}
          />
          {day.dueItems.length > 0 && <DueCell day={day} actions={actions} />}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingBottom: 4},
  column: {flex: 1},
  dueCell: {height: MIN_TOUCH_SIZE, paddingLeft: 1, paddingVertical: 3},
  dueTile: {
    flex: 1,
    justifyContent: 'center',
    gap: 1,
    paddingLeft: 3,
    borderRadius: 6,
  },
  dueCount: {height: 15, flexDirection: 'row', alignItems: 'center', gap: 3},
});

export default WeekHeading;
