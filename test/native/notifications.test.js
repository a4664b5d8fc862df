// Runs Notifee's JavaScript layer, with its Android validation, against a mock of its native module.
import {NativeModules, Platform} from 'react-native';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-async-storage/async-storage', () => ({}));

const ALARM_DISABLED = 0;
const ALARM_ENABLED = 1;
const INEXACT_ALARM_TYPE = 1;
const EXACT_ALARM_TYPE = 3;

const reminder = {
  id: 'reminder:visit-1:1440',
  kind: 'reminder',
  timestamp: Date.parse('2099-01-18T07:00:00Z'),
  title: 'Выезд завтра в 10:00',
  body: 'Трубы <20 мм & фитинги\nул. Ленина, 5',
  orderId: 'order-1',
};

let alarmSetting;
let initialNotification;
let triggers;
let notifications;

beforeAll(() => {
  Platform.OS = 'android';
  NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: async () => {},
    getNotificationSettings: async () => ({android: {alarm: alarmSetting}}),
    getInitialNotification: async () => initialNotification,
    getTriggerNotifications: async () => triggers,
    createTriggerNotification: async (notification, trigger) => {
      triggers.push({notification, trigger});
    },
  };
});

beforeEach(() => {
  alarmSetting = ALARM_ENABLED;
  initialNotification = null;
  triggers = [];
  // Notifee reads the platform and its native module while it loads.
  notifications = require('~native/notifications').createNotifications({});
});

const scheduleReminder = () =>
  notifications.scheduleNotification(reminder, 'Напоминания');

test('lists a notification as it was scheduled', async () => {
  await scheduleReminder();

  expect(await notifications.listScheduled()).toEqual([
    {...reminder, isStale: false},
  ]);
});

test('escapes the text that Android would render as HTML', async () => {
  await scheduleReminder();

  expect(triggers[0].notification.body).toBe(
    'Трубы &lt;20 мм &amp; фитинги<br>ул. Ленина, 5',
  );
});

test.each([
  [ALARM_ENABLED, EXACT_ALARM_TYPE],
  [ALARM_DISABLED, INEXACT_ALARM_TYPE],
])('alarm setting %i gives alarm type %i', async (setting, expectedType) => {
  alarmSetting = setting;

  await scheduleReminder();

  expect(triggers[0].trigger.alarmManager.type).toBe(expectedType);
});

test('marks an inexact notification as stale once exact alarms are allowed', async () => {
  alarmSetting = ALARM_DISABLED;
  await scheduleReminder();

  alarmSetting = ALARM_ENABLED;

  expect(await notifications.listScheduled()).toMatchObject([{isStale: true}]);
});

test('delivers the press that launched the app', async () => {
  await scheduleReminder();
  initialNotification = triggers[0];

  const press = await new Promise(resolve =>
    notifications.addPressListener(resolve),
  );

  expect(press).toEqual({orderId: 'order-1'});
});
