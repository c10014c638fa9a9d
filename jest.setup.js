jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

const reanimated = require('react-native-reanimated');

reanimated.setUpTests();
// Without native views, react-native-sortables triggers a warning for every animated ref.
reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });

beforeEach(() => jest.useRealTimers());
