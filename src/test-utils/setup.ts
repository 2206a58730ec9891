import * as fc from 'fast-check';
import { server } from '~/mocks/server';
import { NOW } from './clock';
import { wipeMemory } from './memory';
import { resetPhone } from './phone';
import { resetProvider } from './provider';

jest.mock('zustand', () => jest.requireActual('./memory').trackedZustand());
jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('./nativeMocks').asyncStorage
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./nativeMocks').netInfo);
jest.mock('expo-localization', () => jest.requireActual('./nativeMocks').localization);
jest.mock('expo-task-manager', () => jest.requireActual('./nativeMocks').taskManager);
jest.mock('expo-background-fetch', () => ({
  ...jest.requireActual('expo-background-fetch'),
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  ...jest.requireActual('./nativeMocks').listLayout,
}));

fc.configureGlobal({ seed: 974 });

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
afterAll(() => server.close());

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  resetPhone();
  resetProvider();
  wipeMemory();
});
