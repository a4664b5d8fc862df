import {RADII} from '@smetka/core/tokens';
import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';
import ThemedText from './ThemedText';

const StatusBadge = ({
  label,
  tone = 'neutral',
  icon: Icon,
  trailingIcon: TrailingIcon,
}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.badge, {backgroundColor: colors[`${tone}Background`]}]}>
      {Icon && <Icon size={14} color={colors[tone]} />}
      <ThemedText variant="pill" color={tone} style={styles.label}>
        {label}
      </ThemedText>
      {TrailingIcon && <TrailingIcon size={14} color={colors[tone]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  label: {flexShrink: 1},
});

export default StatusBadge;
