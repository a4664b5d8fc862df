import {StyleSheet, View} from 'react-native';
import Chip from './Chip';

// Up to this many options give up padding to stay in one row.
const MAX_SINGLE_ROW_COUNT = 4;

/** One choice among `options` (`{value, label}`). They share the width and wrap when they do not fit. */
const SegmentedControl = ({options, value, onChange, label}) => (
  <View role="radiogroup" aria-label={label} style={styles.row}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        isDense={options.length <= MAX_SINGLE_ROW_COUNT}
        role="radio"
        aria-checked={option.value === value}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
        style={styles.segment}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginVertical: -3,
  },
  segment: {maxWidth: '100%', flexGrow: 1},
});

export default SegmentedControl;
