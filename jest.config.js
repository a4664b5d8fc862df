// Tests of local dates assume this zone.
process.env.TZ = 'Europe/Moscow';

/** Packages that ship JSX or ES modules. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify',
  '@bugsnag',
  '@notifee',
  '@dr.pogodin',
  'lucide-react-native',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  clearMocks: true,
  testTimeout: 60_000,
  // Jest kills a worker that needs over 500 ms to exit, and freeing a larger heap can take that long.
  workerIdleMemoryLimit: '400MB',
};
