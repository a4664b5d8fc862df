import {SPACING} from '@smetka/core/tokens';
import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import Chip from './Chip';

/** Tabs that scroll to the screen's edges. `options` are `{value, label, count?}`. */
const ChipGroup = ({options, value, onChange}) => {
  const {width} = useWindowDimensions();
  const scrollRef = useRef(null);
  const [centers, setCenters] = useState({});
  const selectedCenter = centers[value];

  useEffect(() => {
    if (selectedCenter !== undefined) {
      scrollRef.current.scrollTo({x: Math.max(selectedCenter - width / 2, 0)});
    }
  }, [selectedCenter, width]);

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
          onLayout={({nativeEvent: {layout}}) =>
            setCenters(current => ({
              ...current,
              [option.value]: layout.x + layout.width / 2,
            }))
          }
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
