import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { getAnimatedStyle, setUpTests } from 'react-native-reanimated';
import { followReduceMotion } from '~/shared/lib/reduceMotion';
import { setReduceMotion } from '~/test-utils/phone';
import { MotionView } from '..';

setUpTests();

async function startTravel(beforehand = () => {}) {
  const motion = createRef();
  render(<MotionView ref={motion} />);
  const stop = await act(async () => followReduceMotion());
  beforehand();
  motion.current.moveTo({}, { from: { y: 200 }, duration: 260 });
  stop();
}

function heightAfter(span) {
  act(() => jest.advanceTimersByTime(span));
  return getAnimatedStyle(screen.root).transform[1].translateY;
}

test('it travels from the starting pose and comes to rest', async () => {
  await startTravel();
  const midway = heightAfter(60);
  expect(midway).toBeGreaterThan(0);
  expect(midway).toBeLessThan(200);
  expect(heightAfter(300)).toBe(0);
});

test('it does not move once reduce motion is switched on', async () => {
  await startTravel(() => setReduceMotion(true));
  expect([heightAfter(20), heightAfter(40)]).toEqual([0, 0]);
});
