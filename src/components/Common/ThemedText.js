import {Text} from 'react-native';
import {MAX_FONT_SCALE, TYPOGRAPHY} from '~theme/typography';
import useTheme from '~theme/useTheme';

/** `variant` is a key of TEXT_STYLES, and `color` is a key of COLORS, both in @smetka/core/tokens. */
const ThemedText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) => {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
};

export default ThemedText;
