import { act, screen } from 'expo-router/testing-library';
import { dated, loginPage, noAnswer, rateLimited, serverError, success } from '~/mocks/answers';
import { snapshotAt } from '~/mocks/records';
import { DAY, HOUR, MINUTE, SECOND } from '~/shared/consts/time';
import {
  byId,
  isSpinning,
  launch,
  LAUNCH_TIME,
  press,
  pull,
  relaunch,
  returnAfter,
  rows,
  toast,
  wait,
} from '~/test-utils/app';
import { type } from '~/test-utils/fingers';
import { testInBothLanguages } from '~/test-utils/languages';
import { NOW, shiftClock } from '~/test-utils/clock';
import { stored } from '~/test-utils/disk';
import { runBackgroundTask } from '~/test-utils/nativeMocks';
import { phone, setAppState, setConnected, spoken } from '~/test-utils/phone';
import { standIn } from '~/test-utils/provider';

const [OLD_EUROS, NEW_EUROS] = ['25.00', '24.18'];
const OFFLINE = 'Offline — showing saved rates';

testInBothLanguages(
  'check 6: a return after two hours makes one request, and the label reads "just now"',
  async (say) => {
    await launch();
    await returnAfter(2 * HOUR);
    expect(standIn.calls).toBe(1);
    expect(byId('freshness')).toHaveTextContent(say('Updated just now', 'تم التحديث الآن'));
    expect(byId('amount-EUR')).toHaveTextContent(NEW_EUROS);
    expect(toast()).toBeNull();
    expect(spoken()).toEqual([say('Rates updated', 'تم تحديث الأسعار')]);
  }
);

testInBothLanguages(
  'check 7: a pull with the provider unreachable says so and changes no number',
  async (say) => {
    await launch();
    standIn.answerWith(noAnswer);
    await pull();
    const offline = say(OFFLINE, 'لا يوجد اتصال — تُعرض الأسعار المحفوظة');
    const unreached = say('The rates service could not be reached', 'تعذّر الوصول إلى خدمة الأسعار');
    expect(toast()).toHaveTextContent(new RegExp(offline + unreached));
    expect(spoken()).toEqual([`${offline}. ${unreached}`]);
    expect(byId('amount-EUR')).toHaveTextContent(OLD_EUROS);
  }
);

test('a pull shows its spinner until the answer lands, over the rows', async () => {
  await launch();
  const release = standIn.holdNext();
  await pull();
  expect(isSpinning()).toBe(true);
  expect(byId('amount-EUR')).toHaveTextContent(OLD_EUROS);
  release();
  await wait();
  expect(isSpinning()).toBe(false);
});

testInBothLanguages('check 8: rates from 30 hours ago show the warning offline', async (say) => {
  phone.isConnected = false;
  await launch({ snapshot: snapshotAt(NOW - 30 * HOUR) });
  const warning = say('Rates may be out of date', 'قد تكون الأسعار قديمة');
  expect(byId('freshness')).toHaveTextContent(
    warning + say('Rates from 30 hours ago', 'أسعار صدرت قبل 30 ساعة')
  );
  expect(screen.getByText(warning)).toHaveStyle({ color: '#8A5A00' });
  expect(standIn.calls).toBe(0);
});

describe.each([
  ['59 minutes', 59 * MINUTE, 0],
  ['exactly 60 minutes', HOUR, 0],
  ['60 minutes and a second', HOUR + SECOND, 1],
])('with rates %s old', (_, age, requests) => {
  test(`a return makes ${requests} requests`, async () => {
    await launch();
    jest.setSystemTime(NOW);
    await returnAfter(age);
    expect(standIn.calls).toBe(requests);
  });

  test(`a cold launch makes ${requests} requests`, async () => {
    await launch({ snapshot: snapshotAt(NOW + LAUNCH_TIME - age) });
    expect(standIn.calls).toBe(requests);
  });
});

test('a first launch online replaces the built-in rates', async () => {
  await launch({ snapshot: null });
  expect(standIn.calls).toBe(1);
  expect(stored('snapshot')).toMatchObject({ base: 'USD', source: 'network' });
  expect(Object.keys(stored('snapshot').rates)).toHaveLength(60);
});

test('typing goes on under a refresh, which shows no spinner and moves nothing', async () => {
  await launch();
  const order = rows();
  const release = standIn.holdNext();
  await returnAfter(2 * HOUR);
  await type('10');
  expect(isSpinning()).toBe(false);
  expect(byId('amount-EUR')).toHaveTextContent('2.50');

  release();
  await wait();
  await type('0');
  expect(byId('amount-EUR')).toHaveTextContent(NEW_EUROS);
  expect(rows()).toBe(order);
});

