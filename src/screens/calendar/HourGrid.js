import {useCalendarDays} from '@smetka/core/hooks/calendar/useCalendar';
import {getPeriodRange} from '@smetka/domain/calendar';
import {HOUR_MINUTES, getMinuteOfDay} from '@smetka/domain/visits';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import useTheme from '~theme/useTheme';
import DragPreview from './DragPreview';
import GridPage from './GridPage';
import HourLines from './HourLines';
import Pages from './Pages';
import {HOUR_LABEL_WIDTH, getMinuteY} from './gridGeometry';
import useEdgeScroll from './useEdgeScroll';
import useVisitDrag from './useVisitDrag';

const WORKDAY_START_MINUTE = 8 * HOUR_MINUTES;

function getFirstMinute(days) {
  const startMinutes = days.flatMap(({visitRows}) =>
    visitRows.map(row => getMinuteOfDay(row.startMs)),
  );
  return Math.min(WORKDAY_START_MINUTE, ...startMinutes);
}

/** The scrolling hours of the week and day views. All pages share one scroll position. */
const HourGrid = ({calendar: {view, date, shiftPeriod}, pager, actions}) => {
  const {colors} = useTheme();
  const days = useCalendarDays(getPeriodRange(view, date));
  const columnWidth = pager.pageWidth / days.length;
  const scrollRef = useAnimatedRef();
  const hasScrolledRef = useRef(false);
  const scrollOffset = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({contentOffset}) => {
    scrollOffset.set(contentOffset.y);
  });

  const {gesture, draggedBlock, drag, target} = useVisitDrag({
    days,
    columnWidth,
    scrollOffset,
  });
  useEdgeScroll({
    isDragging: draggedBlock !== null,
    drag,
    scrollRef,
    scrollOffset,
    viewportWidth: HOUR_LABEL_WIDTH + pager.pageWidth,
    viewportHeight,
    shiftPeriod,
  });

  const handleContentSizeChange = () => {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollRef.current.scrollTo({
        y: getMinuteY(getFirstMinute(days)) - getMinuteY(0),
        animated: false,
      });
    }
  };

  return (
    <GestureDetector
      gesture={Gesture.Race(gesture, pager.createSwipeGesture())}
      touchAction="pan-y">
      <View
        testID="hour-grid"
        collapsable={false}
        onLayout={({nativeEvent}) =>
          viewportHeight.set(nativeEvent.layout.height)
        }
        style={[styles.viewport, {backgroundColor: colors.surface}]}>
        <Animated.ScrollView
          ref={scrollRef}
          onScroll={handleScroll}
          scrollEventThrottle={16}
          onContentSizeChange={handleContentSizeChange}
          showsVerticalScrollIndicator={false}>
          <HourLines />
          <View style={styles.columns}>
            <Pages
              pager={pager}
              renderPage={pageDate => (
                <GridPage
                  range={getPeriodRange(view, pageDate)}
                  columnWidth={columnWidth}
                  draggedVisitId={draggedBlock?.row.id}
                  actions={actions}
                />
              )}
            />
          </View>
          {draggedBlock && (
            <DragPreview
              block={draggedBlock}
              target={target}
              days={days}
              columnWidth={columnWidth}
              scrollOffset={scrollOffset}
            />
          )}
        </Animated.ScrollView>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  viewport: {flex: 1},
  columns: {marginLeft: HOUR_LABEL_WIDTH},
});

export default HourGrid;
