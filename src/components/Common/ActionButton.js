import {CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII} from '@smetka/core/tokens';
import {ActivityIndicator, StyleSheet} from 'react-native';
import useTheme from '~theme/useTheme';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', border: 'primary', text: 'primaryText'},
  accent: {background: 'accent', border: 'accent', text: 'accentText'},
  secondary: {background: 'surface', border: 'border', text: 'text'},
  danger: {background: 'surface', border: 'border', text: 'danger'},
};

const ActionButton = ({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  style,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  const {background, border, text} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      {...touchableProps}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}>
      {isLoading && <ActivityIndicator color={colors[text]} />}
      {Icon && !isLoading && (
        <Icon size={isCompact ? 17 : 20} color={colors[text]} />
      )}
      {label ? (
        <ThemedText
          variant={isCompact ? 'bodyStrong' : 'button'}
          color={text}
          align="center"
          style={styles.label}>
          {label}
        </ThemedText>
      ) : null}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    minWidth: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 10},
  disabled: {opacity: 0.45},
  label: {flexShrink: 1},
});

export default ActionButton;
