import { screen } from 'expo-router/testing-library';
import { HOUR, MINUTE, SECOND } from '~/shared/consts/time';
import { byId, launch, press, relaunch, returnAfter, wait } from '~/test-utils/app';
import { hold, holdRow, landOn, landOnKey, swipe, tapAt, type } from '~/test-utils/fingers';
import { testInBothLanguages } from '~/test-utils/languages';

const IN_LIRA = { converter: { baseCode: 'TRY', amountText: '1' }, list: ['TRY', 'USD', 'EUR'] };

const strip = () => screen.queryByTestId('sum');
const expectAmount = (text) => expect(byId('base-amount')).toHaveTextContent(text);

describe.each([
  ['a tap on the amount', () => tapAt('base-line')],
  ['a tap on the home line', () => tapAt('home-line')],
  ["a screen reader's press of the card", () => press('base')],
  ['a copy of the amount', () => hold('base-line')],
  ['a copy of a row', () => holdRow('USD')],
  ['a minute away', () => returnAfter(MINUTE)],
  ['a relaunch', relaunch],
])('%s', (_, pause) => {
  test.each([
    ['selects an amount', '1200', '1,200', '85'],
    ['ends a sum whose last number is typed', '450+320', '770', '85'],
    ['leaves a sum that ends in a sign', '450+320+', '770', '855'],
  ])('%s', async (_, keys, paused, expected) => {
    await launch(IN_LIRA);
    await type(keys);
    await pause();
    expectAmount(paused);
    expect(strip() !== null).toBe(keys.endsWith('+'));
    await type('85');
    expectAmount(expected);
  });
});

testInBothLanguages('a new price follows a copy that was pasted in another app', async () => {
  await launch();
  await type('1200');
  await holdRow('USD');
  await returnAfter(25 * SECOND);
  await type('85');
  expectAmount('85');
});

test('a sum waits on screen for as long as it likes, until a pause after its hour', async () => {
  await launch(IN_LIRA);
  await type('450+');
  await wait(2 * HOUR);
  expect(strip()).toHaveTextContent('450 +');
  await tapAt('base-line');
  await relaunch();
  await type('85');
  expectAmount('85');
});

describe.each([
  ['450+320+', '855'],
  ['450+3', '835'],
  ['12', '1,285'],
])('after %s, a touch on the card is no pause', (keys, expected) => {
  test.each([
    ['if the system takes it', (finger) => finger.cancel()],
    ['if it slides', async (finger) => [await finger.moveBy(40, 0), await finger.release()]],
  ])('%s', async (_, end) => {
    await launch(IN_LIRA);
    await type(keys);
    await end(await landOn('base-line'));
    await type('85');
    expectAmount(expected);
  });
});

test('half of a double tap on Back is no tap on the card', async () => {
  await launch(IN_LIRA);
  await type('5+3');
  const spot = { x: 200, y: 60 };
  await tapAt('open-settings', { x: 360, y: 20 });
  await tapAt('back', spot);
  await tapAt('base-line', spot);
  expect(strip()).toHaveTextContent('5 + 3');
});

test('a tap on the card counts while a key is still down', async () => {
  await launch(IN_LIRA);
  const thumb = await landOnKey('key-7');
  await tapAt('base-line');
  await thumb.release();
  await type('5');
  expectAmount('5');
});

test("the card's finger does nothing until it lifts, though another swipes a row", async () => {
  await launch(IN_LIRA);
  await type('5+3');
  const finger = await landOn('base-line');
  await swipe('EUR');
  expect(strip()).toHaveTextContent('5 + 3');
  await finger.release();
  expect(strip()).toBeNull();
});
