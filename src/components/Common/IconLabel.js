import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE, TYPOGRAPHY} from '~theme/typography';
import useTheme from '~theme/useTheme';
import ThemedText from './ThemedText';

const ICON_SIZE = 14;

/** A small icon and a caption, such as an address or an error. */
const IconLabel = ({
  icon: Icon,
  text,
  color = 'secondaryText',
  ...textProps
}) => {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const lineHeight =
    TYPOGRAPHY.caption.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      <View style={{paddingTop: (lineHeight - ICON_SIZE) / 2}}>
        <Icon size={ICON_SIZE} color={colors[color]} />
      </View>
      <ThemedText
        variant="caption"
        color={color}
        {...textProps}
        style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  text: {flexShrink: 1},
});

export default IconLabel;
