import { Dimensions } from 'react-native';
import type { TouchData } from 'react-native-gesture-handler';
import { createStore } from 'zustand';
import { spotOf, type FingerListener } from '~/shared/lib/touch/everyFinger';
import { distanceBetween, type Area, type Spot } from '~/shared/lib/touch/finger';
import { takeTurn, type Turn } from '~/shared/lib/touch/keyTurns';
import { admitTouch, guardArea } from '~/shared/lib/touch/strayTouch';
import { actsOnRelease, keyAt, reachOf, type Grid, type KeyName } from '../lib/keyGrid';

/** Thumbs roll as they type, so a key allows more travel than a tap does. */
const SLIP_DISTANCE = 24;

// The system's swipe starts this near an edge, and has gone this far when it takes the touch.
const EDGE_WIDTH = 60;
const SWIPE_START = 6;

interface Finger {
  id: number;
  key: KeyName;
  landedAt: Spot;
  /** The part of the window that is its key's. */
  reach: Area;
  turn: Turn;
  takeBack?: () => void;
}

/** The fingers that are on one keypad's keys, in the order that they landed. */
export const createFingers = () => createStore<Finger[]>(() => []);

export type Fingers = ReturnType<typeof createFingers>;

/** A touch is also cancelled when another finger scrolls, or a call comes in. */
function isSwipeFromEdge({ landedAt, turn }: Finger, lastSpot: Spot) {
  const { width, height } = Dimensions.get('window');
  return (
    Math.min(landedAt.x, width - landedAt.x, height - landedAt.y) <= EDGE_WIDTH &&
    distanceBetween(landedAt, lastSpot) > SWIPE_START &&
    !turn.hasTouchFollowed()
  );
}

interface Keys {
  grid: Grid;
  /** Returns what takes the key back. */
  press: (key: KeyName) => Finger['takeBack'];
}

/** What the keypad does as each finger lands, moves, is released or is taken by the system. */
export function followFingers(fingers: Fingers, { grid, press }: Keys): FingerListener {
  function remove(isRemoved: (finger: Finger) => boolean) {
    const removed = fingers.getState().filter(isRemoved);
    if (removed.length > 0)
      fingers.setState((all) => all.filter((finger) => !removed.includes(finger)), true);
    return removed;
  }

  function finish(isFinished: (finger: Finger) => boolean) {
    for (const { key, reach, turn } of remove(isFinished)) {
      // A second Next would pass a field by, or answer it as Done.
      if (key === 'next') guardArea(reach);
      if (actsOnRelease(key)) turn.act(() => press(key));
    }
  }

  function land(touch: TouchData) {
    // An id is used again, and a finger whose end was never reported must not act for it.
    remove(({ id }) => id === touch.id);
    // Keys count in the order that they landed, so one that waits for its release acts now.
    finish((finger) => actsOnRelease(finger.key));
    const [key, landedAt] = [keyAt(touch, grid), spotOf(touch)];
    if (!key || !admitTouch(landedAt)) return;
    const reach = reachOf(key, grid, { x: landedAt.x - touch.x, y: landedAt.y - touch.y });
    const turn = takeTurn();
    const takeBack = actsOnRelease(key) ? undefined : turn.act(() => press(key));
    const finger = { id: touch.id, key, landedAt, reach, turn, takeBack };
    fingers.setState((all) => [...all, finger], true);
  }

  function move(touch: TouchData) {
    remove(
      ({ id, key, landedAt }) =>
        id === touch.id &&
        actsOnRelease(key) &&
        distanceBetween(landedAt, spotOf(touch)) > SLIP_DISTANCE
    );
  }

  function release(touch: TouchData) {
    move(touch);
    finish(({ id }) => id === touch.id);
  }

  function cancel(touch: TouchData) {
    const [finger] = remove(({ id }) => id === touch.id);
    if (finger && isSwipeFromEdge(finger, spotOf(touch))) finger.takeBack?.();
  }

  const responses = { land, move, release, cancel };
  return (event, touch) => responses[event](touch);
}
