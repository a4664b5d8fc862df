import {MIN_TOUCH_SIZE, SPACING} from '@smetka/core/tokens';
import {ScrollView, StyleSheet} from 'react-native';
import {ThemedText, Touchable} from '~components/Common';
import useTheme from '~theme/useTheme';

/** Underlined tabs, which rank below the section chips above them. `options` are `{value, label, count?}`. */
const TagFilter = ({options, value, onChange}) => {
  const {colors} = useTheme();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              {borderColor: isSelected ? colors.accent : colors.border},
            ]}>
            <ThemedText
              variant="chip"
              color={isSelected ? 'text' : 'secondaryText'}>
              {option.label}
            </ThemedText>
            {option.count > 0 && (
              <ThemedText variant="pill" color="secondaryText">
                {option.count}
              </ThemedText>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroll: {marginHorizontal: -SPACING.gutter, marginBottom: SPACING.cardGap},
  content: {flexGrow: 1, paddingHorizontal: SPACING.gutter},
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 8,
    borderBottomWidth: 2,
  },
});

export default TagFilter;
