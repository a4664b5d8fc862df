import {Screen, ScreenHeader} from '~components/Layout';

const CalendarScreen = ({route}) => (
  <Screen>
    <ScreenHeader title={route.name} />
  </Screen>
);

export default CalendarScreen;
