import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

/** Fields side by side, in equal columns. */
const FieldRow = ({children}) => (
  <View style={styles.row}>
    {Children.map(
      children,
      child => child && <View style={styles.column}>{child}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  column: {flex: 1},
});

export default FieldRow;
