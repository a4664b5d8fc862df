import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ThemedText, ThemedTextInput} from '~components/Common';
import {MAX_FONT_SCALE, getInputTypography} from '~theme/typography';
import useTheme from '~theme/useTheme';
import FieldBox from './FieldBox';
import FieldLayout from './FieldLayout';

/**
 * A text input that is not tied to a form. With `isLarge`, only a screen reader gets the label.
 * With `isAutoHeight`, a multiline input starts one line high.
 */
const LabeledInput = ({
  label,
  hint,
  errorText,
  suffix,
  isLarge,
  isAutoHeight,
  onBlur,
  style,
  ...inputProps
}) => {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const variant = isLarge ? 'amount' : 'body';

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <FieldLayout
      label={isLarge ? null : label}
      hint={hint}
      errorText={errorText}
      style={style}>
      <FieldBox isFocused={isFocused} hasError={Boolean(errorText)}>
        <ThemedTextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={isLarge ? 1 : MAX_FONT_SCALE}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && !isAutoHeight && styles.multiline,
            getInputTypography(variant),
            {color: colors.text},
          ]}
        />
        {suffix ? (
          <ThemedText
            variant={variant}
            color="secondaryText"
            style={styles.suffix}>
            {suffix}
          </ThemedText>
        ) : null}
      </FieldBox>
    </FieldLayout>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 180,
    alignSelf: 'stretch',
    paddingHorizontal: 12,
    paddingVertical: 13,
  },
  multiline: {minHeight: 88, textAlignVertical: 'top'},
  suffix: {paddingRight: 12},
});

export default LabeledInput;
