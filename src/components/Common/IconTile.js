import {RADII} from '@smetka/core/tokens';
import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';

/** An icon on the background of its `tone`: a small square, or a large circle. */
const IconTile = ({icon: Icon, tone = 'neutral', isLarge}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.large,
        {backgroundColor: colors[`${tone}Background`]},
      ]}>
      <Icon size={isLarge ? 38 : 20} color={colors[tone]} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  large: {width: 84, height: 84, borderRadius: RADII.pill, alignSelf: 'center'},
});

export default IconTile;
