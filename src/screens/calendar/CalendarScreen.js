import {useCalendar} from '@smetka/core/hooks/calendar/useCalendar';
import {SPACING} from '@smetka/core/tokens';
import {getDefaultVisitStart} from '@smetka/domain/visits';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {
  IconButton,
  SegmentedControl,
  SyncNotice,
  ThemedText,
} from '~components/Common';
import {Screen, ScreenHeader} from '~components/Layout';
import MonthView from './MonthView';
import TimelineView from './TimelineView';

/** The header's subtitle. A screen reader adjusts it to change the period, in place of a swipe. */
const PeriodLabel = ({calendar: {view, title, subtitle, shiftPeriod}}) => {
  const {t} = useTranslation();
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t(`calendar.views.${view}`)}
      aria-valuetext={`${title}. ${subtitle}`}
      accessibilityActions={[
        {name: 'decrement', label: t(`calendar.previous.${view}`)},
        {name: 'increment', label: t(`calendar.next.${view}`)},
      ]}
      onAccessibilityAction={({nativeEvent}) =>
        shiftPeriod(nativeEvent.actionName === 'increment' ? 1 : -1)
      }>
      <ThemedText variant="caption" color="headerSecondaryText">
        {subtitle}
      </ThemedText>
    </View>
  );
};

const CalendarScreen = ({navigation}) => {
  const {t} = useTranslation();
  const frame = useSafeAreaFrame();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const [selection, setSelection] = useState({view: 'week', date: null});
  const calendar = useCalendar(selection, setSelection);
  const CalendarView = calendar.view === 'month' ? MonthView : TimelineView;

  const addVisit = () =>
    navigation.navigate('VisitEdit', {
      startsAt: getDefaultVisitStart(calendar.date),
    });

  return (
    <Screen>
      <ScreenHeader
        title={calendar.title}
        subtitle={<PeriodLabel calendar={calendar} />}
        actions={
          <>
            <IconButton
              icon={CalendarCheck}
              variant="headerRound"
              label={t('calendar.showToday')}
              onPress={calendar.selectToday}
            />
            <IconButton
              icon={Plus}
              variant="accent"
              label={t('visits.addLabel')}
              onPress={addVisit}
            />
          </>
        }
      />
      <View
        onLayout={({nativeEvent}) => setMeasuredWidth(nativeEvent.layout.width)}
        style={styles.controls}>
        <SyncNotice />
        <SegmentedControl
          label={t('calendar.viewLabel')}
          options={calendar.viewOptions}
          value={calendar.view}
          onChange={calendar.selectView}
        />
      </View>
      <CalendarView
        key={calendar.view}
        calendar={calendar}
        width={measuredWidth || frame.width}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.cardGap,
    paddingBottom: 10,
  },
});

export default CalendarScreen;
