import {Platform, StyleSheet, View} from 'react-native';
import {FieldRow} from '~components/Form';

/** Two date or time fields side by side. iOS stacks them, because its inline picker needs the full width. */
const PickerPair = ({children}) =>
  Platform.OS === 'ios' ? (
    <View style={styles.stack}>{children}</View>
  ) : (
    <FieldRow>{children}</FieldRow>
  );

const styles = StyleSheet.create({stack: {gap: 14}});

export default PickerPair;
