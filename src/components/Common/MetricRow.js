import {SPACING} from '@smetka/core/tokens';
import {StyleSheet, View} from 'react-native';

const MetricRow = ({children}) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.cardGap},
});

export default MetricRow;
