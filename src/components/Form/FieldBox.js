import {CONTROL_HEIGHT, RADII} from '@smetka/core/tokens';
import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';

/** The outline of an input. */
const FieldBox = ({isFocused, hasError, children}) => {
  const {colors} = useTheme();
  const defaultBorderColor = isFocused ? colors.accent : colors.border;
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        {
          backgroundColor: colors.surface,
          borderColor: hasError ? colors.danger : defaultBorderColor,
        },
      ]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    padding: 1,
  },
  focused: {borderWidth: 2, padding: 0},
});

export default FieldBox;
