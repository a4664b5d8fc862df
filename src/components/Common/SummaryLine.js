import {StyleSheet, View} from 'react-native';
import ThemedText from './ThemedText';

const VARIANTS = {
  caption: {label: 'caption', labelColor: 'secondaryText', value: 'bodyStrong'},
  body: {label: 'body', labelColor: 'secondaryText', value: 'bodyStrong'},
  total: {label: 'heading', labelColor: 'text', value: 'heading'},
};

/** A label and its amount on one line. */
const SummaryLine = ({label, value, tone, variant = 'caption'}) => (
  <View accessible style={styles.line}>
    <ThemedText
      variant={VARIANTS[variant].label}
      color={VARIANTS[variant].labelColor}>
      {label}
    </ThemedText>
    <ThemedText variant={VARIANTS[variant].value} color={tone}>
      {value}
    </ThemedText>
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
