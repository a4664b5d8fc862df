import {MIN_TOUCH_SIZE} from '@smetka/core/tokens';
import {StyleSheet} from 'react-native';
import useTheme from '~theme/useTheme';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

/** A link-like action with a full-size touch target. */
const TextButton = ({
  label,
  icon: Icon,
  variant = 'bodyStrong',
  color = 'warning',
  style,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      {Icon && <Icon size={18} color={colors[color]} />}
      <ThemedText variant={variant} color={color} style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: {flexShrink: 1},
});

export default TextButton;
