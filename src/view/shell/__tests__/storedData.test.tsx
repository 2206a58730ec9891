import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { useConverter } from '~/entity/converter';
import { usePreferences } from '~/entity/preferences';
import { useRates } from '~/entity/rates';
import { storageKey } from '~/mocks/records';
import { byId, launch, press, relaunch, rows, STARTER_ROWS, toast, wait } from '~/test-utils/app';
import { swipe, tapRow, type } from '~/test-utils/fingers';
import { stored } from '~/test-utils/disk';
import { phone, spoken } from '~/test-utils/phone';

// Format version 1, to the letter. Every later release has to open these.
const VERSION_1 = {
  converter: '{"version":1,"data":{"baseCode":"KWD","amountText":"12.5"}}',
  list: '{"version":1,"data":["KWD","INR","QAR"]}',
  preferences: '{"version":1,"data":{"theme":"dark","accent":"teal","haptics":false}}',
  snapshot:
    '{"version":1,"data":{"base":"USD","rates":{"QAR":3.64,"KWD":0.307,"INR":96},"providerUpdatedAt":1799193720,"fetchedAt":1799225400000,"source":"network"}}',
  lastReturn: '{"version":1,"data":{"lastForegroundCheck":1799225400000,"toldFailure":null}}',
};

const WHOLE = { amount: '12.5 KWD', list: 'INR QAR', theme: 'dark', source: 'network' };

function opened() {
  const { amountText, baseCode } = useConverter.getState();
  const [{ theme }, { snapshot }] = [usePreferences.getState(), useRates.getState()];
  return { amount: `${amountText} ${baseCode}`, list: rows(), theme, source: snapshot.source };
}

beforeEach(() => (phone.isConnected = false));

test('records in format version 1 open whole', async () => {
  await launch(VERSION_1);
  expect(opened()).toEqual(WHOLE);
  expect(usePreferences.getState()).toMatchObject({
    theme: 'dark',
    accent: 'teal',
    haptics: false,
    home: 'QAR',
  });
  expect(byId('amount-INR')).toHaveTextContent('3,908.79');
  expect(byId('freshness')).toHaveTextContent('Updated 10 minutes ago');
});

test('base, amount and list are remembered, and the amount comes back selected', async () => {
  await launch();
  await tapRow('KWD');
  await type('7.25');
  await relaunch();
  expect(opened()).toMatchObject({ amount: '7.25 KWD', list: STARTER_ROWS.replace('KWD', 'QAR') });
  await type('3');
  expect(byId('base-amount')).toHaveTextContent('3');
});

describe.each(['{"version":1,"da', 'null', '{"version":1,"data":7}'])('the damage %s', (damage) => {
  test.each([
    ['converter', { amount: '100 QAR', list: 'INR KWD' }],
    ['list', { list: STARTER_ROWS.replace('KWD', 'QAR') }],
    ['preferences', { theme: 'system' }],
    ['snapshot', { source: 'seed' }],
    ['lastReturn', {}],
  ])('costs the %s record alone', async (name, lost) => {
    await launch({ ...VERSION_1, [name]: damage });
    expect(opened()).toEqual({ ...WHOLE, ...lost });
  });
});

test('an unknown code, a repeat and a bad field are each dropped alone', async () => {
  await launch({
    converter: { baseCode: 'JPY', amountText: '1.5' },
    list: ['JPY', 'XXX', 'INR', 'constructor', 'INR', null, 'QAR'],
    preferences: { theme: 'dark', accent: 'tartan' },
  });
  expect(opened()).toEqual({ ...WHOLE, amount: '100 JPY' });
  expect(usePreferences.getState().accent).toBe('maroon');
});

test('a failed read is reported, and never leads to defaults over the data', async () => {
  ['converter', 'list', 'preferences'].forEach((name) =>
    phone.unreadableKeys.add(storageKey(name))
  );
  await launch(VERSION_1);
  expect(toast()).toHaveTextContent(/Couldn't read your saved data/);
  await type('5');
  await swipe('AED');
  await press('open-settings');
  await press('accent-red');

  phone.unreadableKeys.clear();
  await relaunch();
  expect(opened()).toEqual(WHOLE);
});

test('each failed save is reported, and the next good one catches up', async () => {
  await launch();
  phone.isDiskFull = true;
  await swipe('AED');
  await swipe('SAR');
  expect(spoken().filter((words) => words.startsWith("Couldn't save"))).toHaveLength(2);
  phone.isDiskFull = false;
  await swipe('KWD');
  expect(stored('list').slice(0, 2)).toEqual(['QAR', 'BHD']);
});

test('nothing shows and nothing is written until the read ends', async () => {
  let finishRead;
  AsyncStorage.getItem.mockImplementationOnce(
    () => new Promise((resolve) => (finishRead = resolve))
  );
  await launch(VERSION_1);
  expect(screen.queryByTestId('base-code')).toBeNull();
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  finishRead(VERSION_1.converter);
  await wait();
  expect(opened()).toEqual(WHOLE);
});

test('the built-in rates are never stored', async () => {
  await launch({ snapshot: null });
  await type('5');
  expect(stored('snapshot')).toBeUndefined();
});
