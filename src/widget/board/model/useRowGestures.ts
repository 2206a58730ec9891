import { useFlashListContext } from '@shopify/flash-list';
import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MINUTE } from '~/shared/consts/time';
import { useWords } from '~/shared/i18n';
import { onPresenceChange } from '~/shared/lib/appState';
import { KEYBOARD_POINTER } from '~/shared/lib/screenReader';
import { TAP_SLOP } from '~/shared/lib/strayTouch';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { HANDLE_WIDTH } from '../lib/fitRow';
import { createRowTouch } from './createRowTouch';

// Less than either platform's scroll slop, so a drag wins over the scroll and the pull.
const LIFT_DISTANCE = 4;
const REMOVE_DISTANCE = 96;
/** A flick counts as far as it would coast in this many seconds, up to doubling its length. */
const COAST = 0.08;

/**
 * The one owner of a touch on the rows: tap, long press, swipe and drag race, and the first to be
 * recognised takes it. They follow the finger on the UI thread, and sit on the list's content
 * rather than on a cell, which may be recycled under the finger.
 */
export function useRowGestures() {
  const flashList = useFlashListContext<number>();
  const { listWidth } = useWindowLayout();
  const isRtl = useWords((words) => words.isRtl);
  const landedAt = useSharedValue({ x: 0, y: 0 });
  const travel = useSharedValue(0);
  const touch = useMemo(
    () => createRowTouch(() => flashList?.getRef() ?? null, travel),
    [flashList, travel]
  );

  useEffect(() => {
    const stop = onPresenceChange(() => touch.putDown());
    return () => {
      stop();
      touch.putDown();
    };
  }, [touch]);

  return useMemo(() => {
    const { land, ignore, unpress, tap, hold, lift, endSwipe, endDrag } = touch;

    // The handle is at a row's end, and a swipe removes towards its start.
    const towardsStart = isRtl ? 1 : -1;
    const handleLeft = isRtl ? 0 : listWidth - HANDLE_WIDTH;

    const tapping = Gesture.Tap()
      .withTestId('row-tap')
      .maxDistance(TAP_SLOP)
      .maxDuration(MINUTE)
      .onBegin(({ x, y, absoluteX, absoluteY, pointerType }) => {
        const spot = { x: absoluteX, y: absoluteY };
        landedAt.set(spot);
        travel.set(0);
        // Enter presses the row that has the focus, which may not be the one at this point.
        if (pointerType === KEYBOARD_POINTER) scheduleOnRN(ignore);
        else
          scheduleOnRN(land, {
            spot,
            depth: y,
            isOnHandle: x >= handleLeft && x <= handleLeft + HANDLE_WIDTH,
          });
      })
      .onEnd((_, isTap) => {
        if (isTap) scheduleOnRN(tap);
      })
      .onFinalize(() => scheduleOnRN(unpress));

    const holding = Gesture.LongPress()
      .withTestId('row-hold')
      .maxDistance(TAP_SLOP)
      .onStart(() => scheduleOnRN(hold));

    const swiping = Gesture.Pan()
      .withTestId('row-swipe')
      .maxPointers(1)
      .activeOffsetX(towardsStart * TAP_SLOP)
      .failOffsetX(-towardsStart * TAP_SLOP)
      .failOffsetY([-TAP_SLOP, TAP_SLOP])
      .onStart(() => scheduleOnRN(lift, 'swipe'))
      .onUpdate(({ absoluteX }) =>
        travel.set(towardsStart * Math.max(towardsStart * (absoluteX - landedAt.get().x), 0))
      )
      .onFinalize(({ absoluteX, velocityX }, isReleased) => {
        const distance = towardsStart * (absoluteX - landedAt.get().x);
        const reach = distance + Math.min(towardsStart * velocityX * COAST, distance);
        scheduleOnRN(endSwipe, isReleased && reach > REMOVE_DISTANCE);
      });

    // In window coordinates, since the content itself moves when the list scrolls.
    const dragging = Gesture.Pan()
      .withTestId('row-drag')
      .maxPointers(1)
      .hitSlop(isRtl ? { left: 0, width: HANDLE_WIDTH } : { right: 0, width: HANDLE_WIDTH })
      .activeOffsetY([-LIFT_DISTANCE, LIFT_DISTANCE])
      .failOffsetX([-TAP_SLOP, TAP_SLOP])
      .onStart(() => scheduleOnRN(lift, 'drag'))
      .onUpdate(({ absoluteY }) => travel.set(absoluteY - landedAt.get().y))
      .onFinalize((_, isDropped) => scheduleOnRN(endDrag, isDropped));

    return Gesture.Race(tapping, holding, swiping, dragging);
  }, [touch, landedAt, travel, listWidth, isRtl]);
}
