import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';

export const LEGEND_MARK_SIZE = 10;

const LegendMark = ({color}) => {
  const {colors} = useTheme();
  return <View style={[styles.mark, {backgroundColor: colors[color]}]} />;
};

const styles = StyleSheet.create({
  mark: {width: LEGEND_MARK_SIZE, height: LEGEND_MARK_SIZE, borderRadius: 3},
});

export default LegendMark;
