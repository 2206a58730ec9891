import { useBoardMotion } from './boardMotion';

function keepGestureMove(event: TouchEvent) {
  const { drag, swipedCode } = useBoardMotion.getState();
  if ((drag || swipedCode) && event.cancelable) event.preventDefault();
}

/** Chromium flings after a flick even where nothing scrolls, and spends the next tap on stopping it. */
export function preventFling() {
  addEventListener('touchmove', keepGestureMove, { passive: false });
  return () => removeEventListener('touchmove', keepGestureMove);
}
