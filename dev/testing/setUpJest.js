/* eslint-env jest */
const reanimated = require('react-native-reanimated');

reanimated.setUpTests();
// The bottom sheet passes web-only dependency arrays, which logs a warning per hook.
reanimated.configureReanimatedLogger({
  level: reanimated.ReanimatedLogLevel.error,
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
