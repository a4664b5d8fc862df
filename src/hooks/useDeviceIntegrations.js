// The parts of the device features that need the UI. The scheduling is in @smetka/core/device/deviceReconciler.
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useNavigation} from '@react-navigation/native';
import {useAdapters} from '@smetka/core/hooks/useAdapters';
import {selectOutbox} from '@smetka/core/redux/reducers/replicaSlice';

// Only an edit on this device passes through the outbox, so a download at launch prompts nobody.
const selectHasUnsentVisit = state =>
  selectOutbox(state).some(
    ({table, op}) => table === 'visits' && op !== 'delete',
  );

async function requestPermissionOnce(notifications) {
  if ((await notifications.getPermissionStatus()) === 'undetermined') {
    await notifications.requestPermission();
  }
}

/** Asks for the notification permission at the first saved visit, and opens what a pressed notification is about. */
const useDeviceIntegrations = () => {
  const {notifications, crashReporter} = useAdapters();
  const navigation = useNavigation();
  const hasUnsentVisit = useSelector(selectHasUnsentVisit);

  useEffect(() => {
    if (hasUnsentVisit) {
      requestPermissionOnce(notifications).catch(crashReporter.reportError);
    }
  }, [crashReporter, hasUnsentVisit, notifications]);

  useEffect(
    () =>
      notifications.addPressListener(({orderId}) => {
        if (orderId) {
          navigation.navigate('Order', {orderId});
        } else {
          navigation.navigate('Tabs', {screen: 'Today'}, {pop: true});
        }
      }),
    [navigation, notifications],
  );
};

export default useDeviceIntegrations;
