import * as fc from 'fast-check';
import { admitTouch } from '~/shared/lib/touch/strayTouch';
import { NOW } from './clock';
import { becomeHermes } from './hermes';
import './lighten';
import { captureLog } from './log';
import { wipeMemory } from './memory';
import { restartNetInfo } from './netInfo';
import './networking';
import { resetPhone } from './phone';
import { resetProvider } from './provider';
import { resetTouchScreen } from './touchScreen';

jest.mock('zustand', () => jest.requireActual('./memory').trackedZustand());
jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('./nativeMocks').asyncStorage
);
jest.mock('expo-localization', () => jest.requireActual('./nativeMocks').localization);
jest.mock('expo-task-manager', () => jest.requireActual('./nativeMocks').taskManager);
jest.mock('expo-background-fetch', () => ({
  ...jest.requireActual('expo-background-fetch'),
  registerTaskAsync: jest.requireActual('./nativeMocks').registerTaskAsync,
}));
jest.mock('expo-haptics', () => jest.requireActual('./nativeMocks').haptics);
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));
jest.mock(
  '../../node_modules/expo-navigation-bar/src/ExpoNavigationBar',
  () => jest.requireActual('./nativeMocks').navigationBar
);
jest.mock('react-native/Libraries/Components/ScrollView/ScrollView', () => ({
  __esModule: true,
  default: jest.requireActual('./scrollView').ScrollView,
}));
jest.unmock('react-native/Libraries/Components/RefreshControl/RefreshControl');
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
// The router's own mocks would replace Reanimated, which runs for real here.
jest.mock('expo-router/build/testing-library/mocks', () => ({}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `gulfconverter://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('react-native-safe-area-context', () => jest.requireActual('./safeArea').safeArea);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  ...jest.requireActual('./nativeMocks').listLayout,
}));

becomeHermes();
fc.configureGlobal({ seed: 974 });
captureLog();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  resetPhone();
  resetProvider();
  resetTouchScreen();
  restartNetInfo();
  wipeMemory();
  // A touch off the screen ends any guard that the last test left.
  admitTouch({ x: -999, y: -999 });
});
