import {useVisitFormat} from '@smetka/core/hooks/calendar/useVisitFormat';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {MIN_TOUCH_SIZE} from '@smetka/core/tokens';
import {addPeriods, getPeriodRange, listDates} from '@smetka/domain/calendar';
import {capitalizeText} from '@smetka/domain/text';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {Calendar, LocaleConfig} from 'react-native-calendars';
import {ThemedText} from '~components/Common';
import {TYPOGRAPHY} from '~theme/typography';
import useTheme from '~theme/useTheme';
import DayButton from './DayButton';
import useMarkedDates from './useMarkedDates';

const SUNDAY_TO_SATURDAY = listDates('2023-01-01', '2023-01-07');

// The library reads weekday names from this global. It prints no other text here.
function applyLocale(language, formatWeekday) {
  LocaleConfig.locales[language] ??= {
    ...LocaleConfig.locales[''],
    dayNamesShort: SUNDAY_TO_SATURDAY.map(formatWeekday),
  };
  LocaleConfig.defaultLocale = language;
}

const buildTheme = colors => ({
  calendarBackground: colors.transparent,
  textSectionTitleColor: colors.secondaryText,
  textDayHeaderFontFamily: TYPOGRAPHY.caption.fontFamily,
  textDayHeaderFontSize: TYPOGRAPHY.caption.fontSize,
  weekVerticalMargin: 3,
  arrowStyle: {padding: 0},
});

// The screen's header names the month.
const renderNoTitle = () => null;

const MonthDay = ({date, marking, onPress}) => (
  <DayButton
    date={date.dateString}
    {...marking}
    onPress={() => onPress(date)}
  />
);

/** The month of `date`, with that date selected. */
const MonthGrid = ({date, onSelect, onShiftMonth}) => {
  const {colors, isDark} = useTheme();
  const {language, formatDate} = useFormat();
  const {formatWeekday} = useVisitFormat();
  const markedDates = useMarkedDates(getPeriodRange('month', date), date);
  applyLocale(language, formatWeekday);

  const renderArrow = direction => {
    const isPrevious = direction === 'left';
    const Icon = isPrevious ? ChevronLeft : ChevronRight;
    const adjacentDate = addPeriods('month', date, isPrevious ? -1 : 1);
    return (
      <View style={[styles.arrow, !isPrevious && styles.nextArrow]}>
        <Icon size={18} color={colors.secondaryText} />
        <ThemedText variant="chip" color="secondaryText">
          {capitalizeText(formatDate(adjacentDate, 'month'))}
        </ThemedText>
      </View>
    );
  };

  return (
    <Calendar
      // The library reads its theme and locale only when it mounts.
      key={`${language}/${isDark}`}
      current={date}
      firstDay={1}
      hideExtraDays
      disableMonthChange
      theme={buildTheme(colors)}
      markedDates={markedDates}
      dayComponent={MonthDay}
      renderHeader={renderNoTitle}
      renderArrow={renderArrow}
      arrowsHitSlop={0}
      onPressArrowLeft={() => onShiftMonth(-1)}
      onPressArrowRight={() => onShiftMonth(1)}
      onDayPress={day => onSelect(day.dateString)}
    />
  );
};

const styles = StyleSheet.create({
  arrow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  nextArrow: {flexDirection: 'row-reverse'},
});

export default MonthGrid;
