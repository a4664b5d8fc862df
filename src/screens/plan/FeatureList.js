import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import useTheme from '~theme/useTheme';

const FeatureList = ({features}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.list}>
      {features.map(feature => (
        <View key={feature} style={styles.row}>
          <CircleCheck size={21} color={colors.success} />
          <ThemedText style={styles.text}>{feature}</ThemedText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: 13},
  row: {flexDirection: 'row', gap: 10},
  text: {flex: 1},
});

export default FeatureList;
