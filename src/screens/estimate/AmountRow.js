import {StyleSheet, View} from 'react-native';
import {AppText} from '~components/Common';

/** A label and its amount on one line. `isTotal` emphasizes both. */
const AmountRow = ({label, value, isTotal}) => (
  <View accessible style={styles.row}>
    <AppText
      variant={isTotal ? 'heading' : 'body'}
      color={isTotal ? 'text' : 'secondaryText'}>
      {label}
    </AppText>
    <AppText variant={isTotal ? 'heading' : 'bodyStrong'}>{value}</AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});

export default AmountRow;
