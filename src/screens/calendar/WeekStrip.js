import {
  WEEK_DAY_COUNT,
  getPeriodIndex,
  getPeriodRange,
} from '@smetka/domain/calendar';
import {addDays} from '@smetka/domain/dates';
import {StyleSheet} from 'react-native';
import {CalendarProvider, WeekCalendar} from 'react-native-calendars';
import useTheme from '~theme/useTheme';
import DayButton from './DayButton';
import useMarkedDates from './useMarkedDates';

const STRIP_HEIGHT = 68;
// WeekCalendar fixes its width and 50 weeks on each side when it mounts. The key remounts it before either is stale.
const WEEKS_PER_MOUNT = 25;

const StripDay = ({date, marking, onPress}) => (
  <DayButton
    date={date.dateString}
    hasWeekday
    {...marking}
    onPress={() => onPress(date)}
  />
);

/** The day view's date selector. */
const WeekStrip = ({date, width, onSelect}) => {
  const {colors} = useTheme();
  const {startDate, endDate} = getPeriodRange('week', date);
  const markedDates = useMarkedDates(
    {
      startDate: addDays(startDate, -WEEK_DAY_COUNT),
      endDate: addDays(endDate, WEEK_DAY_COUNT),
    },
    date,
  );
  return (
    <CalendarProvider
      key={`${width}/${Math.floor(getPeriodIndex('week', date) / WEEKS_PER_MOUNT)}`}
      date={date}
      onDateChanged={nextDate => onSelect(nextDate)}
      style={styles.strip}>
      <WeekCalendar
        firstDay={1}
        hideDayNames
        allowShadow={false}
        calendarWidth={width}
        calendarHeight={STRIP_HEIGHT}
        theme={{calendarBackground: colors.transparent}}
        markedDates={markedDates}
        dayComponent={StripDay}
        style={styles.week}
      />
    </CalendarProvider>
  );
};

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0, flexBasis: STRIP_HEIGHT},
  week: {marginTop: 0, marginBottom: 0, paddingLeft: 6, paddingRight: 6},
});

export default WeekStrip;
