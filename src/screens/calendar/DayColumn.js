import {getTimestampAtMinute} from '@smetka/domain/visits';
import {useRef} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';
import {HOUR_HEIGHT, getMinuteY, getSlotMinute} from './gridGeometry';

// Keeps the slot from flashing at the start of a scroll.
const PRESS_DELAY_MS = 80;

/** The empty slots of one day. Screen readers skip it: they have the header's button for a new visit. */
const DayColumn = ({date, onPressSlot}) => {
  const {colors} = useTheme();
  const slotMinuteRef = useRef(0);

  const handlePressIn = ({nativeEvent}) => {
    slotMinuteRef.current = getSlotMinute(nativeEvent.locationY);
  };

  return (
    <Pressable
      testID={`day-column-${date}`}
      accessible={false}
      tabIndex={-1}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPressIn={handlePressIn}
      onPress={() =>
        onPressSlot(getTimestampAtMinute(date, slotMinuteRef.current))
      }
      style={[styles.column, {borderColor: colors.neutralBackground}]}>
      {({pressed}) =>
        pressed && (
          <View
            style={[
              styles.slot,
              {
                top: getMinuteY(slotMinuteRef.current),
                backgroundColor: colors.border,
              },
            ]}
          />
        )
      }
    </Pressable>
  );
};

const styles = StyleSheet.create({
  column: {flex: 1, borderLeftWidth: 1},
  slot: {height: HOUR_HEIGHT, borderRadius: 6, pointerEvents: 'none'},
});

export default DayColumn;
