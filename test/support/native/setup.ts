import { format } from 'node:util';
import { NativeModules, ScrollView } from 'react-native';
import { mockSkia } from './skia';

// Only what needs a native module is replaced, by its own mock where it has one.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  initialWindowMetrics: jest.requireActual('./window').WINDOW
}));
jest.mock('@shopify/react-native-skia', () => mockSkia());
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
// The test renderer gives views no tags.
jest
  .spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get')
  .mockReturnValue(view => (view ? 1 : null));
// NativeWind copies own statics. The real one has this, and the mock inherits it.
Object.assign(ScrollView, { Context: ScrollView.Context });
NativeModules.KeyboardController = {
  getConstants: () => ({}),
  setInputMode() {},
  setDefaultMode() {},
  preload() {},
  addListener() {},
  removeListeners() {},
  viewPositionInWindow: async () => ({ x: 0, y: 0 })
};

jest.useFakeTimers();
// The first test of a file also pays for compiling what it loads lazily.
jest.setTimeout(120_000);

let complaints = [];
// NativeWind reports a remount with `log`.
for (const level of ['error', 'warn', 'log'] as const) {
  console[level] = (...parts) => void complaints.push(format(...parts));
}

afterEach(() => {
  const heard = complaints;
  complaints = [];
  expect(heard).toEqual([]);
});
