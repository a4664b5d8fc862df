import {useNavigation} from '@react-navigation/native';
import {useTodayMoney} from '@smetka/core/hooks/today/useTodayMoney';
import {MetricRow, MetricTile} from '~components/Common';

const MoneyTiles = () => {
  const navigation = useNavigation();
  const {owed, received, canOpenDebtors} = useTodayMoney();
  const openDebts = () =>
    canOpenDebtors
      ? navigation.navigate('Debtors')
      : navigation.navigate('Orders', {filter: 'unpaid'});
  return (
    <MetricRow>
      <MetricTile {...owed} testID="today-owed" onPress={openDebts} />
      <MetricTile
        {...received}
        testID="today-received"
        onPress={() => navigation.navigate('Finances')}
      />
    </MetricRow>
  );
};

export default MoneyTiles;
