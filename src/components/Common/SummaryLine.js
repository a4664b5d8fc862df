import {StyleSheet, View} from 'react-native';
import AppText from './AppText';

const VARIANTS = {
  caption: {label: 'caption', labelColor: 'secondaryText', value: 'bodyStrong'},
  body: {label: 'body', labelColor: 'secondaryText', value: 'bodyStrong'},
  total: {label: 'heading', labelColor: 'text', value: 'heading'},
};

/** A label and its amount on one line. */
const SummaryLine = ({label, value, tone, variant = 'caption'}) => (
  <View accessible style={styles.line}>
    <AppText
      variant={VARIANTS[variant].label}
      color={VARIANTS[variant].labelColor}>
      {label}
    </AppText>
    <AppText variant={VARIANTS[variant].value} color={tone}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});

export default SummaryLine;
