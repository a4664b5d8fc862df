import {MIN_TOUCH_SIZE} from '@smetka/core/tokens';
import {StyleSheet} from 'react-native';
import CheckMark from './CheckMark';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const CheckboxRow = ({label, isChecked, onChange}) => (
  <Touchable
    role="checkbox"
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
    style={styles.row}>
    <CheckMark isChecked={isChecked} />
    <ThemedText style={styles.label}>{label}</ThemedText>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  label: {flex: 1},
});

export default CheckboxRow;
