module.exports = {
  dependencies: {
    // Version 5.0.13 fails at launch on iOS, so each platform links its own date picker.
    'react-native-date-picker': {platforms: {ios: null}},
    '@react-native-community/datetimepicker': {platforms: {android: null}},
  },
};
