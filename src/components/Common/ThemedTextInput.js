import {useState} from 'react';
import {Platform, TextInput} from 'react-native';
import {MAX_FONT_SCALE} from '~theme/typography';
import useTheme from '~theme/useTheme';

/** A TextInput with the theme's keyboard and selection colors. */
const ThemedTextInput = ({
  selectTextOnFocus,
  onChangeText,
  onBlur,
  ...inputProps
}) => {
  const {colors, isDark} = useTheme();
  const [isTyping, setIsTyping] = useState(false);

  const handleChangeText = text => {
    setIsTyping(true);
    onChangeText(text);
  };
  const handleBlur = () => {
    setIsTyping(false);
    onBlur?.();
  };

  return (
    <TextInput
      // Android draws selectionColor opaque. Its default is the accent of styles.xml, translucent.
      selectionColor={Platform.OS === 'android' ? undefined : colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      // Android also selects the text when a focused input moves or resizes, and the next key replaces it.
      selectTextOnFocus={selectTextOnFocus && !isTyping}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
    />
  );
};

export default ThemedTextInput;
