import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundFetchResult } from 'expo-background-fetch';
import { success } from '~/mocks/answers';
import { snapshotAt, storageKey } from '~/mocks/records';
import { HOUR } from '~/shared/consts/time';
import { NOW } from '~/test-utils/clock';
import { store, stored } from '~/test-utils/disk';
import { runBackgroundTask } from '~/test-utils/nativeMocks';
import { phone, setAppState, spoken } from '~/test-utils/phone';
import { standIn } from '~/test-utils/provider';
import '../../../../index';

// The app's real entry runs, up to the router. Loading any UI would fail every test here.
jest.mock('expo-router/entry', () => {
  if (!jest.requireActual('~/test-utils/nativeMocks').definedTasks.size) {
    throw new Error('The router started before the task was defined');
  }
});
jest.mock('~/shared/ui', () => {
  throw new Error('The background task loaded UI');
});

const OLD = snapshotAt(NOW - 6 * HOUR);

beforeEach(() => {
  setAppState('background');
  store({ snapshot: OLD, list: ['QAR', 'MXN'], preferences: { theme: 'dark' } });
});

test('with no screen it stores new rates, writes nothing else and says nothing', async () => {
  expect(await runBackgroundTask()).toBe(BackgroundFetchResult.NewData);
  expect(stored('snapshot')).toMatchObject({ fetchedAt: NOW, rates: { EUR: 0.880226 } });
  expect(AsyncStorage.setItem.mock.calls.map(([key]) => key)).toEqual([storageKey('snapshot')]);
  expect(spoken()).toEqual([]);
});

test('offline it makes no request', async () => {
  phone.isConnected = false;
  expect(await runBackgroundTask()).toBe(BackgroundFetchResult.NoData);
  expect(standIn.calls).toBe(0);
});

test("it holds the answer to the user's stored list", async () => {
  standIn.answerWith(success({ MXN: undefined }));
  expect(await runBackgroundTask()).toBe(BackgroundFetchResult.Failed);
  expect(stored('snapshot')).toEqual(OLD);
});

test('it gives up when that list cannot be read', async () => {
  phone.unreadableKeys.add(storageKey('list'));
  expect(await runBackgroundTask()).toBe(BackgroundFetchResult.Failed);
  expect(standIn.calls).toBe(0);
});

test('it holds the answer to the stored home currency', async () => {
  store({ preferences: { home: 'OMR' } });
  standIn.answerWith(success({ OMR: undefined }));
  expect(await runBackgroundTask()).toBe(BackgroundFetchResult.Failed);
  expect(stored('snapshot')).toEqual(OLD);
});
