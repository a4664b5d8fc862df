// Local notifications. This is the only module that imports Notifee.
import {Platform} from 'react-native';
import {
  checkNotifications,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {COLORS} from '@smetka/core/tokens';
import {createPermission} from './createPermission';

const LAUNCH_ID = String(Date.now());

const permission = createPermission({
  name: 'notifications',
  checkResult: async () => (await checkNotifications()).status,
  requestResult: async () =>
    (await requestNotifications(['alert', 'sound'])).status,
});

async function canScheduleExactly() {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

// Android 14 denies exact alarms by default, and Notifee then drops them without an error.
async function getAlarmType() {
  return (await canScheduleExactly())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function listScheduled() {
  const alarmType = await getAlarmType();
  const triggers = await notifee.getTriggerNotifications();
  return triggers.map(({notification: {data}}) => ({
    ...JSON.parse(data.content),
    // A force stop removes Android's alarms, but not Notifee's list of them.
    isStale:
      data.launchId !== LAUNCH_ID || data.alarmType !== String(alarmType),
  }));
}

// On Android, Notifee renders a title and a body as HTML.
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

async function scheduleNotification(notification, channelName) {
  // iOS rejects a request until the user allows notifications.
  if (
    Platform.OS === 'ios' &&
    (await permission.getPermissionStatus()) !== 'granted'
  ) {
    return;
  }
  const {id, kind, timestamp} = notification;
  const body = escapeText(notification.body);
  const alarmType = await getAlarmType();
  await notifee.createChannel({
    id: kind,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(notification.title),
      body,
      data: {
        content: JSON.stringify(notification),
        launchId: LAUNCH_ID,
        alarmType: String(alarmType),
      },
      android: {
        channelId: kind,
        smallIcon: 'ic_notification',
        color: COLORS.light.primary,
        pressAction: {id: 'default'},
        style: {type: AndroidStyle.BIGTEXT, text: body},
      },
      ios: {sound: 'default'},
    },
    {type: TriggerType.TIMESTAMP, timestamp, alarmManager: {type: alarmType}},
  );
}

/** Subscribes to presses, and holds the last one until a listener is added. */
function observePresses(reportError) {
  let currentListener = null;
  let pendingPress = null;
  let lastContent = null;

  const deliverPress = () => {
    if (currentListener && pendingPress) {
      currentListener(pendingPress);
      pendingPress = null;
    }
  };

  const handlePress = notification => {
    const content = notification?.data?.content;
    // A press that launches the app arrives both as an event and as the initial notification.
    if (content && content !== lastContent) {
      lastContent = content;
      pendingPress = {orderId: JSON.parse(content).orderId};
      deliverPress();
    }
  };

  const handleEvent = async ({type, detail}) => {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function addPressListener(listener) {
    currentListener = listener;
    deliverPress();
    notifee
      .getInitialNotification()
      .then(initial => handlePress(initial?.notification), reportError);
    return () => {
      currentListener = null;
    };
  };
}

/** Call this while index.js loads: Android can deliver a press before any component is mounted. */
export function createNotifications({reportError}) {
  return {
    ...permission,
    canScheduleExactly,
    listScheduled,
    scheduleNotification,
    cancelScheduled: ids => notifee.cancelTriggerNotifications(ids),
    clearNotifications: () => notifee.cancelAllNotifications(),
    addPressListener: observePresses(reportError),
    openSettings: () => openSettings('notifications'),
    openAlarmSettings: () => openSettings('alarms'),
  };
}
