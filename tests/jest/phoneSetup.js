/* global jest */
require('react-native-gesture-handler/jestSetup');

const { configure } = require('@testing-library/react-native');

// jest-expo replaces these with stubs, and the tests talk to the emulators.
for (const [name, value] of Object.entries(globalThis.nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

configure({ asyncUtilTimeout: 30_000 });

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-video', () => require('./mockExpoVideo'));
jest.mock('expo-glass-effect', () => ({ isLiquidGlassAvailable: () => false }));

// Sheets and lists wait for a native layout pass, which the test renderer does not run.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  useBottomSheetInternal: () => null,
}));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('./MockFlashList').MockFlashList }));
