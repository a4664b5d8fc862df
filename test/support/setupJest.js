// Runs before each test file. The app's own adapters are not mocked: renderApp hands in stand-ins.
import '@shopify/flash-list/jestSetup';
// Registers the hook that unmounts the app, so that it runs before the console check.
import '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.spyOn(console, 'error');
jest.spyOn(console, 'warn');

beforeEach(() => {
  // A real timer, such as the tab navigator's, can set state outside act(). findBy and waitFor advance these inside it.
  jest.useFakeTimers({now: new Date('2027-01-18T09:41:00+03:00')});
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
