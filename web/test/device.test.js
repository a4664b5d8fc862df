import {expect, test} from 'vitest';
import {getDeviceName} from '../src/adapters/device';

test.each([
  [
    'Yandex Browser, Windows',
    '(Windows NT 10.0; Win64) Chrome/140.0 YaBrowser/25.8 Safari/537.36',
  ],
  [
    'Chrome, Android',
    '(Linux; Android 10; K) Chrome/140.0 Mobile Safari/537.36',
  ],
  [
    'Safari, iPhone',
    '(iPhone; CPU iPhone OS 18_6 like Mac OS X) Version/18.6 Safari/604.1',
  ],
  ['Web', ''],
])('names the device %s', (expectedName, userAgent) => {
  expect(getDeviceName(userAgent)).toBe(expectedName);
});
