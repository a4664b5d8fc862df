// The device capabilities of the phone app. dev/standIns implements the same interface.
import BootSplash from 'react-native-bootsplash';
import Clipboard from '@react-native-clipboard/clipboard';
import {createSocketPushGateway} from '@smetka/core/services/socketPushGateway';
import {API_URL} from './buildSettings';
import {callerLabels} from './callerLabels';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {credentials} from './credentials';
import DateTimePicker from './DateTimePicker';
import {device} from './device';
import {files} from './files';
import {lifecycle} from './lifecycle';
import {links} from './links';
import {createNotifications} from './notifications';
import PdfView from './PdfView';
import {phoneCalendar} from './phoneCalendar';
import {pickers} from './pickers';
import {sharing} from './sharing';
import {openStorage} from './storage/openStorage';

export function createNativeAdapters() {
  const crashReporter = createCrashReporter();
  return {
    apiUrl: API_URL,
    device,
    openStorage,
    credentials,
    connectivity: createConnectivity(API_URL),
    lifecycle,
    pushGateway: createSocketPushGateway(API_URL),
    clipboard: {copyText: async text => Clipboard.setString(text)},
    links,
    files,
    pickers,
    sharing,
    splash: {hideSplash: () => BootSplash.hide({fade: true})},
    crashReporter,
    notifications: createNotifications(crashReporter),
    phoneCalendar,
    callerLabels,
    DateTimePicker,
    PdfView,
  };
}
