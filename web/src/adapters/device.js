// The first match wins: a user agent also names the browsers and systems that it derives from.
const BROWSER_NAMES_BY_TOKEN = {
  YaBrowser: 'Yandex Browser',
  Edg: 'Edge',
  OPR: 'Opera',
  Firefox: 'Firefox',
  FxiOS: 'Firefox',
  CriOS: 'Chrome',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEM_NAMES_BY_TOKEN = {
  Windows: 'Windows',
  Android: 'Android',
  iPhone: 'iPhone',
  iPad: 'iPad',
  Macintosh: 'macOS',
  Linux: 'Linux',
};

/** Returns the name shown in the list of signed-in devices, such as "Chrome, Windows". */
export function getDeviceName(userAgent) {
  const findName = namesByToken =>
    Object.entries(namesByToken).find(([token]) =>
      userAgent.includes(token),
    )?.[1];
  return [
    findName(BROWSER_NAMES_BY_TOKEN) ?? 'Web',
    findName(SYSTEM_NAMES_BY_TOKEN),
  ]
    .filter(Boolean)
    .join(', ');
}

export const device = {
  platform: 'web',
  getName: () => getDeviceName(navigator.userAgent),
  getLanguage: () => navigator.language.split('-')[0],
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
