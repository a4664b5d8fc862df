import {View} from 'react-native';

/** A test reads `screen.getByTestId('pdf-view').props.uri`. */
const FakePdfView = props => <View testID="pdf-view" {...props} />;

export default FakePdfView;
