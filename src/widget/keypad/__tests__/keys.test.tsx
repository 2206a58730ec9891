import { fireEvent } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';
import { byId, launch, wait } from '~/test-utils/app';
import { stored } from '~/test-utils/disk';
import { landOnKey, tapRow, type } from '~/test-utils/fingers';
import { haptics } from '~/test-utils/nativeMocks';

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
  expect(byId('key-7')).toHaveStyle({ backgroundColor: '#E4E5E8' });
  await finger.moveBy(100, 0);
  await finger.lift();
  for (const key of ['key-clear', 'key-backspace']) {
    const slipping = await landOnKey(key);
    await slipping.moveBy(-60, 0);
    await slipping.moveBy(60, 0);
    await slipping.lift();
    await (await landOnKey(key)).cancel();
  }
  expectAmount('7');
  expect(byId('key-7')).toHaveStyle({ backgroundColor: '#FFFFFF' });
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
  for (const thumb of thumbs) await thumb.lift();
  expectAmount('500');
});

test.each([
  ['key-backspace', '127'],
  ['key-clear', '7'],
])('%s, still held as a digit lands, erases what came before it', async (key, expected) => {
  await launch();
  await type('123');
  const thumbs = [await landOnKey(key), await landOnKey('key-7')];
  for (const thumb of thumbs) await thumb.lift();
  expectAmount(expected);
});

test("a screen reader's activation types one digit, and the next can cut its speech short", async () => {
  await launch();
  if (Platform.OS === 'ios') fireEvent(byId('key-4'), 'accessibilityTap');
  else fireEvent(byId('key-4'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await wait();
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
