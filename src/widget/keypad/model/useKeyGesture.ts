import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { KEYBOARD_POINTER } from '~/shared/lib/screenReader';
import type { Grid } from '../lib/keyGrid';
import { followFingers } from './fingers';
import type { OnKey } from './pressKey';

/**
 * One gesture that reports every finger. React Native has one responder at a time, and Android
 * hands a second finger to the first one's view, so Pressables would drop or repeat digits.
 */
export function useKeyGesture(onKey: OnKey, hasDecimals: boolean, grid: Grid) {
  return useMemo(() => {
    const { land, move, lift, cancel } = followFingers(onKey, hasDecimals, grid);
    // It ends by failing: once recognised, it would cancel a touch elsewhere on the screen.
    return Gesture.Manual()
      .withTestId('keys')
      .onTouchesDown(({ changedTouches, pointerType }) => {
        // Enter presses the key that has the focus, as a screen reader does.
        if (pointerType !== KEYBOARD_POINTER) scheduleOnRN(land, changedTouches);
      })
      .onTouchesMove(({ changedTouches }) => scheduleOnRN(move, changedTouches))
      .onTouchesUp(({ changedTouches, numberOfTouches }, gesture) => {
        scheduleOnRN(lift, changedTouches);
        if (numberOfTouches === 0) gesture.fail();
      })
      .onTouchesCancelled(({ changedTouches }, gesture) => {
        scheduleOnRN(cancel, changedTouches);
        gesture.fail();
      });
  }, [onKey, hasDecimals, grid]);
}
