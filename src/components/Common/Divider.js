import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';

const Divider = () => {
  const {colors} = useTheme();
  return <View style={[styles.line, {backgroundColor: colors.border}]} />;
};

const styles = StyleSheet.create({line: {height: 1}});

export default Divider;
