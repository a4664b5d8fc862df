import {SPACING} from '@smetka/core/tokens';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Card} from '~components/Common';
import {ScreenScroll} from '~components/Layout';
import DayAgenda from './DayAgenda';
import MonthGrid from './MonthGrid';
import Pages from './Pages';
import useCalendarActions from './useCalendarActions';
import usePager from './usePager';

const MonthView = ({calendar, width}) => {
  const pager = usePager(calendar, width - 2 * SPACING.gutter);
  const actions = useCalendarActions(calendar, pager);
  return (
    <ScreenScroll contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <GestureDetector
          gesture={pager.createSwipeGesture()}
          touchAction="pan-y">
          <View collapsable={false}>
            <Pages
              pager={pager}
              renderPage={date => (
                <MonthGrid
                  date={date}
                  onSelect={actions.selectDate}
                  onShiftMonth={calendar.shiftPeriod}
                />
              )}
            />
          </View>
        </GestureDetector>
      </Card>
      <DayAgenda
        date={calendar.date}
        isDownloading={calendar.isDownloading}
        actions={actions}
      />
    </ScreenScroll>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACING.cardGap, padding: SPACING.gutter, paddingTop: 2},
  card: {padding: 0, paddingBottom: 4},
});

export default MonthView;
