import {useTotalsBreakdown} from '@smetka/core/hooks/estimate/useTotalsBreakdown';
import {StyleSheet, View} from 'react-native';
import {SummaryLine} from '~components/Common';

const TotalsBreakdown = ({totals, discountPercent}) => {
  const rows = useTotalsBreakdown(totals, discountPercent);
  return (
    <View style={styles.rows}>
      {rows.map(({key, isTotal, ...row}) => (
        <SummaryLine key={key} variant={isTotal ? 'total' : 'body'} {...row} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({rows: {gap: 6}});

export default TotalsBreakdown;
