import {SPACING} from '@smetka/core/tokens';
import {ScrollView, StyleSheet} from 'react-native';
import useCenteredItem from '~hooks/useCenteredItem';
import Chip from './Chip';

/** Tabs that scroll to the screen's edges. `options` are `{value, label, count?}`. */
const ChipGroup = ({options, value, onChange}) => {
  const {scrollRef, recordLayout} = useCenteredItem(value);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={event => recordLayout(option.value, event)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.gutter,
    marginVertical: -3,
  },
  content: {gap: 8, paddingHorizontal: SPACING.gutter},
});

export default ChipGroup;
