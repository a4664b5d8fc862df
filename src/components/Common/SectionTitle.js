import {MIN_TOUCH_SIZE} from '@smetka/core/tokens';
import {StyleSheet, View} from 'react-native';
import TextButton from './TextButton';
import ThemedText from './ThemedText';

/** A heading between cards. `action` is `{label, onPress}`. */
const SectionTitle = ({title, action}) => (
  <View style={styles.row}>
    <ThemedText variant="heading" role="heading" style={styles.title}>
      {title}
    </ThemedText>
    {action && <TextButton {...action} style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -4,
    marginBottom: -10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  title: {flex: 1, paddingVertical: 8},
  action: {justifyContent: 'flex-end'},
});

export default SectionTitle;
