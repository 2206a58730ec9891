import { act } from 'expo-router/testing-library';
import { addCurrency, removeCurrency } from '~/entity/converter';
import { useRates } from '~/entity/rates';
import { BAD_ANSWERS, noAnswer, success } from '~/mocks/answers';
import { snapshotAt } from '~/mocks/records';
import { HOUR, SECOND } from '~/shared/consts/time';
import { byId, launch, pull, relaunch, returnAfter, toast, wait } from '~/test-utils/app';
import { NOW, shiftClock } from '~/test-utils/clock';
import { stored } from '~/test-utils/disk';
import { netInfo } from '~/test-utils/nativeMocks';
import { phone, spoken } from '~/test-utils/phone';
import { standIn } from '~/test-utils/provider';

const OLD = snapshotAt(NOW - 2 * HOUR);
const FEW_ROWS = ['QAR', 'AED', 'EUR'];

function expectOldRatesKept() {
  expect(toast()).toHaveTextContent(/Couldn't update rates/);
  expect(byId('amount-EUR')).toHaveTextContent('25.00');
  expect(useRates.getState()).toMatchObject({ snapshot: OLD, refreshState: 'failedError' });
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

test('a request times out after 10 seconds', async () => {
  standIn.holdNext();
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
  standIn.answerWith(success({ QAR: 0, EUR: null }));
  await launch({
    snapshot: OLD,
    converter: { baseCode: 'AED', amountText: '1' },
    list: ['AED', 'EUR'],
  });
  expect(spoken()).toEqual(["Couldn't update rates. No valid rate for QAR, EUR"]);
});

test('the list counts as it stands when the answer lands', async () => {
  standIn.answerWith(success({ AED: undefined }));
  const release = standIn.holdNext();
  await launch({ snapshot: OLD, list: FEW_ROWS });
  act(() => removeCurrency('AED'));
  release();
  await wait();
  expect(byId('amount-EUR')).toHaveTextContent('24.18');
});

test('a missing currency that is off the list holds up no other, even once it is added', async () => {
  standIn.answerWith(success({ MXN: undefined }));
  await launch({ snapshot: OLD, list: FEW_ROWS });
  expect(byId('amount-EUR')).toHaveTextContent('24.18');
  act(() => addCurrency('MXN'));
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

test("NetInfo's own probe is off", async () => {
  await launch();
  expect(netInfo.settings.reachabilityShouldRun()).toBe(false);
});
