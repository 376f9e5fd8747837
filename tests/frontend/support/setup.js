// Replaces native modules with the mocks that their libraries publish, or with in-memory ones.

/* global beforeAll, beforeEach, jest */
const { globalAgent } = require('node:http');
const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 30_000 });
// React captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
// React reads this clock for every component, and the preset's mock records each call.
performance.now = Date.now;
globalThis.WebSocket = require('ws');
// Test files share this agent, whose idle connections can expire while Jest compiles the next file.
beforeAll(() => globalAgent.destroy());
// The real server causes renders at any time, so they cannot all happen inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Reanimated's own mock compiles the whole library, of which the app uses only these.
jest.mock('react-native-reanimated', () => ({
  View: require('react-native').View,
  useSharedValue: (value) => ({ get: () => value, set: jest.fn() }),
  useAnimatedStyle: (getStyle) => getStyle(),
  withTiming: (value) => value,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// FlashList renders nothing without a layout pass.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    __esModule: true,
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('@/app.config'), executionEnvironment: 'bare' },
}));

jest.mock('@/root/route-files', () => require('./route-files-mock'));

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
}));

jest.mock('expo-file-system', () => require('./file-system-mock'));
jest.mock('react-native-maps', () => require('./maps-mock'));

// The preset's window is 750 wide, with text at twice its size.
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: PHONE, screen: PHONE });

// On Android, importing datetimepicker requires these native modules to exist.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  require('react-native').NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}
