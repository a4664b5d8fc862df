// Hands the caller labels to native code, which stores and matches them on the device.
import {
  PERMISSIONS,
  RESULTS,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';
import NativeCallerLabels from './specs/NativeCallerLabels';

const PERMISSION_REQUESTS = {
  contacts: () => request(PERMISSIONS.ANDROID.READ_CONTACTS),
  notifications: async () => (await requestNotifications()).status,
};

export const callerLabels = {
  setLabels: labels => NativeCallerLabels.setLabels(labels),
  getMissingRequirements: () => NativeCallerLabels.getMissingRequirements(),

  async requestRequirement(requirement) {
    const requestPermission = PERMISSION_REQUESTS[requirement];
    if (!requestPermission) {
      await NativeCallerLabels.requestRequirement(requirement);
    } else if ((await requestPermission()) === RESULTS.BLOCKED) {
      await openSettings('application');
    }
  },
};
