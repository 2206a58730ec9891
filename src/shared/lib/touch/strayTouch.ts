import { isInside, type Area, type Spot } from './finger';

// The place that has just changed takes no touch for a moment, as that was aimed at what is gone.
// Every target asks here before it acts. An overlay would not do: Android's gestures see through it.

const DOUBLE_TAP_TIME = 350;

let changed: Area | null = null;

export function guardArea(area: Area) {
  changed = area;
  setTimeout(() => {
    if (changed === area) changed = null;
  }, DOUBLE_TAP_TIME);
}

/** Whether a finger that lands here counts. One elsewhere shows that the user has moved on. */
export function admitTouch(spot: Spot) {
  if (changed && isInside(spot, changed)) return false;
  changed = null;
  return true;
}
