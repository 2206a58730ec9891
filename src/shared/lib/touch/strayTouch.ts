import { createStore } from 'zustand';

/** A place in the window. */
export interface Spot {
  x: number;
  y: number;
}

interface Area extends Spot {
  width: number;
  height: number;
}

const DOUBLE_TAP_TIME = 350;
const FINGERTIP = 60;

/** How far a finger may slide and still be tapping. */
export const TAP_SLOP = 12;

interface Guard {
  area: Area | null;
  /** Whether a screen or a sheet has come or gone since. Nothing else ever covers a key. */
  reachesKeys: boolean;
}

// Every target asks here before it acts. An overlay would not do: Android's gestures see through it.
const guard = createStore<Guard>(() => ({ area: null, reachesKeys: false }));

let landings = 0;

/** Goes up with every finger that lands on a target, so a finger can tell that it was not alone. */
export const countLandings = () => landings;

/** For a place whose content has just changed: a touch there was aimed at what is now gone. */
export function guardArea(area: Area) {
  guard.setState({ area, reachesKeys: false });
  setTimeout(
    () => guard.getState().area === area && guard.setState({ area: null }),
    DOUBLE_TAP_TIME
  );
}

export const fingertipAt = ({ x, y }: Spot): Area => ({
  x: x - FINGERTIP / 2,
  y: y - FINGERTIP / 2,
  width: FINGERTIP,
  height: FINGERTIP,
});

export const guardKeysToo = () => guard.setState({ reachesKeys: true });

const isInside = ({ x, y }: Spot, area: Area) =>
  x >= area.x && x <= area.x + area.width && y >= area.y && y <= area.y + area.height;

/** Whether a finger that lands here counts. One elsewhere shows that the user has moved on. */
export function admitTouch(spot: Spot, target?: 'key') {
  landings += 1;
  const { area, reachesKeys } = guard.getState();
  if (area && isInside(spot, area) && (target !== 'key' || reachesKeys)) return false;
  guard.setState({ area: null });
  return true;
}

export const distanceBetween = (from: Spot, to: Spot) => Math.hypot(to.x - from.x, to.y - from.y);
