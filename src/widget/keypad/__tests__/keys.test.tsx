import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';
import { byId, launch, press, wait } from '~/test-utils/app';
import { stored } from '~/test-utils/disk';
import {
  holdRow,
  landOnHandle,
  landOnKey,
  landOnRow,
  swipe,
  tapRow,
  type,
} from '~/test-utils/fingers';
import { haptics } from '~/test-utils/nativeMocks';
import { stuckGestures } from '~/test-utils/recognisers';

const PRICE = { converter: { baseCode: 'QAR', amountText: '2450.75' } };

const expectAmount = (text) => expect(byId('base-amount')).toHaveTextContent(text);

test('every key is found where it is drawn', async () => {
  await launch();
  await type('9C1234567890.55<');
  expectAmount('1,234,567,890.5');
});

test('a digit acts as the finger lands, and an erasing key only on a clean release', async () => {
  await launch();
  const finger = await landOnKey('key-7');
  expectAmount('7');
  expect(byId('pressed-7')).toHaveStyle({ left: byId('key-7').props.style.left });
  await finger.moveBy(100, 0);
  await finger.release();
  for (const key of ['key-clear', 'key-backspace']) {
    const slipping = await landOnKey(key);
    await slipping.moveBy(-60, 0);
    await slipping.moveBy(60, 0);
    await slipping.release();
    await (await landOnKey(key)).cancel();
  }
  expectAmount('7');
  expect(screen.queryByTestId(/^pressed-/)).toBeNull();
});

test.each(['release', 'cancel'])('the gesture ends on a %s, as iOS needs', async (ending) => {
  await launch();
  await (await landOnKey('key-7'))[ending]();
  expect(stuckGestures()).toEqual([]);
});

async function scroll() {
  const finger = await landOnRow('USD');
  await finger.moveBy(0, -100);
  await finger.release();
}

test.each([
  ['scrolls the list', scroll],
  ['swipes a row', () => swipe('USD')],
  ['holds a row', () => holdRow('USD')],
])(
  'a held digit stays when the other thumb %s, even one that rolls at the edge',
  async (_, other) => {
    await launch();
    await type('25');
    const thumb = await landOnKey('key-4');
    await thumb.moveBy(10, 0);
    await other();
    await thumb.cancel();
    expectAmount('254');
  }
);

test.each([
  ['has not moved', 'key-4', 0, '254'],
  ['is far from any edge', 'key-5', 80, '255'],
])('a cancelled digit that %s stays', async (_, key, across, expected) => {
  await launch();
  await type('25');
  const thumb = await landOnKey(key);
  await thumb.moveBy(across, 0);
  await thumb.cancel();
  expectAmount(expected);
});

test('a cancelled digit takes nothing back after a swap, though the same digit is typed again', async () => {
  await launch({ converter: { baseCode: 'KWD', amountText: '1.234' } });
  const thumb = await landOnKey('key-4');
  await thumb.moveBy(80, 0);
  await tapRow('JPY');
  await type('4');
  await thumb.cancel();
  expect(stored('converter')).toEqual({ baseCode: 'JPY', amountText: '4' });
});

test("the system's back swipe from a digit leaves the amount and its selection", async () => {
  await launch(PRICE);
  const finger = await landOnKey('key-4');
  await finger.moveBy(80, 0);
  await finger.cancel();
  expectAmount('2,450.75');
  expect(stored('converter').amountText).toBe('2450.75');
  await type('9');
  expectAmount('9');
});

test('a cancelled digit takes back nothing that another finger did since', async () => {
  await launch(PRICE);
  const finger = await landOnKey('key-4');
  await tapRow('USD');
  await finger.cancel();
  expectAmount('1.10');
});

test('thumbs that overlap all count, on one key too', async () => {
  await launch();
  const thumbs = [await landOnKey('key-5'), await landOnKey('key-0'), await landOnKey('key-0')];
  for (const thumb of thumbs) await thumb.release();
  expectAmount('500');
});

test.each([
  ['key-backspace', '127'],
  ['key-clear', '7'],
])('%s, still held as a digit lands, erases what came before it', async (key, expected) => {
  await launch();
  await type('123');
  const thumbs = [await landOnKey(key), await landOnKey('key-7')];
  for (const thumb of thumbs) await thumb.release();
  expectAmount(expected);
});

describe('a key that comes while the other thumb is still on a row', () => {
  test.each([
    ['a selected amount', ''],
    ['an amount being typed', '25'],
    ['an amount that is full', '2.75'],
    ['a sum', '25+3'],
  ])('follows the tap, after %s', async (_, earlier) => {
    await launch();
    await type(earlier);
    const thumb = await landOnRow('TRY');
    await type('45');
    await thumb.release();
    await type('0');
    expect(stored('converter')).toEqual({ baseCode: 'TRY', amountText: '450' });
  });

  test('waits for the tap, so a decimal key that was dead in yen counts in dinars', async () => {
    await launch({ converter: { baseCode: 'JPY', amountText: '900' } });
    const thumb = await landOnRow('KWD');
    await type('1.');
    expectAmount('900');
    await thumb.release();
    await type('5');
    expectAmount('1.5');
  });

  test('keeps its place among the others, if it erases', async () => {
    await launch();
    const thumb = await landOnRow('TRY');
    await type('46<5');
    await thumb.release();
    expect(stored('converter')).toEqual({ baseCode: 'TRY', amountText: '45' });
  });

  test.each([
    ['turns into a hold', () => wait(500)],
    ['is cancelled', (thumb) => thumb.cancel()],
    ['is never heard of again', (thumb) => thumb.vanish().then(() => wait(500))],
  ])('goes to the same base as soon as that touch %s', async (_, end) => {
    await launch();
    const thumb = await landOnRow('TRY');
    await type('45');
    await end(thumb);
    expect(stored('converter')).toEqual({ baseCode: 'QAR', amountText: '45' });
  });

  test('does not wait for a thumb on a handle, which is no tap', async () => {
    await launch();
    await landOnHandle('TRY');
    await landOnKey('key-4');
    expectAmount('4');
  });

  test('stays with the base when that thumb scrolls, and no later tap repeats it', async () => {
    await launch();
    await type('36');
    const thumb = await landOnRow('TRY');
    await type('4');
    await thumb.moveBy(0, 100);
    await thumb.release();
    await tapRow('USD');
    expect(stored('converter')).toEqual({ baseCode: 'USD', amountText: '100.00' });
  });

  test('erases from the amount that was in view, if it is backspace', async () => {
    await launch();
    await type('3645');
    const thumbs = [await landOnKey('key-backspace'), await landOnRow('USD')];
    for (const thumb of thumbs) await thumb.release();
    expectAmount('100.00');
  });
});

test("a screen reader's activation types one digit, and the next can cut its speech short", async () => {
  await launch();
  await press('key-4');
  expectAmount('4');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['4 riyals', { priority: 'default' }],
  ]);
});

test("a key gives the system's tick, and on Android never the motor's buzz", async () => {
  await launch();
  await type('1');
  expect([
    haptics.selectionAsync.mock.calls,
    haptics.performAndroidHapticsAsync.mock.calls,
  ]).toEqual(Platform.OS === 'ios' ? [[[]], []] : [[], [['keyboard-tap']]]);
});
