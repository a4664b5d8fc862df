import {MIN_TOUCH_SIZE, RADII} from '@smetka/core/tokens';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText, Touchable} from '~components/Common';
import useTheme from '~theme/useTheme';

/** `suggestions` (`{value, label, description}`) in one scrolling line, which fits between a field and the keyboard. */
const SuggestionStrip = ({suggestions, onSelect}) => {
  const {colors} = useTheme();
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {suggestions.map(({value, label, description}) => (
        <Touchable
          key={value}
          onPress={() => onSelect(value)}
          style={[
            styles.suggestion,
            {backgroundColor: colors.neutralBackground},
          ]}>
          <AppText variant="captionStrong" numberOfLines={1}>
            {label}
          </AppText>
          {description !== '' && (
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {description}
            </AppText>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginTop: -6},
  content: {gap: 8},
  suggestion: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 240,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: RADII.control,
  },
});

export default SuggestionStrip;
