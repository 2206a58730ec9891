import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';
import { useConverter } from '~/entity/converter';
import { commit } from '~/entity/converter/model/persistence';
import { usePreferences } from '~/entity/preferences';
import { loadSnapshot, useRates } from '~/entity/rates';
import { snapshotAt, storageKey } from '~/mocks/records';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { SECOND } from '~/shared/consts/time';
import {
  add,
  returnAfter,
  byId,
  launch,
  press,
  relaunch,
  rows,
  STARTER_ROWS,
  toast,
  wait,
} from '~/test-utils/app';
import { NOW, shiftClock } from '~/test-utils/clock';
import { swipe, tapRow, type } from '~/test-utils/fingers';
import { store, stored } from '~/test-utils/disk';
import { phone, setAppState, spoken } from '~/test-utils/phone';
import { expectShown, fill } from '~/test-utils/quotes';

// What each release stored, to the letter. Every later one has to open these.
const RELEASE_1_0 = {
  converter: '{"version":1,"data":{"baseCode":"KWD","amountText":"12.5"}}',
  list: '{"version":1,"data":["KWD","INR","QAR"]}',
  preferences: '{"version":1,"data":{"theme":"dark","accent":"teal","haptics":false}}',
  snapshot:
    '{"version":1,"data":{"base":"USD","rates":{"QAR":3.64,"KWD":0.307,"INR":96},"providerUpdatedAt":1799193720,"fetchedAt":1799225400000,"source":"network"}}',
  lastReturn: '{"version":1,"data":{"lastForegroundCheck":1799225400000,"toldFailure":null}}',
};

const RELEASE_1_1 = {
  ...RELEASE_1_0,
  preferences:
    '{"version":1,"data":{"theme":"dark","accent":"teal","language":"en","haptics":false,"home":"AED","quoteTarget":"PHP"}}',
  lastReturn:
    '{"version":1,"data":{"lastForegroundCheck":1799225400000,"toldFailure":"failedOffline","futureDownload":1799225400000}}',
};

const RELEASE_1_2 = {
  ...RELEASE_1_0,
  preferences:
    '{"version":1,"data":{"theme":"dark","accent":"teal","language":"en","haptics":false,"home":"AED","quoteSource":"KWD","quoteTarget":"INR"}}',
  offers:
    '{"version":1,"data":[{"payCode":"KWD","getCode":"INR","rate":"3.25","reading":{"unit":"INR","per":1000},"fee":"1.25","keptAt":1799225400000}]}',
  lastReturn:
    '{"version":2,"data":{"lastForegroundCheck":1799225400000,"futureDownload":null,"failedOfflineAt":1799225400000,"failedErrorAt":null}}',
};

const RELEASE_1_3 = {
  ...RELEASE_1_2,
  converter:
    '{"version":1,"data":{"baseCode":"KWD","amountText":"12.500","steps":[{"text":"10","sign":"plus"},{"text":"2.5","sign":"plus"}],"typedAt":1799225400000}}',
  offers:
    '{"version":2,"data":[{"id":"1799225300000","purpose":"exact","payCode":"QAR","getCode":"INR","feeCode":"QAR","amount":"50000","offers":[{"number":1,"rate":"3.82","reading":{"unit":"INR","per":100},"theirAmount":"","forAmount":"","fee":"15"},{"number":2,"rate":"","reading":null,"theirAmount":"1920","forAmount":"50000","fee":"0"}],"current":2,"changedAt":1799225400000}]}',
};

// Quotes that only 1.3.0 could make: a fee never asked for, a number used again, their amount typed
// first, and an amount whose currency was corrected.
const ODD_QUOTES_1_3 =
  '{"version":2,"data":[{"id":"3","purpose":"exact","payCode":"QAR","getCode":"INR","feeCode":"QAR","amount":"50000","offers":[{"number":2,"rate":"26.1","reading":null,"theirAmount":"","forAmount":"","fee":""},{"number":1,"rate":"","reading":null,"theirAmount":"1920","forAmount":"","fee":"20"}],"current":1,"changedAt":1799225400000},{"id":"2","purpose":"exact","payCode":"QAR","getCode":"INR","feeCode":"QAR","amount":"","offers":[{"number":1,"rate":"","reading":null,"theirAmount":"1920","forAmount":"","fee":""}],"current":1,"changedAt":1799225300000},{"id":"1","purpose":"sell","payCode":"INR","getCode":"QAR","feeCode":"QAR","amount":"100.555","offers":[{"number":1,"rate":"27","reading":null,"theirAmount":"","forAmount":"","fee":"0"}],"current":1,"changedAt":1799225200000}]}';

