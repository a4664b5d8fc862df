// Opens other apps. Each function rejects when no app handles the link.
import {Linking, Platform} from 'react-native';

async function getDirectionsUrl(address) {
  const query = encodeURIComponent(address);
  if (Platform.OS === 'android') {
    return `geo:0,0?q=${query}`;
  }
  const yandexUrl = `yandexmaps://maps.yandex.ru/?text=${query}`;
  return (await Linking.canOpenURL(yandexUrl))
    ? yandexUrl
    : `https://maps.apple.com/?daddr=${query}`;
}

export const links = {
  openUrl: url => Linking.openURL(url),
  openDirections: async address =>
    Linking.openURL(await getDirectionsUrl(address)),
  callPhone: phone => Linking.openURL(`tel:${phone}`),
  openSettings: () => Linking.openSettings(),
};
