import { Platform } from 'react-native';
import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ROW_WIDTHS } from '~/shared/consts/layout';
import { KEYBOARD_POINTER } from '~/shared/lib/access/screenReader';
import { TAP_SLOP } from '~/shared/lib/touch/finger';
import type { FingerEvents, RowFinger, Stroke } from './rowFinger';

// Less than either platform's scroll slop, so a drag wins over the scroll and the pull.
const DRAG_START = 4;

// iOS gives one fast move to a gesture and to the scroll view's pan at once, in no set order.
// Android shows a gesture each move first, and has to see the landing itself to stop a fling.
const CLAIMS_HANDLE_ON_LANDING = Platform.OS === 'ios';

/** `across` counts towards a row's start, which is the way that removes it. */
function strokeOf(across: number, down: number, { isOnHandle, hasLifted }: RowFinger): Stroke {
  'worklet';
  if (hasLifted) return 'drag';
  if (isOnHandle && Math.abs(down) > Math.max(DRAG_START, Math.abs(across))) return 'drag';
  if (Math.hypot(across, down) <= TAP_SLOP) return 'resting';
  return across > Math.abs(down) ? 'swipe' : 'stray';
}

function ownTouch({ changedTouches }: GestureTouchEvent, finger: RowFinger | null) {
  'worklet';
  return finger && changedTouches.find(({ id }) => id === finger.id);
}

interface RowGestureSetting {
  finger: SharedValue<RowFinger | null>;
  travel: SharedValue<number>;
  /** How far down the window the last row ends. */
  rowsEnd: SharedValue<number>;
  width: number;
  isRtl: boolean;
}

/**
 * Follows the list's first finger on the UI thread, and no other. It sits on the list's window,
 * since a cell may be recycled under the finger, and takes the touch only for a swipe or a drag.
 */
export function rowGesture(responses: FingerEvents, setting: RowGestureSetting) {
  const { land, move, release, cancel } = responses;
  const { finger, travel, rowsEnd, width, isRtl } = setting;
  const towardsStart = isRtl ? 1 : -1;
  const handleWidth = ROW_WIDTHS.handle;

  return Gesture.Manual()
    .onTouchesDown(({ changedTouches, numberOfTouches, pointerType }, gesture) => {
      const [touch] = changedTouches;
      const isFirst = numberOfTouches === changedTouches.length;
      // A second finger must not scroll the list from under a handle that the first is holding.
      if (!isFirst && !CLAIMS_HANDLE_ON_LANDING && finger.get()?.isOnHandle) gesture.activate();
      // Enter presses the row that has the focus, which may not be the one at this point.
      if (!touch || !isFirst || pointerType === KEYBOARD_POINTER) return;
      const spot = { x: touch.absoluteX, y: touch.absoluteY };
      const isOnHandle =
        (isRtl ? touch.x : width - touch.x) <= handleWidth && touch.y <= rowsEnd.get();
      finger.set({ ...spot, id: touch.id, isOnHandle, stroke: 'resting', strokeStartedAt: 0 });
      travel.set(0);
      if (isOnHandle && CLAIMS_HANDLE_ON_LANDING) gesture.activate();
      scheduleOnRN(land, { spot, y: touch.y, isOnHandle });
    })
    .onTouchesMove((event, gesture) => {
      const start = finger.get();
      const touch = ownTouch(event, start);
      if (!start || !touch) return;
      const [across, down] = [
        towardsStart * (touch.absoluteX - start.x),
        touch.absoluteY - start.y,
      ];
      const stroke = start.stroke === 'resting' ? strokeOf(across, down, start) : start.stroke;
      if (stroke === 'swipe') travel.set(towardsStart * Math.max(across, 0));
      if (stroke === 'drag') travel.set(down);
      if (stroke === start.stroke) return;
      finger.set({ ...start, stroke, strokeStartedAt: Date.now() });
      const isClaimed = start.isOnHandle && CLAIMS_HANDLE_ON_LANDING;
      if (stroke !== 'stray' && !isClaimed) gesture.activate();
      scheduleOnRN(move, stroke);
    })
    .onTouchesUp((event, gesture) => {
      const start = finger.get();
      if (start && ownTouch(event, start)) {
        finger.set(null);
        // As they are now: by the time that the other thread hears, a new touch may have begun.
        scheduleOnRN(release, travel.get(), Date.now() - start.strokeStartedAt);
      }
      if (event.numberOfTouches === 0) gesture.fail();
    })
    .onTouchesCancelled((_, gesture) => {
      if (finger.get()) scheduleOnRN(cancel);
      finger.set(null);
      gesture.fail();
    });
}
