import { registerTaskAsync } from 'expo-background-fetch';
import { act } from 'expo-router/testing-library';
import { snapshotAt } from '~/mocks/records';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { HOUR } from '~/shared/consts/time';
import { byId, launch, relaunch, returnAfter } from '~/test-utils/app';
import { NOW, shiftClock } from '~/test-utils/clock';
import { store } from '~/test-utils/disk';
import { runBackgroundTask } from '~/test-utils/nativeMocks';
import { setAppState, spoken } from '~/test-utils/phone';
import { standIn } from '~/test-utils/provider';

test('a launch schedules the task for every six hours, across restarts', async () => {
  await launch();
  expect(registerTaskAsync).toHaveBeenCalledWith('refresh-rates', {
    minimumInterval: 21_600,
    stopOnTerminate: false,
    startOnBoot: true,
  });
});

test("a return and the next launch both show the task's rates, with no request of their own", async () => {
  await launch();
  act(() => setAppState('background'));
  shiftClock(6 * HOUR);
  await act(runBackgroundTask);
  await returnAfter(0);
  expect(byId('amount-EUR')).toHaveTextContent('24.18');
  await relaunch();
  expect(byId('amount-EUR')).toHaveTextContent('24.18');
  expect(standIn.calls).toBe(1);
  expect(spoken()).toEqual([]);
});

test('a return shows rates that the task stored from another process', async () => {
  await launch();
  store({ snapshot: snapshotAt(NOW + 6 * HOUR, { rates: STAND_IN_RATES }) });
  await returnAfter(6.5 * HOUR);
  expect(byId('amount-EUR')).toHaveTextContent('24.18');
  expect(byId('freshness')).toHaveTextContent('Updated 30 minutes ago');
  expect(standIn.calls).toBe(0);
});
