import {
  formatLocalTime,
  useVisitFormat,
} from '@smetka/core/hooks/calendar/useVisitFormat';
import {RADII} from '@smetka/core/tokens';
import {getLocalDate} from '@smetka/domain/dates';
import {getTimestampAtMinute} from '@smetka/domain/visits';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {ThemedText} from '~components/Common';
import useTheme from '~theme/useTheme';
import BlockText from './BlockText';
import {HOUR_LABEL_WIDTH, getVerticalBounds} from './gridGeometry';

const LABEL_WIDTH = 170;
const LABEL_OFFSET = 36;
const LABEL_MARGIN = 4;
const MAX_LABEL_FONT_SCALE = 1.3;

/** The dragged visit at its `target`, under a label with the time that it would get. */
const DragPreview = ({block, target, days, columnWidth, scrollOffset}) => {
  const {colors} = useTheme();
  const {formatWeekday} = useVisitFormat();
  const [labelTarget, setLabelTarget] = useState(block.frame);
  const maxLabelX = HOUR_LABEL_WIDTH + days.length * columnWidth - LABEL_WIDTH;

  // Only the texts pass through React, once for each step.
  useAnimatedReaction(
    () => target.get(),
    nextTarget => scheduleOnRN(setLabelTarget, nextTarget),
    [target],
  );

  const blockStyle = useAnimatedStyle(() => {
    const {top, bottom} = getVerticalBounds(target.get());
    return {
      height: bottom - top,
      transform: [
        {translateX: HOUR_LABEL_WIDTH + target.get().dayIndex * columnWidth},
        {translateY: top},
      ],
    };
  });
  const labelStyle = useAnimatedStyle(() => {
    const {top} = getVerticalBounds(target.get());
    const centerX =
      HOUR_LABEL_WIDTH + (target.get().dayIndex + 0.5) * columnWidth;
    return {
      transform: [
        {translateX: clamp(centerX - LABEL_WIDTH / 2, 0, maxLabelX)},
        {
          translateY: Math.max(
            top - LABEL_OFFSET,
            scrollOffset.get() + LABEL_MARGIN,
          ),
        },
      ],
    };
  });

  const {date} = days[labelTarget.dayIndex];
  const start = getTimestampAtMinute(date, labelTarget.startMinute);
  const end = getTimestampAtMinute(date, labelTarget.endMinute);
  const hoursText = `${formatLocalTime(start)}–${formatLocalTime(end)}`;
  const bounds = getVerticalBounds(labelTarget);

  return (
    <>
      <Animated.View
        style={[
          styles.layer,
          styles.block,
          {
            width: columnWidth,
            backgroundColor: colors.primary,
            boxShadow: `0 6px 16px -4px ${colors.backdrop}`,
          },
          blockStyle,
        ]}>
        <BlockText
          order={block.row.group.order}
          startText={formatLocalTime(start)}
          hoursText={hoursText}
          color="primaryText"
          width={columnWidth}
          height={bounds.bottom - bounds.top}
        />
      </Animated.View>
      <Animated.View style={[styles.layer, styles.labelFrame, labelStyle]}>
        <View style={[styles.label, {backgroundColor: colors.accent}]}>
          <ThemedText
            testID="drag-label"
            variant="pill"
            color="accentText"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {`${formatWeekday(getLocalDate(start))}, ${hoursText}`}
          </ThemedText>
        </View>
      </Animated.View>
    </>
  );
};

const styles = StyleSheet.create({
  layer: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
  block: {paddingTop: 3, paddingLeft: 4, borderRadius: 6},
  labelFrame: {width: LABEL_WIDTH, alignItems: 'center'},
  label: {paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADII.pill},
});

export default DragPreview;
