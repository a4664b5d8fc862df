import {StyleSheet, View} from 'react-native';
import {AppText} from '~components/Common';

/** An amount that follows a form's input, shown above Save. */
const SummaryLine = ({label, value, tone}) => (
  <View accessible style={styles.line}>
    <AppText variant="caption" color="secondaryText">
      {label}
    </AppText>
    <AppText variant="bodyStrong" color={tone}>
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
