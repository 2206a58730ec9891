import { useTouchedRow } from './useTouchedRow';

function keepGestureMove(event: TouchEvent) {
  const isGesture =
    useTouchedRow.getState().lift ||
    getComputedStyle(event.target as Element).touchAction === 'none';
  if (isGesture && event.cancelable) event.preventDefault();
}

/** Chromium flings after a flick even where nothing scrolls, and spends the next click on stopping it. */
export function preventFling() {
  addEventListener('touchmove', keepGestureMove, { passive: false });
  return () => removeEventListener('touchmove', keepGestureMove);
}