const WHOLE = { amount: '12.5 KWD', list: 'INR QAR', theme: 'dark', source: 'network' };

function opened() {
  const { amountText, baseCode } = useConverter.getState();
  const [{ theme }, { snapshot }] = [usePreferences.getState(), useRates.getState()];
  return { amount: `${amountText} ${baseCode}`, list: rows(), theme, source: snapshot.source };
}

beforeEach(() => (phone.isConnected = false));

test('the records of 1.0.0 open whole', async () => {
  await launch(RELEASE_1_0);
  expect(opened()).toEqual(WHOLE);
  expect(usePreferences.getState()).toMatchObject({
    theme: 'dark',
    accent: 'teal',
    haptics: false,
    home: 'QAR',
    language: 'system',
  });
  expect(byId('amount-INR')).toHaveTextContent('3,908.79');
  expect(byId('freshness')).toHaveTextContent('Updated 10 minutes ago');
});

test('the records of 1.2.0 open whole', async () => {
  await launch(RELEASE_1_2);
  expect(opened()).toEqual(WHOLE);
  await press('open-quote');
  await press('continue-1');
  expectShown({ 'rate-number': '1,000 INR = 3.25 KWD', 'fee-number': '1.25 KWD' });
  await type('12.5');
  expectShown({ paid: '13.750', cost: '1.450' });
});

test('the records of 1.3.0 open whole', async () => {
  await launch(RELEASE_1_3);
  expect(opened()).toEqual({ ...WHOLE, amount: '12.500 KWD' });
  expect(byId('sum')).toHaveTextContent('10 + 2.5 +');
  await press('open-quote');
  await press('continue-1');
  expect(byId('offer-1')).toHaveTextContent(/100 INR = 3.82 QAR · fee 15pay 1,925.00/);
  expectShown({ rate: /^Offer 2/, paid: '1,920.00', got: '50,000.00' });
});

test('the quotes that only 1.3.0 could make open whole', async () => {
  await launch({ ...RELEASE_1_3, offers: ODD_QUOTES_1_3 }, '/quote');
  await press('continue-3');
  expectShown({ 'pay-number': '100.555', paid: '100.555', got: '3.72' });
  await press('back');

  await press('continue-2');
  expectShown({ 'get-number': '…', 'pay-number': '1,920' });
  await press('back');

  await press('continue-1');
  const [first, second] = screen.getAllByTestId(/^offer-\d/);
  expect(first).toHaveTextContent(/^Offer 1.*pay 1,940.00/);
  expect(second).toHaveTextContent(/^Offer 2.*26.1 · fee\?/);
  await fill('get', '45Z');
  expectShown({ result: /^Their amount was for 50,000 INR/ });
});

