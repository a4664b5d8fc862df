import {RESULTS} from 'react-native-permissions';
import {hasFlag, setFlag} from './installationFlags';

/**
 * Maps the results of react-native-permissions to 'granted', 'denied' or 'undetermined'.
 * Android does not tell a refused permission from one that was never requested, so a flag does.
 */
export function createPermission({name, checkResult, requestResult}) {
  const requestedFlag = `hasRequested:${name}`;
  return {
    async getPermissionStatus() {
      if ((await checkResult()) === RESULTS.GRANTED) {
        return 'granted';
      }
      return (await hasFlag(requestedFlag)) ? 'denied' : 'undetermined';
    },

    async requestPermission() {
      const result = await requestResult();
      await setFlag(requestedFlag);
      return result === RESULTS.GRANTED ? 'granted' : 'denied';
    },
  };
}
