import { act } from 'expo-router/testing-library';
import { loginPage, noAnswer, rateLimited, serverError, success } from '~/mocks/answers';
import { HOUR, MINUTE, SECOND } from '~/shared/consts/time';
import { byId, isSpinning, launch, pull, returnAfter, toast, wait } from '~/test-utils/app';
import { shiftClock } from '~/test-utils/clock';
import { phone, setAppState, setConnected, spoken } from '~/test-utils/phone';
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

test('a return behind a login page finishes on a working network, long after its retries', async () => {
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

test('a failed request is repeated in silence after 5 s, 30 s and 2 minutes, then no more', async () => {
  await launch();
  standIn.answerWith(serverError);
  await returnAfter(2 * HOUR);
  await wait(5 * SECOND - 100);
  const calls = [standIn.calls];
  for (const span of [100, 30 * SECOND - 1, 1, 2 * MINUTE - 1, 1, HOUR]) {
    await wait(span);
    calls.push(standIn.calls);
  }
  expect(calls).toEqual([1, 2, 2, 3, 3, 4, 4]);
  expect(spoken()).toHaveLength(1);
});

test('no try follows a 429', async () => {
  standIn.answerWith(rateLimited);
  await launch({ snapshot: null });
  await wait(5 * MINUTE);
  await switchNetwork();
  await wait(HOUR);
  expect(standIn.calls).toBe(1);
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
    await launch();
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
