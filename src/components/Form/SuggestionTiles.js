import {MIN_TOUCH_SIZE, RADII} from '@smetka/core/tokens';
import {StyleSheet} from 'react-native';
import {ThemedText, Touchable} from '~components/Common';
import useTheme from '~theme/useTheme';
import SuggestionStrip from './SuggestionStrip';

/** `suggestions` (`{value, label, description}`) in one scrolling line, which fits between a field and the keyboard. */
const SuggestionTiles = ({suggestions, onSelect}) => {
  const {colors} = useTheme();
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <SuggestionStrip style={styles.strip}>
      {suggestions.map(({value, label, description}) => (
        <Touchable
          key={value}
          onPress={() => onSelect(value)}
          style={[
            styles.suggestion,
            {backgroundColor: colors.neutralBackground},
          ]}>
          <ThemedText variant="captionStrong" numberOfLines={1}>
            {label}
          </ThemedText>
          {description !== '' && (
            <ThemedText
              variant="caption"
              color="secondaryText"
              numberOfLines={1}>
              {description}
            </ThemedText>
          )}
        </Touchable>
      ))}
    </SuggestionStrip>
  );
};

const styles = StyleSheet.create({
  strip: {marginTop: -6},
  suggestion: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 240,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: RADII.control,
  },
});

export default SuggestionTiles;
