import {MIN_TOUCH_SIZE, RADII} from '@smetka/core/tokens';
import {StyleSheet} from 'react-native';
import useTheme from '~theme/useTheme';
import Touchable from './Touchable';

const VARIANTS = {
  plain: {icon: 'text'},
  soft: {icon: 'secondaryText', background: 'neutralBackground'},
  accent: {icon: 'accentText', background: 'accent'},
  header: {icon: 'headerText'},
  headerSoft: {icon: 'headerText', background: 'headerControl'},
  headerRound: {icon: 'headerText', isRound: true},
};

/** `label` is read by screen readers. */
const IconButton = ({
  icon: Icon,
  label,
  variant = 'plain',
  color,
  style,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  const {icon, background = 'transparent', isRound} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        isRound && styles.round,
        {backgroundColor: colors[background], borderColor: colors.headerBorder},
        style,
      ]}>
      <Icon size={isRound ? 20 : 22} color={colors[color ?? icon]} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  round: {borderRadius: RADII.pill, borderWidth: 1},
});

export default IconButton;
