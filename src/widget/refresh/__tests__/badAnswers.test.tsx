import { act } from 'expo-router/testing-library';
import { addCurrency, removeCurrency } from '~/entity/converter';
import { CURRENCY_CODES } from '~/entity/currency';
import { changePreferences } from '~/entity/preferences';
import { useRates } from '~/entity/rates';
import { BAD_ANSWERS, dated, noAnswer, success } from '~/mocks/answers';
import { snapshotAt, storageKey } from '~/mocks/records';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { DAY, HOUR, SECOND } from '~/shared/consts/time';
import { byId, launch, pull, relaunch, returnAfter, toast, wait } from '~/test-utils/app';
import { NOW, shiftClock } from '~/test-utils/clock';
import { stored } from '~/test-utils/disk';
import { sentRequests } from '~/test-utils/networking';
import { phone, spoken } from '~/test-utils/phone';
import { standIn } from '~/test-utils/provider';

const OLD = snapshotAt(NOW - 2 * HOUR);
const FEW_ROWS = ['QAR', 'AED', 'EUR'];
const IMPLAUSIBLE = 'The rates in the answer cannot be right';
const NO_EURO = 'No valid rate for EUR. Remove it from your list to update the rest';

function expectOldRatesKept() {
  expect(toast()).toHaveTextContent(/Couldn't update rates/);
  expect(byId('amount-EUR')).toHaveTextContent('25.00');
  expect(useRates.getState().snapshot).toEqual(OLD);
  expect(stored('snapshot')).toEqual(OLD);
}

test.each(Object.keys(BAD_ANSWERS))(
  '%s leaves the old rates in memory and in storage',
  async (kind) => {
    standIn.answerWith(BAD_ANSWERS[kind]);
    await launch({ snapshot: OLD, list: FEW_ROWS });
    expectOldRatesKept();
  }
);

test.each([
  ['gets no answer', () => standIn.holdNext()],
  ['is answered at a trickle', () => (phone.isTrickling = true)],
])('a request that %s times out after 10 seconds', async (_, slowDown) => {
  slowDown();
  await launch({ snapshot: OLD, list: FEW_ROWS });
  await wait(9.5 * SECOND);
  expect(toast()).toBeNull();
  await wait(0.5 * SECOND);
  expectOldRatesKept();
  expect(toast()).toHaveTextContent(/took too long/);
});

test('a timeout that the system reports as a network error is still a timeout', async () => {
  standIn.answerWith(noAnswer);
  const release = standIn.holdNext();
  await launch({ snapshot: OLD, list: FEW_ROWS });
  shiftClock(10 * SECOND);
  release();
  await wait();
  expectOldRatesKept();
});

test('the message names the rate that was refused, and the riyal counts even off the list', async () => {
  standIn.answerWith(success({ QAR: undefined, EUR: null }));
  await launch({
    snapshot: OLD,
    converter: { baseCode: 'AED', amountText: '1' },
    list: ['AED', 'EUR'],
  });
  expect(spoken()).toEqual(["Couldn't update rates. No valid rate for QAR, EUR"]);
});

test.each([
  ['an answer 40 days old', 'The answer was older than the rates you have'],
  ['a dollar worth 7 dollars', IMPLAUSIBLE],
  ['a table of ones', IMPLAUSIBLE],
  ['an inverted table', IMPLAUSIBLE],
  ['a table of ones but for the riyal', IMPLAUSIBLE],
  ['three Gulf rates at 1', IMPLAUSIBLE],
  ['three Gulf rates inverted', IMPLAUSIBLE],
  ['a riyal at 36.4', 'No valid rate for QAR'],
  ['a euro at 999,999,999', NO_EURO],
  ['a listed rate of 1e-300', NO_EURO],
  ['a listed rate that is missing', NO_EURO],
])('%s is refused with "%s"', async (kind, cause) => {
  standIn.answerWith(BAD_ANSWERS[kind]);
  await launch({ snapshot: OLD, list: FEW_ROWS });
  expect(spoken()).toEqual([`Couldn't update rates. ${cause}`]);
});

test.each([
  ['EGP', 10, 'accepted'],
  ['EGP', 100, 'refused'],
  ['QAR', 1.5, 'accepted'],
  ['QAR', 2, 'refused'],
])('%s at %d times its built-in rate is %s', async (code, factor, verdict) => {
  const rate = STAND_IN_RATES[code] * factor;
  standIn.answerWith(success({ [code]: rate }));
  await launch({ snapshot: OLD, list: ['QAR', 'EGP'] });
  expect(stored('snapshot').rates[code]).toBe(verdict === 'accepted' ? rate : OLD.rates[code]);
});

test.each([
  ['a row', 'QAR', 'No valid rate for KWD. Remove it from your list to update the rest'],
  ['the base', 'KWD', 'No valid rate for KWD'],
])('a dinar with a slipped point is refused as %s', async (_, baseCode, cause) => {
  standIn.answerWith(success({ KWD: 3.087 }));
  await launch({ snapshot: OLD, list: ['QAR', 'KWD'], converter: { baseCode, amountText: '100' } });
  expect(spoken()).toEqual([`Couldn't update rates. ${cause}`]);
  expect(useRates.getState().snapshot).toEqual(OLD);
  expect(stored('snapshot')).toEqual(OLD);
});

const lacking = (codes) => success(Object.fromEntries(codes.map((code) => [code, undefined])));

test.each([
  [9, NO_EURO],
  [10, 'The answer lacked too many rates'],
])('an answer that lacks %d of the 60, a row among them, says "%s"', async (count, cause) => {
  standIn.answerWith(lacking(['EUR', ...CURRENCY_CODES.slice(1 - count)]));
  await launch({ snapshot: OLD, list: FEW_ROWS });
  expect(spoken()).toEqual([`Couldn't update rates. ${cause}`]);
});

test('an answer that lacks half its table advises removing none of the starter rows', async () => {
  standIn.answerWith(lacking(CURRENCY_CODES.filter((_, index) => index % 2 === 1)));
  await launch({ snapshot: OLD });
  expectOldRatesKept();
  expect(toast()).toHaveTextContent(/The answer lacked too many rates$/);
});

test('stored rates open as they are, however wrong, and keep no good answer out', async () => {
  const snapshot = snapshotAt(NOW, { rates: { QAR: 3.64, EUR: 364 } });
  await launch({ snapshot, list: FEW_ROWS });
  expect(byId('amount-EUR')).toHaveTextContent('10,000.00');
  await returnAfter(2 * HOUR);
  expect(byId('amount-EUR')).toHaveTextContent('24.18');
});

test('removing the row that the toast named updates the rest, and removing another asks nothing', async () => {
  standIn.answerWith(success({ AED: undefined }));
  await launch({ snapshot: OLD, list: [...FEW_ROWS, 'GBP'] });
  act(() => void removeCurrency('GBP'));
  await wait();
  expect(standIn.calls).toBe(1);
  act(() => void removeCurrency('AED'));
  await wait();
  expect(byId('amount-EUR')).toHaveTextContent('24.18');
  expect(toast()).toBeNull();
});

test.each([
  ['unlisted', ['QAR', 'EUR']],
  ['a row, whose removal would cure nothing', FEW_ROWS],
])('an answer without the home currency is refused when that is %s', async (_, list) => {
  standIn.answerWith(success({ AED: undefined }));
  await launch({ snapshot: OLD, list, preferences: { home: 'AED' } });
  expect(spoken()).toEqual(["Couldn't update rates. No valid rate for AED"]);
  expect(byId('home-amount')).toHaveTextContent('100.89');
});

test('choosing another home currency frees the answer that lacked the last', async () => {
  standIn.answerWith(success({ AED: undefined }));
  await launch({ snapshot: OLD, list: ['QAR', 'EUR'], preferences: { home: 'AED' } });
  expectOldRatesKept();
  act(() => changePreferences({ home: 'SAR' }));
  await wait();
  expect(byId('amount-EUR')).toHaveTextContent('24.18');
});

test('rates downloaded while the clock was 300 days ahead keep none out once it is right', async () => {
  await launch({ snapshot: snapshotAt(NOW + 300 * DAY), list: FEW_ROWS });
  expect(byId('amount-EUR')).toHaveTextContent('24.18');
  expect(byId('freshness')).toHaveTextContent('Updated just now');
});

test.each([
  ['built-in rates', null],
  [
    'rates dated after their own download',
    snapshotAt(NOW - 2 * HOUR, { providerUpdatedAt: (NOW + 365 * DAY) / SECOND }),
  ],
])('%s do not keep out an older answer', async (_, snapshot) => {
  standIn.answerWith(dated(-400 * DAY));
  await launch({ snapshot, list: FEW_ROWS });
  expect(stored('snapshot').rates.EUR).toBe(0.880226);
});

test('fresh rates outlast old stored ones that could not be read at first, and are then stored', async () => {
  phone.unreadableKeys.add(storageKey('snapshot'));
  await launch({ snapshot: OLD, list: FEW_ROWS });
  phone.unreadableKeys.clear();
  phone.isConnected = false;
  await returnAfter(2 * HOUR);
  expect(byId('amount-EUR')).toHaveTextContent('24.18');
  expect(stored('snapshot').rates.EUR).toBe(0.880226);
});

test('the list counts as it stands when the answer lands', async () => {
  standIn.answerWith(success({ AED: undefined }));
  const release = standIn.holdNext();
  await launch({ snapshot: OLD, list: FEW_ROWS });
  act(() => void removeCurrency('AED'));
  release();
  await wait();
  expect(byId('amount-EUR')).toHaveTextContent('24.18');
});

test('a missing currency that is off the list holds up no other, even once it is added', async () => {
  standIn.answerWith(success({ MXN: undefined }));
  await launch({ snapshot: OLD, list: FEW_ROWS });
  expect(byId('amount-EUR')).toHaveTextContent('24.18');
  act(() => void addCurrency('MXN'));
  expect(byId('unit-MXN')).toHaveTextContent('Rate unavailable');

  standIn.answerWith(success({ MXN: undefined, EUR: 3.64 }));
  await pull();
  expect(byId('amount-EUR')).toHaveTextContent('100.00');
});

test('when the write fails, the new rates stay on screen and the stored ones stay whole', async () => {
  phone.isDiskFull = true;
  await launch({ snapshot: OLD, list: FEW_ROWS });
  await returnAfter(SECOND);
  expect(byId('amount-EUR')).toHaveTextContent('24.18');
  expect(spoken()).toEqual(['Rates updated']);
  expect(stored('snapshot')).toEqual(OLD);

  phone.isConnected = false;
  await relaunch();
  expect(byId('amount-EUR')).toHaveTextContent('25.00');
});

test('the system is handed one request, with no query, header or cookie', async () => {
  await launch({ snapshot: OLD, list: FEW_ROWS });
  const url = 'https://open.er-api.com/v6/latest/USD';
  expect(sentRequests).toEqual([
    { method: 'GET', url, headers: {}, withCredentials: false, timeout: 10 * SECOND },
  ]);
});

test('NetInfo probes no host of its own', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch');
  await launch({ snapshot: OLD, list: FEW_ROWS });
  expect(fetch).not.toHaveBeenCalled();
});
