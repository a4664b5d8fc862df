import {MIN_TOUCH_SIZE, RADII} from '@smetka/core/tokens';
import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const Chip = ({
  label,
  count,
  icon: Icon,
  isSelected,
  isDense,
  style,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  const textColor = isSelected ? 'primaryText' : 'secondaryText';
  return (
    <Touchable {...touchableProps} style={[styles.target, style]}>
      <View
        style={[
          styles.chip,
          isDense && styles.dense,
          {
            backgroundColor: isSelected
              ? colors.primary
              : colors.neutralBackground,
          },
        ]}>
        <ThemedText variant="chip" color={textColor} style={styles.label}>
          {label}
        </ThemedText>
        {count > 0 && (
          <View
            style={[
              styles.count,
              {
                backgroundColor: isSelected
                  ? colors.headerControl
                  : colors.border,
              },
            ]}>
            <ThemedText variant="pill" color={isSelected ? textColor : 'text'}>
              {count}
            </ThemedText>
          </View>
        )}
        {Icon && <Icon size={15} color={colors[textColor]} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 280,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
  },
  dense: {paddingHorizontal: 6},
  label: {flexShrink: 1},
  count: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADII.pill,
  },
});

export default Chip;
