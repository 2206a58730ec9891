import { act } from 'expo-router/testing-library';
import { loginPage, noAnswer, rateLimited, serverError, success } from '~/mocks/answers';
import { snapshotAt } from '~/mocks/records';
import { HOUR, MINUTE, SECOND } from '~/shared/consts/time';
import { byId, isSpinning, launch, pull, returnAfter, toast, wait } from '~/test-utils/app';
import { NOW, shiftClock } from '~/test-utils/clock';
import { store } from '~/test-utils/disk';
import { testInBothLanguages } from '~/test-utils/languages';
import { runBackgroundTask } from '~/test-utils/nativeMocks';
import { checkConnection } from '~/test-utils/netInfo';
import { connectionState, phone, setAppState, setConnected, spoken } from '~/test-utils/phone';
import { standIn } from '~/test-utils/provider';

const OFFLINE = 'Offline — showing saved rates';

const expectFreshRates = () => expect(byId('amount-EUR')).toHaveTextContent('24.18');

async function switchNetwork() {
  standIn.answerWith(success());
  act(() => setConnected(false));
  act(() => setConnected(true));
  await wait();
}

test('a return that found no connection makes no request, and finishes when one comes', async () => {
  await launch();
  phone.isConnected = false;
  await returnAfter(2 * HOUR);
  await wait(10 * MINUTE);
  expect(standIn.calls).toBe(0);
  await switchNetwork();
  expectFreshRates();
  expect(spoken()).toEqual([OFFLINE, 'Rates updated']);
});

test('a return on Wi-Fi that hangs finishes as soon as the network changes', async () => {
  await launch();
  standIn.holdNext();
  await returnAfter(2 * HOUR);
  await switchNetwork();
  expectFreshRates();
  expect(spoken()).toEqual(['Rates updated']);
});

test('a report of the same connection leaves a slow request to finish', async () => {
  await launch();
  act(() => setConnected(true));
  const release = standIn.holdNext();
  await returnAfter(2 * HOUR);
  act(() => setConnected(true));
  release();
  await wait();
  expectFreshRates();
  expect(standIn.calls).toBe(1);
});

test('a return behind a login page finishes on a working network, between two retries', async () => {
  await launch();
  standIn.answerWith(loginPage);
  await returnAfter(2 * HOUR);
  for (let count = 0; count < 5; count++) await wait(3 * MINUTE);
  await switchNetwork();
  expectFreshRates();
});

test('when the first request after reconnecting is dropped, another follows in 5 seconds', async () => {
  await launch();
  phone.isConnected = false;
  await returnAfter(2 * HOUR);
  standIn.answerWith(noAnswer);
  act(() => setConnected(true));
  await wait(0);
  standIn.answerWith(success());
  await wait(5 * SECOND);
  expectFreshRates();
  expect(standIn.calls).toBe(2);
});

test('a failed request is repeated in silence after 5 s, 30 s and 2 minutes, then every 15', async () => {
  await launch();
  standIn.answerWith(serverError);
  await returnAfter(2 * HOUR);
  await wait(5 * SECOND - 100);
  const calls = [standIn.calls];
  for (const span of [
    100,
    30 * SECOND - 1,
    1,
    2 * MINUTE - 1,
    1,
    15 * MINUTE - 1,
    1,
    15 * MINUTE,
  ]) {
    await wait(span);
    calls.push(standIn.calls);
  }
  expect(calls).toEqual([1, 2, 2, 3, 3, 4, 4, 5, 6]);
  expect(spoken()).toHaveLength(1);
});

testInBothLanguages(
  'behind a login page the label says so, and rates come untouched once the same Wi-Fi works',
  async (say) => {
    await launch();
    standIn.answerWith(loginPage);
    await returnAfter(2 * HOUR);
    for (const span of [5 * SECOND, 30 * SECOND, 2 * MINUTE, 145 * SECOND]) await wait(span);
    expect(byId('freshness')).toHaveTextContent(
      say("Updated 2 hours agoCouldn't update", 'تم التحديث قبل ساعتينتعذّر التحديث')
    );
    standIn.answerWith(success());
    await wait(15 * MINUTE - 145 * SECOND);
    expectFreshRates();
    expect(byId('freshness')).toHaveTextContent(say('Updated just now', 'تم التحديث الآن'));
  }
);

test('after a 429 one try follows in 20 minutes, and no return or network brings it forward', async () => {
  standIn.answerWith(rateLimited);
  await launch({ snapshot: null });
  await wait(5 * MINUTE);
  await switchNetwork();
  await returnAfter(MINUTE);
  await wait(14 * MINUTE - SECOND);
  expect(standIn.calls).toBe(1);
  await wait(SECOND);
  expectFreshRates();
  await wait(HOUR);
  expect(standIn.calls).toBe(2);
});

describe('with rates 10 minutes old: pull offline, leave, turn data on and return', () => {
  async function pullOfflineThenReturn() {
    await launch({ snapshot: snapshotAt(NOW - 10 * MINUTE) });
    phone.isConnected = false;
    await pull();
    act(() => setAppState('background'));
    act(() => setConnected(true));
    await returnAfter(20 * SECOND);
  }

  test('"Offline" goes', async () => {
    await pullOfflineThenReturn();
    expect(byId('freshness')).toHaveTextContent('Updated just now');
    expect(standIn.calls).toBe(1);
  });

  test('a refused connection is silent, and tried again 5 seconds later', async () => {
    standIn.answerWith(noAnswer);
    await pullOfflineThenReturn();
    standIn.answerWith(success());
    await wait(5 * SECOND);
    expect(byId('freshness')).toHaveTextContent('Updated just now');
    expect(standIn.calls).toBe(2);
    expect(spoken()).toEqual([OFFLINE, 'Rates updated']);
  });
});

