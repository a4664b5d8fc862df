import {getPeriodRange} from '@smetka/domain/calendar';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import AllDayRow from './AllDayRow';
import HourGrid from './HourGrid';
import Pages from './Pages';
import WeekHeading from './WeekHeading';
import WeekStrip from './WeekStrip';
import {HOUR_LABEL_WIDTH} from './gridGeometry';
import useCalendarActions from './useCalendarActions';
import usePager from './usePager';

/** The week view and the day view. */
const TimelineView = ({calendar, width}) => {
  const pager = usePager(calendar, width - HOUR_LABEL_WIDTH);
  const actions = useCalendarActions(calendar, pager);
  return (
    <>
      {calendar.view === 'week' ? (
        <GestureDetector gesture={pager.createSwipeGesture()}>
          <View collapsable={false} style={styles.headings}>
            <Pages
              pager={pager}
              renderPage={date => (
                <WeekHeading
                  range={getPeriodRange('week', date)}
                  actions={actions}
                />
              )}
            />
          </View>
        </GestureDetector>
      ) : (
        <>
          <WeekStrip
            date={calendar.date}
            width={width}
            onSelect={calendar.selectDate}
          />
          <AllDayRow date={calendar.date} onPressItem={actions.openDueItem} />
        </>
      )}
      <HourGrid calendar={calendar} pager={pager} actions={actions} />
    </>
  );
};

const styles = StyleSheet.create({headings: {paddingLeft: HOUR_LABEL_WIDTH}});

export default TimelineView;
