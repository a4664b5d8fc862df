// Keeps the session in the iOS Keychain or the Android Keystore.
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {hasFlag, setFlag} from './installationFlags';

const SERVICE = 'ru.smetka.app.session';
const SIGNED_IN_FLAG = 'hasSignedIn';

export const credentials = {
  async readSession() {
    // A Keychain item survives a reinstall, and the flag does not.
    if (!(await hasFlag(SIGNED_IN_FLAG))) {
      await resetGenericPassword({service: SERVICE});
      return null;
    }
    const item = await getGenericPassword({service: SERVICE});
    return item ? JSON.parse(item.password) : null;
  },

  async writeSession(session) {
    await setGenericPassword('session', JSON.stringify(session), {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await setFlag(SIGNED_IN_FLAG);
  },

  async clearSession() {
    await resetGenericPassword({service: SERVICE});
  },
};
