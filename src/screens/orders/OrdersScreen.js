import {Screen, ScreenHeader} from '~components/Layout';

const OrdersScreen = ({route}) => (
  <Screen>
    <ScreenHeader title={route.name} />
  </Screen>
);

export default OrdersScreen;
