// Settings that react-native-config compiles into the app from .env.
/* global __DEV__ */
import {Platform} from 'react-native';
import Config from 'react-native-config';

// The Android emulator reaches its host at 10.0.2.2.
const DEBUG_API_URL = Platform.select({
  android: 'http://10.0.2.2:3000',
  ios: 'http://localhost:3000',
});

// Gradle and Xcode refuse a release build without an https API_URL.
const configuredUrl = __DEV__
  ? Config.API_URL || DEBUG_API_URL
  : Config.API_URL;

export const API_URL = configuredUrl.replace(/\/+$/, '');
export const HAS_BUGSNAG_KEY = Boolean(Config.BUGSNAG_API_KEY);
