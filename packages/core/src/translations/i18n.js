import {createInstance} from 'i18next';
import en from './en/index.js';
import ru from './ru/index.js';

/** Returns the app's language: the user's choice, or else Russian on a Russian device and English on any other. */
export function resolveLanguage(languageSetting, deviceLanguage) {
  if (languageSetting !== 'system') {
    return languageSetting;
  }
  return deviceLanguage.split('-')[0] === 'ru' ? 'ru' : 'en';
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: {ru: {translation: ru}, en: {translation: en}},
    // React escapes text.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
