// Runs Bugsnag's JavaScript client against a mock of its native module.
import {NativeModules} from 'react-native';
import {DomainError} from '@smetka/domain/errors';

jest.mock('react-native-config', () => ({BUGSNAG_API_KEY: 'a'.repeat(32)}));

const dispatchEvent = jest.fn(async () => true);
let crashReporter;

beforeAll(() => {
  NativeModules.BugsnagReactNative = {
    configure: () => ({
      apiKey: 'a'.repeat(32),
      autoDetectErrors: false,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      logger: null,
      user: {id: 'device-id'},
    }),
    getPayloadInfoAsync: async () => ({breadcrumbs: [], threads: []}),
    dispatchAsync: dispatchEvent,
  };
  NativeModules.BugsnagReactNativeEmitter = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  // Without it, Bugsnag assumes a remote debugger and starts asynchronously.
  global.nativeCallSyncHook = jest.fn();
  // Bugsnag reads its native module while it loads.
  crashReporter = require('~native/crashReporter').createCrashReporter();
});

async function captureEvent(error) {
  crashReporter.reportError(error);
  await jest.runAllTimersAsync();
  return dispatchEvent.mock.lastCall[0];
}

test.each([
  ['a message', new Error('Cannot save Анна Соколова')],
  ['a cause', new Error('Failed', {cause: new Error('Анна Соколова')})],
  ['a thrown object', {client: 'Анна Соколова'}],
])('removes customer data from %s', async (_description, error) => {
  const event = await captureEvent(error);

  expect(JSON.stringify(event)).not.toMatch(/Анна|device-id/);
});

test('keeps the class and the code of a DomainError', async () => {
  const event = await captureEvent(
    new DomainError('file_unreadable', 'Анна.csv'),
  );

  expect(event.errors).toMatchObject([
    {errorClass: 'DomainError', errorMessage: 'file_unreadable'},
  ]);
});
