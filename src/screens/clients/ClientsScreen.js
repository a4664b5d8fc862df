import {Screen, ScreenHeader} from '~components/Layout';

const ClientsScreen = ({route}) => (
  <Screen>
    <ScreenHeader title={route.name} />
  </Screen>
);

export default ClientsScreen;
