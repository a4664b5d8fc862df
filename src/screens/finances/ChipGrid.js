import {StyleSheet, View} from 'react-native';
import {Chip} from '~components/Common';
import useIsNarrow from '~hooks/useIsNarrow';

const CELL_PADDING = 4;

/** One choice among `options` (`{label, isSelected}`) in equal columns. A narrow screen has one column fewer. */
const ChipGrid = ({label, options, columnCount, onSelect}) => {
  const isNarrow = useIsNarrow();
  const flexBasis = `${Math.floor(100 / (isNarrow ? columnCount - 1 : columnCount))}%`;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.isSelected}
          label={option.label}
          isSelected={option.isSelected}
          onPress={() => onSelect(option)}
          style={[styles.cell, {flexBasis}]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 2,
    marginHorizontal: -CELL_PADDING,
    marginVertical: -3,
  },
  cell: {flexGrow: 1, maxWidth: '100%', paddingHorizontal: CELL_PADDING},
});

export default ChipGrid;
