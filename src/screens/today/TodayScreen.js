import {Screen, ScreenHeader} from '~components/Layout';

const TodayScreen = ({route}) => (
  <Screen>
    <ScreenHeader title={route.name} />
  </Screen>
);

export default TodayScreen;
