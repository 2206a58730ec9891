import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { KEYBOARD_POINTER } from '~/shared/lib/access/screenReader';
import type { followFingers } from './fingers';

/**
 * One gesture that reports every finger. React Native has one responder at a time, and Android
 * hands a second finger to the first one's view, so Pressables would drop or repeat digits.
 */
export function keyGesture({ land, move, release, cancel }: ReturnType<typeof followFingers>) {
  // It ends by failing: once recognised, it would cancel a touch elsewhere on the screen.
  return Gesture.Manual()
    .onTouchesDown(({ changedTouches, pointerType }) => {
      // Enter presses the key that has the focus, as a screen reader does.
      if (pointerType === KEYBOARD_POINTER) return;
      for (const touch of changedTouches) scheduleOnRN(land, touch);
    })
    .onTouchesMove(({ changedTouches }) => {
      for (const touch of changedTouches) scheduleOnRN(move, touch);
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, gesture) => {
      for (const touch of changedTouches) scheduleOnRN(release, touch);
      if (numberOfTouches === 0) gesture.fail();
    })
    .onTouchesCancelled(({ changedTouches }, gesture) => {
      for (const touch of changedTouches) scheduleOnRN(cancel, touch);
      gesture.fail();
    });
}
