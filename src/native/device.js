import {Platform} from 'react-native';
import {getLocales, getTimeZone} from 'react-native-localize';

function getName() {
  if (Platform.OS === 'ios') {
    return Platform.isPad ? 'iPad' : 'iPhone';
  }
  return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
}

export const device = {
  platform: Platform.OS,
  getName,
  getLanguage: () => getLocales()[0].languageCode,
  getTimeZone,
};
