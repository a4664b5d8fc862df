import {MIN_TOUCH_SIZE} from '@smetka/core/tokens';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import CheckMark from './CheckMark';
import Touchable from './Touchable';

const CheckboxRow = ({label, isChecked, onChange}) => (
  <Touchable
    role="checkbox"
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
    style={styles.row}>
    <CheckMark isChecked={isChecked} />
    <AppText style={styles.label}>{label}</AppText>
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
