import {Screen, ScreenHeader} from '~components/Layout';

const FinancesScreen = ({route}) => (
  <Screen>
    <ScreenHeader title={route.name} />
  </Screen>
);

export default FinancesScreen;
