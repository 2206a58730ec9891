import { act } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';
import { byId, launch, wait } from '~/test-utils/app';
import { tapRow, type } from '~/test-utils/fingers';
import { setReduceMotion } from '~/test-utils/phone';

function animated(property, node) {
  const value = node.props.jestAnimatedStyle && getAnimatedStyle(node)[property];
  return value ?? animated(property, node.parent);
}

// In Jest, Reanimated reports a shared style only to the last view that took it.
const cardDrop = () => animated('transform', byId('home-amount'))[0].translateY;
const opacity = () => animated('opacity', byId('amount-THB'));

test('the card rises from the tapped row and comes to rest', async () => {
  await launch();
  await tapRow('EUR', 20);
  expect(cardDrop()).toBeGreaterThan(300);
  await wait(300);
  expect(cardDrop()).toBe(0);
});

test('the numbers are right at once, and fade in within 150 ms', async () => {
  await launch();
  await type('5');
  expect(byId('amount-AED')).toHaveTextContent('5.04');
  expect(opacity()).toBeLessThan(1);
  await wait(116);
  expect(opacity()).toBe(1);
});

test('nothing moves once reduce motion is switched on', async () => {
  await launch();
  act(() => setReduceMotion(true));
  await tapRow('EUR', 20);
  expect(cardDrop()).toBe(0);
  await type('5');
  expect(opacity()).toBe(1);
});
