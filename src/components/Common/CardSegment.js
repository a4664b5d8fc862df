import {RADII, SPACING} from '@smetka/core/tokens';
import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';
import Divider from './Divider';

/** One row of a virtualized list. Consecutive segments look like one card. */
const CardSegment = ({isFirst, isLast, style, children}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        {backgroundColor: colors.surface, borderColor: colors.shadow},
        style,
      ]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
};

// A shadow would show between the rows, so a faint border outlines the card.
const styles = StyleSheet.create({
  segment: {
    paddingHorizontal: SPACING.cardPadding - 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    marginBottom: SPACING.cardGap,
  },
});

export default CardSegment;