test('a stale "none" on a return is checked again 5 seconds later', async () => {
  await launch();
  phone.isConnected = false;
  await returnAfter(2 * HOUR);
  phone.isConnected = true;
  await wait(5 * SECOND);
  expectFreshRates();
});

test.each([
  ['the connection returns', switchNetwork],
  [
    'a return finds rates stored elsewhere',
    async () => {
      store({ snapshot: snapshotAt(Date.now()) });
      await returnAfter(0);
    },
  ],
])('the offline toast goes when %s, and nothing more is owed', async (_, succeed) => {
  await launch();
  phone.isConnected = false;
  await returnAfter(2 * HOUR);
  expect(toast()).toHaveTextContent(/Offline/);
  await succeed();
  expect(toast()).toBeNull();
  expect(byId('freshness')).toHaveTextContent('Updated just now');
  const { calls } = standIn;
  phone.isConnected = true;
  await wait(HOUR);
  expect(standIn.calls).toBe(calls);
});

test("the background task's failure sets no timer and leaves the label alone", async () => {
  await launch();
  act(() => setAppState('background'));
  shiftClock(6 * HOUR);
  standIn.answerWith(noAnswer);
  await act(runBackgroundTask);
  await wait();
  expect(jest.getTimerCount()).toBe(0);
  standIn.holdNext();
  await returnAfter(0);
  expect(standIn.calls).toBe(2);
  expect(byId('freshness')).toHaveTextContent('Updated 6 hours ago');
});

test.each([
  ['failed', () => standIn.answerWith(serverError), "Updated 6 hours agoCouldn't update"],
  ['was left hanging', () => standIn.holdNext(), 'Updated 6 hours ago'],
])("the task's failure leaves the label alone after a pull that %s", async (_, prepare, label) => {
  await launch();
  prepare();
  await pull();
  act(() => setAppState('background'));
  shiftClock(6 * HOUR);
  standIn.answerWith(noAnswer);
  await act(runBackgroundTask);
  standIn.holdNext();
  await returnAfter(0);
  expect(standIn.calls).toBe(3);
  expect(byId('freshness')).toHaveTextContent(label);
});

test('rates that land after the user has left are not spoken over another app', async () => {
  await launch();
  const release = standIn.holdNext();
  await returnAfter(2 * HOUR);
  act(() => setAppState('background'));
  release();
  await wait();
  expectFreshRates();
  expect(spoken()).toEqual([]);
});

test("the task's success is silent even on screen", async () => {
  await launch();
  shiftClock(6 * HOUR);
  await act(runBackgroundTask);
  await wait();
  expectFreshRates();
  expect(spoken()).toEqual([]);
});

test.each([
  ['the task joins it', () => {}],
  ['rates stored elsewhere are found', () => store({ snapshot: snapshotAt(Date.now()) })],
])("a pull's failure is told and labelled when %s meanwhile", async (_, prepare) => {
  await launch();
  standIn.answerWith(serverError);
  const release = standIn.holdNext();
  await pull();
  prepare();
  const task = runBackgroundTask();
  await wait();
  release();
  await act(() => task);
  expect(toast()).toHaveTextContent(/Couldn't update rates/);
  expect(byId('freshness')).toHaveTextContent("Updated just nowCouldn't update");
});

test("a return that joins the task's request hears of its failure", async () => {
  await launch();
  act(() => setAppState('background'));
  shiftClock(6 * HOUR);
  standIn.answerWith(serverError);
  const release = standIn.holdNext();
  const task = runBackgroundTask();
  await wait();
  await returnAfter(0);
  release();
  await act(() => task);
  expect(standIn.calls).toBe(1);
  expect(toast()).toHaveTextContent(/Couldn't update rates/);
  expect(byId('freshness')).toHaveTextContent("Updated 6 hours agoCouldn't update");
});

test.each([6, 11])('a pull ends after 10 seconds when NetInfo takes %d', async (seconds) => {
  await launch();
  checkConnection.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, seconds * SECOND, connectionState()))
  );
  standIn.holdNext();
  await pull();
  await wait(6 * SECOND);
  await wait(3.9 * SECOND);
  expect(isSpinning()).toBe(true);
  await wait(0.1 * SECOND);
  expect(isSpinning()).toBe(false);
  expect(toast()).toHaveTextContent(/Couldn't update rates/);
  await wait(SECOND);
  expect(standIn.calls).toBe(seconds < 10 ? 1 : 0);
});

test('no retry waits in the background', async () => {
  standIn.answerWith(serverError);
  await launch({ snapshot: null });
  await wait(10 * SECOND);
  act(() => setAppState('background'));
  await wait();
  expect(jest.getTimerCount()).toBe(0);
  await switchNetwork();
  expect(standIn.calls).toBe(2);
});

describe('a pull that is left hanging is made again on the return', () => {
  test.each([
    ['timers stop with the app', () => shiftClock(5 * MINUTE)],
    ['it times out in the background', () => wait(5 * MINUTE)],
  ])('when %s', async (_, stayAway) => {
    await launch();
    standIn.holdNext();
    await pull();
    act(() => setAppState('background'));
    await stayAway();
    await returnAfter(0);
    expectFreshRates();
    expect(spoken()).toEqual(['Rates updated']);
    expect(toast()).toHaveTextContent(/Rates updated/);
    expect(isSpinning()).toBe(false);
  });

  test('when the system cut it during a glance elsewhere', async () => {
    await launch({ snapshot: snapshotAt(NOW - MINUTE) });
    standIn.answerWith(noAnswer);
    const release = standIn.holdNext();
    await pull();
    await returnAfter(3 * SECOND);
    standIn.answerWith(success());
    release();
    await wait();
    expect(spoken()).toEqual(['Rates updated']);
  });
});
