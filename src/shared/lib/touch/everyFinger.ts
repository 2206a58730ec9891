import { Gesture, type TouchData } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { KEYBOARD_POINTER } from '../access/screenReader';

/** A finger is cancelled when the system takes it, for a scroll, a back swipe or a call. */
export type FingerListener = (
  event: 'land' | 'move' | 'release' | 'cancel',
  touch: TouchData
) => void;

export const spotOf = ({ absoluteX, absoluteY }: TouchData) => ({ x: absoluteX, y: absoluteY });

/**
 * One gesture that reports every finger on its view. React Native has one responder at a time, and
 * Android hands a second finger to the first one's view, so Pressables would drop or repeat touches.
 */
export function everyFinger(listener: FingerListener) {
  // It ends by failing: once recognised, it would cancel a touch elsewhere on the screen.
  return Gesture.Manual()
    .onTouchesDown(({ changedTouches, pointerType }) => {
      // Enter presses the button that has the focus, as a screen reader does.
      if (pointerType === KEYBOARD_POINTER) return;
      for (const touch of changedTouches) scheduleOnRN(listener, 'land', touch);
    })
    .onTouchesMove(({ changedTouches }) => {
      for (const touch of changedTouches) scheduleOnRN(listener, 'move', touch);
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, gesture) => {
      for (const touch of changedTouches) scheduleOnRN(listener, 'release', touch);
      if (numberOfTouches === 0) gesture.fail();
    })
    .onTouchesCancelled(({ changedTouches }, gesture) => {
      for (const touch of changedTouches) scheduleOnRN(listener, 'cancel', touch);
      gesture.fail();
    });
}
