import {HOUR_MINUTES} from '@smetka/domain/visits';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';
import GridText from './GridText';
import {HOUR_LABEL_WIDTH, getMinuteY} from './gridGeometry';

const HOUR_LABELS = Array.from({length: 25}, (_, hour) => `${hour}:00`);
const ROW_HEIGHT = 17;

const HourLines = () => {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOUR_LABELS.map((label, hour) => (
        <View
          key={hour}
          style={[styles.row, {top: getMinuteY(hour * HOUR_MINUTES)}]}>
          <GridText align="right" style={styles.label}>
            {label}
          </GridText>
          <View
            style={[styles.line, {backgroundColor: colors.neutralBackground}]}
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    marginTop: (1 - ROW_HEIGHT) / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: {width: HOUR_LABEL_WIDTH, paddingRight: 5},
  line: {flex: 1, height: 1},
});

export default memo(HourLines);
