import type { TouchData } from 'react-native-gesture-handler';
import { create } from 'zustand';
import type { AmountKey } from '~/entity/currency';
import { admitTouch, distanceBetween, type Spot } from '~/shared/lib/strayTouch';
import { keyAt, type Grid } from '../lib/keyGrid';
import { pressKey, type OnKey } from './pressKey';

/** Thumbs roll as they type, so a key allows more travel than a tap does. */
const SLIP_DISTANCE = 24;

interface Finger {
  id: number;
  key: AmountKey;
  landedAt: Spot;
  takeBack?: () => void;
}

/** The fingers that are on keys, in the order that they landed. */
export const useFingers = create<Finger[]>(() => []);

export const forgetFingers = () => void removeFingers(() => true);

/** These wait for the release, so a swipe from the screen's edge erases nothing. */
export const isErasing = (key: AmountKey): key is 'backspace' | 'clear' =>
  key === 'backspace' || key === 'clear';

function removeFingers(isRemoved: (finger: Finger) => boolean) {
  const removed = useFingers.getState().filter(isRemoved);
  if (removed.length > 0) {
    useFingers.setState((fingers) => fingers.filter((finger) => !removed.includes(finger)), true);
  }
  return removed;
}

const isAmong = (touches: TouchData[]) => (finger: Finger) =>
  touches.some(({ id }) => id === finger.id);

/** What the keypad does as each finger lands, moves, lifts or is taken by the system. */
export function followFingers(onKey: OnKey, hasDecimals: boolean, grid: Grid) {
  function release(isReleased: (finger: Finger) => boolean) {
    for (const { key } of removeFingers(isReleased)) if (isErasing(key)) pressKey(key, onKey);
  }

  function land(touches: TouchData[]) {
    // An id is used again, and a finger whose end was never reported must not act for it.
    removeFingers(isAmong(touches));
    for (const { id, x, y, absoluteX, absoluteY } of touches) {
      const key = keyAt({ x, y }, grid);
      const isDisabled = key === 'decimal' && !hasDecimals;
      if (!key || isDisabled || !admitTouch({ x: absoluteX, y: absoluteY })) continue;
      // Keys count in the order that they landed, so one that waits for its release acts now.
      release((finger) => isErasing(finger.key));
      const takeBack = isErasing(key) ? undefined : pressKey(key, onKey);
      useFingers.setState(
        (fingers) => [...fingers, { id, key, landedAt: { x, y }, takeBack }],
        true
      );
    }
  }

  function move(touches: TouchData[]) {
    removeFingers(
      ({ id, key, landedAt }) =>
        isErasing(key) &&
        touches.some((touch) => touch.id === id && distanceBetween(landedAt, touch) > SLIP_DISTANCE)
    );
  }

  function lift(touches: TouchData[]) {
    move(touches);
    release(isAmong(touches));
  }

  function cancel(touches: TouchData[]) {
    for (const { takeBack } of removeFingers(isAmong(touches)).reverse()) takeBack?.();
  }

  return { land, move, lift, cancel };
}