test('the records of 1.1.0 open whole', async () => {
  await launch(RELEASE_1_1);
  expect(opened()).toEqual(WHOLE);
  expect(usePreferences.getState()).toMatchObject(JSON.parse(RELEASE_1_1.preferences).data);
  expect(byId('freshness')).toHaveTextContent(/Check this phone's date/);
  // The offline toast had been shown ten minutes before.
  expect(toast()).toBeNull();
});

test('each record has a version of its own', async () => {
  await launch({ ...RELEASE_1_0, preferences: '{"version":2,"data":{}}' });
  expect(opened()).toEqual({ ...WHOLE, theme: 'system' });
  await type('5');
  const versionOf = (name) => JSON.parse(phone.disk.get(storageKey(name))).version;
  expect([versionOf('converter'), versionOf('lastReturn')]).toEqual([1, 2]);
});

test.each([
  [{ baseCode: 'USD' }, ['converter', 'list']],
  [{ amountText: '7' }, ['converter']],
  [{ list: ['QAR'], amountText: '12.5' }, ['list']],
  [{ list: ['INR', 'QAR'], isSelected: false }, []],
])('a commit of %j writes %j', async (change, names) => {
  await launch(RELEASE_1_0);
  AsyncStorage.setItem.mockClear();
  await act(() => commit(change));
  expect(AsyncStorage.setItem.mock.calls.map(([key]) => key)).toEqual(names.map(storageKey));
});

test('a commit that repeats an unsaved one claims no success', async () => {
  await launch(RELEASE_1_0);
  phone.isDiskFull = true;
  for (const change of [{ list: ['QAR'] }, { list: ['QAR'] }])
    expect(await act(() => commit(change))).toBe(false);
});

test('rates that another copy stored with the clock set back are adopted, with no write', async () => {
  await launch({ snapshot: snapshotAt(NOW) });
  AsyncStorage.setItem.mockClear();
  shiftClock(-30 * SECOND);
  store({ snapshot: snapshotAt(Date.now(), { rates: STAND_IN_RATES }) });
  await act(loadSnapshot);
  expect(byId('amount-EUR')).toHaveTextContent('24.18');
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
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
    await launch({ ...RELEASE_1_0, [name]: damage });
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
  await launch(RELEASE_1_0);
  expect(toast()).toHaveTextContent(/Couldn't read your saved data/);
  await type('5');
  await swipe('AED');
  await press('open-settings');
  await press('accent-red');

  phone.unreadableKeys.clear();
  await relaunch();
  expect(opened()).toEqual(WHOLE);
});

describe('with storage full', () => {
  const UNSAVED = expect.stringMatching(/^Couldn't save your changes/);

  async function addWhileFull() {
    await launch();
    phone.isDiskFull = true;
    await add('CHF');
    await add('CAD');
  }

  test('each change to the list is told, and no success is claimed', async () => {
    await addWhileFull();
    await swipe('AED');
    await press('undo');
    await press('open-settings');
    await press('reset');
    await press('reset-confirm');
    await wait(10 * SECOND);
    expect(spoken()).toEqual(Array(5).fill(UNSAVED));
  });

  test('typing is told once', async () => {
    await launch();
    phone.isDiskFull = true;
    await type('123');
    expect(spoken().filter((words) => UNSAVED.asymmetricMatch(words))).toHaveLength(1);
  });

  test.each([
    ['the next key', () => type('5')],
    ['leaving', () => act(async () => setAppState('background'))],
  ])('once there is room, %s stores what was missed', async (_, next) => {
    await addWhileFull();
    phone.isDiskFull = false;
    await next();
    await relaunch();
    expect(rows()).toBe(`${STARTER_ROWS} CHF CAD`);
  });

  test('a return keeps the changes that wait, and stores them', async () => {
    await addWhileFull();
    await returnAfter(SECOND);
    expect(rows()).toBe(`${STARTER_ROWS} CHF CAD`);
    await act(async () => setAppState('background'));
    phone.isDiskFull = false;
    await act(async () => setAppState('active'));
    expect(stored('list').slice(-2)).toEqual(['CHF', 'CAD']);
  });
});

test.each(['list', 'converter'])(
  'when the read of the %s record fails, a swap touches neither',
  async (name) => {
    phone.unreadableKeys.add(storageKey(name));
    await launch({ ...RELEASE_1_0, snapshot: null });
    await tapRow('INR');
    phone.unreadableKeys.clear();
    await returnAfter(SECOND);
    expect(opened()).toEqual({ ...WHOLE, source: 'seed' });
    expect(phone.disk.get(storageKey('converter'))).toBe(RELEASE_1_0.converter);
    expect(phone.disk.get(storageKey('list'))).toBe(RELEASE_1_0.list);
  }
);

test('offline, the warning of a failed read stays for its whole time, and then the offline toast', async () => {
  phone.unreadableKeys.add(storageKey('list'));
  await launch({ ...RELEASE_1_0, snapshot: null });
  await wait(4 * SECOND);
  expect(toast()).toHaveTextContent(/Couldn't read your saved data/);
  await wait(SECOND);
  expect(toast()).toHaveTextContent(/Offline/);
});

test('records of a newer format are left alone, and the user is told', async () => {
  const newer = Object.fromEntries(
    Object.keys(RELEASE_1_0).map((name) => [name, '{"version":99,"data":{}}'])
  );
  phone.isConnected = true;
  await launch(newer);
  expect(toast()).toHaveTextContent(/from a newer version/);
  await tapRow('AED');
  await type('5');
  await press('open-settings');
  await press('accent-red');
  await returnAfter(SECOND);
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('what another copy stored meanwhile is adopted on a return, and outlasts a change here', async () => {
  await launch();
  store({ list: ['QAR', 'AED', 'CHF'], preferences: { theme: 'dark' } });
  await returnAfter(SECOND);
  await tapRow('AED');
  expect(stored('list')).toEqual(['AED', 'QAR', 'CHF']);
  expect(usePreferences.getState().theme).toBe('dark');
});

test('nothing shows and nothing is written until the read ends', async () => {
  let finishRead;
  AsyncStorage.getItem.mockImplementationOnce(
    () => new Promise((resolve) => (finishRead = resolve))
  );
  await launch(RELEASE_1_0);
  expect(screen.queryByTestId('base-code')).toBeNull();
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  finishRead(RELEASE_1_0.converter);
  await wait();
  expect(opened()).toEqual(WHOLE);
});

test('the built-in rates are never stored', async () => {
  await launch({ snapshot: null });
  await type('5');
  expect(stored('snapshot')).toBeUndefined();
});
