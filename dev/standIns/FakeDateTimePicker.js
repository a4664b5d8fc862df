import {View} from 'react-native';

/** A test confirms it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
const FakeDateTimePicker = props => (
  <View testID="date-time-picker" {...props} />
);

export default FakeDateTimePicker;
