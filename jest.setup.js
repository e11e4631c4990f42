// The provider renders nothing until the native view reports its insets.
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// With Reduce Motion on, no screen transition or closing sheet outlasts the step that started it.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => true),
}));

require('react-native-reanimated').setUpTests();

function ignoreConsoleMessages(method, isIgnored) {
  const writeMessage = console[method];
  console[method] = (...args) => isIgnored(String(args[0])) || writeMessage(...args);
}

// Lists, navigators and React Query update from real timers, which no test can wrap in `act`. An update that a test
// causes directly is still reported.
ignoreConsoleMessages(
  'error',
  (message) => message.includes('not wrapped in act') && new Error().stack.includes('listOnTimeout'),
);

// @react-navigation/stack reads this export when it loads.
ignoreConsoleMessages('warn', (message) => message.startsWith('InteractionManager has been deprecated'));
