// The parts of the device features that need the UI. The scheduling is in @smetka/core/device/deviceReconciler.
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useNavigation} from '@react-navigation/native';
import {useAdapters} from '@smetka/core/hooks/useAdapters';
import {selectOutbox} from '@smetka/core/redux/reducers/replicaSlice';
import {SHEETS_BY_NAME} from '~routes/featureRoutes';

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

/** iOS presents any screen above a sheet as a modal, so the open sheets close first. One with unsaved input asks. */
function openOrder(navigation, orderId) {
  const state = navigation.getRootState();
  const screens = state.routes.filter(({name}) => !(name in SHEETS_BY_NAME));
  const {name, params} = screens[screens.length - 1];
  const routes =
    name === 'Order' && params.orderId === orderId
      ? screens
      : [...screens, {name: 'Order', params: {orderId}}];
  navigation.resetRoot({...state, routes, index: routes.length - 1});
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
          openOrder(navigation, orderId);
        } else {
          navigation.navigate('Tabs', {screen: 'Today'}, {pop: true});
        }
      }),
    [navigation, notifications],
  );
};

export default useDeviceIntegrations;
