import {StyleSheet} from 'react-native';
import {ThemedText} from '~components/Common';
import {TYPOGRAPHY} from '~theme/typography';

/** One line in a cell of fixed size, which cannot follow the system font scale. */
const GridText = ({isStrong, style, ...textProps}) => (
  <ThemedText
    variant="tab"
    color="secondaryText"
    allowFontScaling={false}
    numberOfLines={1}
    {...textProps}
    style={[isStrong && styles.strong, style]}
  />
);

const styles = StyleSheet.create({
  strong: {fontFamily: TYPOGRAPHY.pill.fontFamily},
});

export default GridText;
