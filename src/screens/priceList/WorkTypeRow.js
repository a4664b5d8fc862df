import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';

const WorkTypeRow = ({workType, count}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <ThemedText variant="heading" role="heading" style={styles.name}>
        {workType || t('priceList.noWorkType')}
      </ThemedText>
      <ThemedText variant="caption" color="secondaryText">
        {count}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 12,
    padding: 4,
    paddingBottom: 8,
  },
  name: {flex: 1},
});

export default memo(WorkTypeRow);
