import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~components/Common';

const WorkTypeRow = ({workType, count}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="heading" role="heading" style={styles.name}>
        {workType || t('priceList.noWorkType')}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {count}
      </AppText>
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
