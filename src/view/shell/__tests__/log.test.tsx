import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { registerTaskAsync } from 'expo-background-fetch';
import { BAD_ANSWERS, noAnswer } from '~/mocks/answers';
import { snapshotAt, storageKey } from '~/mocks/records';
import { HOUR, SECOND } from '~/shared/consts/time';
import * as fonts from '~/shared/lib/fonts/loadFonts';
import { byId, launch, pull, returnAfter, wait } from '~/test-utils/app';
import { NOW } from '~/test-utils/clock';
import { type } from '~/test-utils/fingers';
import { logged } from '~/test-utils/log';
import { NO_HOST } from '~/test-utils/networking';
import { phone, spoken } from '~/test-utils/phone';
import { standIn } from '~/test-utils/provider';

const OLD = snapshotAt(NOW - 2 * HOUR);

test('a day on which all goes well logs nothing', async () => {
  await launch({ snapshot: null });
  await type('5');
  await returnAfter(2 * HOUR);
  expect(standIn.calls).toBe(2);
  expect(logged()).toEqual([]);
});

test.each([
  ['a 5xx', 'server (Request failed with status code 503)'],
  ['an HTML page', 'invalid (text/html, bad body)'],
  ['an error with HTTP 200', 'invalid (application/json, unknown-code)'],
  ['a missing date', 'invalid (application/json, bad time_last_update_unix)'],
  ['a dollar worth 7 dollars', 'implausible (USD is 7)'],
  ['three Gulf rates at 1', 'implausible (AED SAR KWD)'],
  ['a euro at 999,999,999', 'missingRates (EUR)'],
  ['an answer 40 days old', 'older (dated 1795770000, before 1799218800)'],
])('%s is logged as %s', async (kind, cause) => {
  standIn.answerWith(BAD_ANSWERS[kind]);
  await launch({ snapshot: OLD });
  expect(logged()).toEqual([`A refresh (return) failed: ${cause}`]);
});

test("a request with no answer is logged in the system's own words", async () => {
  standIn.answerWith(noAnswer);
  await launch();
  await pull();
  expect(logged()).toEqual([`A refresh (pull) failed: noAnswer (${NO_HOST})`]);
});

test('a programming error is called one, and the refresh is still owed', async () => {
  jest.spyOn(axios, 'get').mockRejectedValueOnce(new TypeError('x is not a function'));
  await launch({ snapshot: OLD });
  expect(logged()).toEqual(['A refresh (return) met a bug: TypeError: x is not a function']);
  expect(spoken()).toEqual(["Couldn't update rates. Something went wrong in the app"]);
  await wait(5 * SECOND);
  expect(byId('amount-EUR')).toHaveTextContent('24.18');
});

test('a failed launch step is logged, and the numbers show', async () => {
  jest.spyOn(fonts, 'loadFonts').mockRejectedValueOnce(new Error('No such font'));
  await launch();
  expect(logged()).toEqual(['The launch step "fonts" failed: Error: No such font']);
  expect(byId('amount-EUR')).toHaveTextContent('25.00');
});

test('a refused registration is logged', async () => {
  registerTaskAsync.mockRejectedValueOnce(new Error('Restricted'));
  await launch();
  expect(logged()).toEqual(['Registering the background task failed: Error: Restricted']);
});

test('trouble with storage is logged with its record, and never with an amount', async () => {
  phone.unreadableKeys.add(storageKey('preferences'));
  await launch({ converter: '{"version":1,"data":{"baseCode":"QAR","amountText":x4321}}' });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await type('7');
  expect(logged()).toEqual([
    'Reading the preferences record failed: Error: I/O error',
    'Reading the converter record failed: it is damaged',
    'Writing the converter record failed: Error: Disk full',
  ]);
});
