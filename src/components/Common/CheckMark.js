import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';

/** The box of a checkbox. Its parent is the touch target and has the role. */
const CheckMark = ({isChecked}) => {
  const {colors} = useTheme();
  const boxColors = isChecked
    ? {backgroundColor: colors.primary, borderColor: colors.primary}
    : {borderColor: colors.controlBorder};
  return (
    <View style={[styles.box, boxColors]}>
      {isChecked && (
        <Check size={16} strokeWidth={3} color={colors.primaryText} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
  },
});

export default CheckMark;
