import {SPACING} from '@smetka/core/tokens';
import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';
import useBottomPadding from './useBottomPadding';

/** Holds a screen's main buttons within thumb reach: stacked, or side by side with `isRow`. */
const ScreenFooter = ({isRow, children}) => {
  const {colors} = useTheme();
  const paddingBottom = useBottomPadding();
  return (
    <View
      style={[
        styles.footer,
        isRow && styles.row,
        {
          paddingBottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    gap: 10,
    paddingTop: 12,
    paddingHorizontal: SPACING.gutter,
    borderTopWidth: 1,
  },
  row: {flexDirection: 'row'},
});

export default ScreenFooter;