test.each([
  ['Rates updated', success()],
  ["Couldn't update rates. The rates service has a problem", serverError],
])(
  'twenty returns, a pull and the background task at once: one request, one "%s"',
  async (message, answer) => {
    await launch();
    standIn.answerWith(answer);
    const release = standIn.holdNext();
    shiftClock(2 * HOUR);
    const task = runBackgroundTask();
    for (let count = 0; count < 20; count++) await returnAfter(0);
    await pull();
    release();
    await wait();
    await task;
    expect(standIn.calls).toBe(1);
    expect(spoken()).toEqual([message]);
    expect(isSpinning()).toBe(false);
  }
);

test('unknown connectivity still tries', async () => {
  phone.isConnected = null;
  await launch({ snapshot: null });
  expect(byId('freshness')).toHaveTextContent('Updated just now');
});

test('ten returns in a day online are each announced, and none raises a toast', async () => {
  await launch();
  for (let count = 0; count < 10; count++) {
    await returnAfter(2 * HOUR);
    expect(toast()).toBeNull();
    expect(byId('freshness')).toHaveTextContent('Updated just now');
  }
  expect(spoken()).toEqual(Array(10).fill('Rates updated'));
  expect(standIn.calls).toBe(10);
});

test('ten returns in a day offline raise one toast, and the label says "Offline"', async () => {
  await launch();
  phone.isConnected = false;
  for (let count = 0; count < 10; count++) await returnAfter(2 * HOUR);
  expect(spoken()).toEqual([OFFLINE]);
  expect(byId('freshness')).toHaveTextContent('Updated 20 hours agoOffline');
});

test('a day of returns between hotel Wi-Fi and no signal raises two toasts', async () => {
  await launch();
  standIn.answerWith(loginPage);
  for (let count = 0; count < 12; count++) {
    phone.isConnected = count % 2 === 1;
    await returnAfter(2 * HOUR);
  }
  expect(standIn.calls).toBe(6);
  expect(spoken()).toEqual([OFFLINE, "Couldn't update rates. The answer was not valid rates"]);
});

describe('the offline toast of a return', () => {
  beforeEach(async () => {
    standIn.answerWith(noAnswer);
    await launch({ snapshot: null });
  });

  const toasts = () => spoken().filter((words) => words.startsWith(OFFLINE)).length;

  test('comes again after 24 hours, and not sooner for a relaunch', async () => {
    await returnAfter(DAY - MINUTE);
    await relaunch();
    expect([standIn.calls, toasts()]).toEqual([3, 1]);
    await returnAfter(2 * MINUTE);
    expect(toasts()).toBe(2);
  });

  test('comes again for a pull', async () => {
    await pull();
    expect(toasts()).toBe(2);
  });

  test("comes again after a success, the background task's too", async () => {
    act(() => setAppState('background'));
    shiftClock(6 * HOUR);
    standIn.answerWith(success());
    await act(runBackgroundTask);
    standIn.answerWith(noAnswer);
    await returnAfter(2 * HOUR);
    expect(toasts()).toBe(2);
  });
});

testInBothLanguages('a pull that brings the same rates gives their date', async (say) => {
  await launch({ snapshot: snapshotAt(NOW - 10 * MINUTE) });
  standIn.answerWith(success({}, { time_last_update_unix: NOW / SECOND }));
  await pull();
  await pull();
  const done = say('Rates updated', 'تم تحديث الأسعار');
  const still = say(
    'Still the daily rates of 6 Jan 2027',
    'ما زالت الأسعار اليومية بتاريخ 6 يناير 2027'
  );
  expect(spoken()).toEqual([done, `${done}. ${still}`]);
  expect(toast()).toHaveTextContent(new RegExp(still));
});

test('so does a pull from a provider that has served one table for five days', async () => {
  const providerUpdatedAt = (NOW - 5 * DAY) / SECOND;
  standIn.answerWith(success({}, { time_last_update_unix: providerUpdatedAt }));
  await launch({ snapshot: snapshotAt(NOW, { providerUpdatedAt }) });
  await pull();
  expect(toast()).toHaveTextContent(/Still the daily rates of 1 Jan 2027$/);
  expect(byId('freshness')).toHaveTextContent(/^Rates may be out of date/);
});

