import {MIN_TOUCH_SIZE, RADII} from '@smetka/core/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

/** A tinted line of information. With `onPress` it is a button that ends in `actionLabel` or a chevron. */
const Notice = ({
  icon: Icon,
  text,
  tone = 'warning',
  actionLabel,
  onPress,
  style,
}) => {
  const {colors} = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && {onPress})}
      style={[
        styles.notice,
        {backgroundColor: colors[`${tone}Background`]},
        style,
      ]}>
      {Icon && <Icon size={18} color={colors[tone]} />}
      <View style={styles.texts}>
        <ThemedText variant="chip" color={tone}>
          {text}
        </ThemedText>
        {actionLabel ? (
          <ThemedText variant="bodyStrong" color={tone}>
            {actionLabel}
          </ThemedText>
        ) : null}
      </View>
      {onPress && !actionLabel && (
        <ChevronRight size={18} color={colors[tone]} />
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
  texts: {flex: 1, gap: 2},
});

export default Notice;
