import {useTotalsBreakdown} from '@smetka/core/hooks/estimate/useTotalsBreakdown';
import {StyleSheet, View} from 'react-native';
import AmountRow from './AmountRow';

const TotalsBreakdown = ({totals, discountPercent}) => {
  const rows = useTotalsBreakdown(totals, discountPercent);
  return (
    <View style={styles.rows}>
      {rows.map(({key, ...row}) => (
        <AmountRow key={key} {...row} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({rows: {gap: 6}});

export default TotalsBreakdown;