test('"Offline" leaves the label with the connection, also when no rates are due', async () => {
  await launch();
  phone.isConnected = false;
  await pull();
  expect(byId('freshness')).toHaveTextContent('Updated just nowOffline');
  act(() => setConnected(true));
  await wait();
  expect(byId('freshness')).toHaveTextContent('Updated just now');
  expect(standIn.calls).toBe(1);
});

test('an answer dated next year warns after 10 days offline', async () => {
  standIn.answerWith(dated(365 * DAY));
  await launch({ snapshot: null });
  expect(byId('rates-date')).toHaveTextContent('Mid-market rates of 6 Jan 2027');
  phone.isConnected = false;
  await returnAfter(10 * DAY);
  expect(byId('freshness')).toHaveTextContent('Rates may be out of dateRates from 10 days ago');
});

test('a clock set back warns until a refresh, also once it has caught up', async () => {
  const WARNING = "Rates may be out of dateCheck this phone's date";
  phone.isConnected = false;
  await launch({ snapshot: snapshotAt(NOW - 30 * HOUR) });
  await returnAfter(-3 * DAY);
  expect(byId('freshness')).toHaveTextContent(WARNING);
  shiftClock(42 * HOUR + MINUTE);
  await relaunch();
  expect(byId('freshness')).toHaveTextContent(WARNING);
  act(() => setConnected(true));
  await wait();
  expect(byId('freshness')).toHaveTextContent('Updated just now');
});

test("the list's foot gives the rates' own date, not the download's", async () => {
  await launch({
    snapshot: snapshotAt(NOW, { providerUpdatedAt: Date.parse('2027-01-05T00:02Z') / SECOND }),
  });
  expect(byId('rates-date')).toHaveTextContent('Mid-market rates of 5 Jan 2027');
});

test('after a 429, returns wait 20 minutes and a tap on the label does not', async () => {
  standIn.answerWith(rateLimited);
  await launch({ snapshot: null });
  await returnAfter(19 * MINUTE);
  expect(standIn.calls).toBe(1);
  await returnAfter(2 * MINUTE);
  expect(standIn.calls).toBe(2);
  await press('freshness');
  expect(standIn.calls).toBe(3);
});

test.each([
  ['back', -5 * HOUR],
  ['forward', 400 * DAY],
])('a clock set %s holds no refresh off, even after a 429', async (_, span) => {
  await launch();
  standIn.answerWith(rateLimited);
  await pull();
  await returnAfter(span);
  expect(standIn.calls).toBe(2);
  expect(byId('freshness')).not.toHaveTextContent(/-\d|in \d/);
});

test('a request left hanging blocks no return, and its late answer is ignored', async () => {
  await launch();
  standIn.answerWith(success({ EUR: 3.64 }));
  const release = standIn.holdNext();
  await returnAfter(2 * HOUR);
  standIn.answerWith(success());
  await returnAfter(5 * MINUTE);
  release();
  await wait();
  expect(standIn.calls).toBe(2);
  expect(byId('amount-EUR')).toHaveTextContent(NEW_EUROS);
  expect(spoken()).toEqual(['Rates updated']);
});

test('an answer that lands as a suspended app wakes is not passed off as new', async () => {
  await launch();
  const release = standIn.holdNext();
  await returnAfter(2 * HOUR);
  act(() => setAppState('background'));
  shiftClock(DAY);
  release();
  await wait();
  expect(stored('snapshot').fetchedAt).toBe(NOW);
  expect(spoken()).toEqual([]);
});

test('the label and the warning follow the clock on screen, with no timer off it', async () => {
  await launch({
    snapshot: snapshotAt(NOW, { providerUpdatedAt: (NOW - DAY + 5 * MINUTE) / SECOND }),
  });
  await wait(MINUTE);
  expect(byId('freshness')).toHaveTextContent('Updated 1 minute ago');
  await wait(4 * MINUTE);
  expect(byId('freshness')).toHaveTextContent(/Rates may be out of date/);

  act(() => setAppState('background'));
  expect(jest.getTimerCount()).toBe(0);
  shiftClock(6 * HOUR);
  phone.isConnected = false;
  act(() => setAppState('active'));
  expect(byId('freshness')).toHaveTextContent(/Rates from 30 hours ago/);
  await wait();
});

test('a launch by the system in the background is not a return', async () => {
  setAppState('background');
  await launch({ snapshot: null });
  expect(standIn.calls).toBe(0);
  expect(stored('lastReturn')).toBeUndefined();
});
