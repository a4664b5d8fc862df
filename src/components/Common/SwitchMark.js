import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import useTheme from '~theme/useTheme';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** Draws a switch. The row around it is the control, so the whole row can be pressed. */
const SwitchMark = ({isOn}) => {
  const {colors} = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 150})},
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        {backgroundColor: isOn ? colors.successFill : colors.controlBorder},
      ]}>
      <Animated.View
        style={[
          styles.thumb,
          {backgroundColor: colors.headerText},
          thumbPosition,
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE},
});

export default SwitchMark;
