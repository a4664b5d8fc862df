import {RADII, SPACING} from '@smetka/core/tokens';
import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';
import Touchable from './Touchable';

/** With `onPress`, the whole card is a button. */
const Card = ({style, ...viewProps}) => {
  const {colors, isDark} = useTheme();
  const Container = viewProps.onPress ? Touchable : View;
  return (
    <Container
      {...viewProps}
      style={[
        styles.card,
        {backgroundColor: colors.surface},
        !isDark && {boxShadow: `0 1px 4px ${colors.shadow}`},
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: RADII.card, padding: SPACING.cardPadding},
});

export default Card;
