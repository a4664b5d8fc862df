import {getVisitTone} from '@smetka/core/hooks/calendar/calendarItems';
import {useRescheduleVisit} from '@smetka/core/hooks/calendar/useRescheduleVisit';
import {
  formatLocalTime,
  useVisitFormat,
} from '@smetka/core/hooks/calendar/useVisitFormat';
import {
  DAY_MINUTES,
  VISIT_STEP_MINUTES,
  moveVisitTimes,
} from '@smetka/domain/visits';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '~components/Common';
import useTheme from '~theme/useTheme';
import BlockText from './BlockText';

/** The screen reader's alternative to dragging. */
const MINUTES_BY_ACTION = {
  earlier: -VISIT_STEP_MINUTES,
  later: VISIT_STEP_MINUTES,
  previousDay: -DAY_MINUTES,
  nextDay: DAY_MINUTES,
};

const VisitBlock = ({block: {row, date, frame}, isDragged, onPress}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatHours, formatDayAndHours} = useVisitFormat();
  const rescheduleVisit = useRescheduleVisit();
  const {visit, group} = row;
  const {left, top, width} = frame;
  const height = frame.bottom - top;
  const tone = getVisitTone(row);

  const handleAction = ({nativeEvent: {actionName}}) =>
    rescheduleVisit(
      visit,
      moveVisitTimes(visit, MINUTES_BY_ACTION[actionName]),
    );

  return (
    <Touchable
      aria-label={`${group.order.title}. ${formatDayAndHours(visit)}`}
      accessibilityActions={Object.keys(MINUTES_BY_ACTION).map(name => ({
        name,
        label: t(`calendar.actions.${name}`),
      }))}
      onAccessibilityAction={handleAction}
      // The release that ends a drag is not a press.
      onPress={isDragged ? undefined : () => onPress(visit)}
      style={[styles.frame, {left, top, width, height}]}>
      {isDragged ? (
        <View
          style={[
            styles.block,
            styles.outline,
            {borderColor: colors.controlBorder},
          ]}
        />
      ) : (
        <View
          style={[
            styles.block,
            styles.filled,
            {
              backgroundColor: colors[`${tone}Background`],
              borderColor: colors[tone],
            },
          ]}>
          <BlockText
            order={group.order}
            startText={
              frame.startMinute < 0 ? '…' : formatLocalTime(visit.starts_at)
            }
            hoursText={formatHours(visit, date)}
            color={tone}
            width={width}
            height={height}
          />
          {frame.endMinute <= DAY_MINUTES && (
            <View
              style={[styles.resizeHandle, {backgroundColor: colors[tone]}]}
            />
          )}
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  frame: {position: 'absolute', paddingLeft: 1, paddingTop: 1},
  block: {
    flex: 1,
    paddingLeft: 3,
    borderRadius: 4,
    overflow: 'hidden',
  },
  // The tint of a new order alone is too close to the grid's color.
  filled: {borderTopWidth: 2},
  outline: {borderWidth: 1, borderStyle: 'dashed'},
  resizeHandle: {
    position: 'absolute',
    bottom: 2,
    left: '50%',
    marginLeft: -6,
    width: 12,
    height: 2,
    borderRadius: 1,
    opacity: 0.45,
  },
});

export default VisitBlock;
