import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '~components/Common';

/** A chip for each filter in effect. Pressing one removes it. */
const AppliedFilters = ({filters: {status, tag, filter}, onChange}) => {
  const {t} = useTranslation();
  const labelsByName = {
    filter:
      filter &&
      t(
        filter === 'unpaid'
          ? 'orders.filters.unpaid'
          : 'orders.filters.unfinished',
      ),
    status: status && t(`common.orderStatus.${status}`),
    tag,
  };
  const entries = Object.entries(labelsByName).filter(([, label]) => label);
  if (entries.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {entries.map(([name, label]) => (
        <Chip
          key={name}
          label={label}
          icon={X}
          aria-label={t('orders.filters.remove', {label})}
          onPress={() => onChange({[name]: null})}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginVertical: -3,
  },
});

export default AppliedFilters;
