import { BackgroundFetchResult } from 'expo-background-fetch';
import { act } from 'expo-router/testing-library';
import { noAnswer, rateLimited, serverError, success } from '~/mocks/answers';
import { snapshotAt } from '~/mocks/records';
import { HOUR, MINUTE, SECOND } from '~/shared/consts/time';
import { byId, isSpinning, launch, pull, returnAfter, wait } from '~/test-utils/app';
import { NOW } from '~/test-utils/clock';
import { logged } from '~/test-utils/log';
import { runBackgroundTask } from '~/test-utils/nativeMocks';
import { checkConnection } from '~/test-utils/netInfo';
import { connectionState, phone, setAppState, setConnected, spoken } from '~/test-utils/phone';
import { standIn } from '~/test-utils/provider';

const BUSY = "Couldn't update rates. The rates service is busy";

function launchInto(answer) {
  standIn.answerWith(answer);
  return launch({ snapshot: snapshotAt(NOW - 2 * HOUR), list: ['QAR', 'EUR'] });
}

/** In steps no longer than the shortest delay, so that each try can set the timer for the next. */
async function stay(span) {
  for (let left = span; left > 0; left -= 5 * SECOND) await wait(5 * SECOND);
}

async function connect(type = 'wifi') {
  act(() => setConnected(true, type));
  await wait();
}

function reconnect() {
  act(() => setConnected(false));
  return connect();
}

describe.each([
  ['503s', serverError],
  ['dropped requests', noAnswer],
])('in an hour of %s', (_, answer) => {
  test.each([
    ['staying on screen', 7, () => {}],
    ['20 reports of the same connection', 7, () => connect()],
    ['20 returns', 24, () => returnAfter(0)],
    ['20 reconnections', 24, reconnect],
    ['20 changes of network', 24, (count) => connect(count % 2 ? 'wifi' : 'cellular')],
  ])('%s: %d requests and one toast', async (_, requests, happen) => {
    await launchInto(answer);
    for (let count = 0; count < 20; count++) {
      await stay(3 * MINUTE);
      await happen(count);
    }
    expect(standIn.calls).toBe(requests);
    expect(spoken()).toHaveLength(1);
  });
});

test('a pull that fails does not start the delays over, and a success does', async () => {
  await launchInto(serverError);
  await stay(3 * MINUTE);
  await pull();
  await stay(3 * MINUTE);
  expect(standIn.calls).toBe(5);

  standIn.answerWith(success());
  await pull();
  standIn.answerWith(serverError);
  await pull();
  await stay(5 * SECOND);
  expect(standIn.calls).toBe(8);
});

test('time and returns with no connection use up none of the delays', async () => {
  phone.isConnected = false;
  await launchInto(serverError);
  for (let count = 0; count < 4; count++) {
    await stay(MINUTE);
    await returnAfter(MINUTE);
  }
  await connect();
  await stay(155 * SECOND);
  expect(standIn.calls).toBe(4);
});

test('a stale "none" is checked again in 5 seconds, even once the short delays are used up', async () => {
  await launchInto(serverError);
  await stay(3 * MINUTE);
  phone.isConnected = false;
  await returnAfter(MINUTE);
  phone.isConnected = true;
  standIn.answerWith(success());
  await stay(5 * SECOND);
  expect(byId('freshness')).toHaveTextContent('Updated just now');
  expect(standIn.calls).toBe(5);
});

test('a connection that is never reported is found within 15 minutes, with no polling', async () => {
  phone.isConnected = false;
  await launchInto(success());
  await stay(15 * MINUTE);
  expect(logged()).toEqual([
    'A refresh (return) failed: noConnection (no request was made)',
    'A refresh (timer) failed: noConnection (no request was made)',
  ]);
  phone.isConnected = true;
  await stay(5 * SECOND);
  expect(byId('freshness')).toHaveTextContent('Updated just now');
  expect(standIn.calls).toBe(1);
});

test('a pull that meets a 429 off the screen is told on the return, which waits the 20 minutes', async () => {
  await launch();
  standIn.answerWith(rateLimited);
  const release = standIn.holdNext();
  await pull();
  act(() => setAppState('background'));
  release();
  await wait();
  standIn.answerWith(success());
  await returnAfter(0);
  expect(standIn.calls).toBe(1);
  expect(spoken()).toEqual([BUSY]);
  expect(isSpinning()).toBe(false);

  await wait(20 * MINUTE - SECOND);
  expect(standIn.calls).toBe(1);
  await wait(SECOND);
  expect(spoken()).toEqual([BUSY, 'Rates updated']);
});

test('the background task waits out a 429 too', async () => {
  await launchInto(rateLimited);
  act(() => setAppState('background'));
  expect(await act(runBackgroundTask)).toBe(BackgroundFetchResult.NoData);
  expect(standIn.calls).toBe(1);
});

test('"Offline" does not outlast the loss of connection while a 429 is waited out', async () => {
  await launchInto(rateLimited);
  act(() => setConnected(false));
  await pull();
  await stay(MINUTE);
  expect(byId('freshness')).toHaveTextContent('Updated 2 hours agoOffline');
  await connect();
  expect(byId('freshness')).toHaveTextContent("Updated 2 hours agoCouldn't update");
  expect(standIn.calls).toBe(1);
});

test('a return with no connection is offline, though a silent retry met a 429', async () => {
  await launch({ list: ['QAR', 'EUR'] });
  await returnAfter(59 * MINUTE);
  standIn.answerWith(serverError);
  await pull();
  standIn.answerWith(rateLimited);
  await stay(10 * SECOND);
  phone.isConnected = false;
  await returnAfter(2 * MINUTE);
  expect(spoken().at(-1)).toBe('Offline — showing saved rates');
  expect(byId('freshness')).toHaveTextContent(/Offline$/);
  expect(standIn.calls).toBe(2);
});

test('a pull that joins a try which a 429 would hold back is made', async () => {
  await launchInto(rateLimited);
  standIn.answerWith(success());
  checkConnection.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, SECOND, connectionState()))
  );
  await returnAfter(0);
  await pull();
  await wait(SECOND);
  expect(byId('freshness')).toHaveTextContent('Updated just now');
});
