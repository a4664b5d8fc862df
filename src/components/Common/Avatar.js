import {RADII, getAvatarTone} from '@smetka/core/tokens';
import {getInitials} from '@smetka/domain/text';
import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';
import ThemedText from './ThemedText';

const Avatar = ({name, isLarge}) => {
  const {colors} = useTheme();
  const tone = getAvatarTone(name);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        isLarge && styles.large,
        {backgroundColor: colors[`${tone}Background`]},
      ]}>
      <ThemedText
        variant={isLarge ? 'metric' : 'bodyStrong'}
        color={tone}
        maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  large: {width: 56, height: 56},
});

export default Avatar;
