import { useEffect, useRef, type RefObject } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { CurrencyCode } from '~/entity/currency';
import type { Reorder } from './startReorder';
import type { TouchUse } from './touchUse';

// Less than either platform's scroll slop, so a drag wins over the scroll and the pull.
const LIFT_DISTANCE = 4;
const SIDEWAYS_LIMIT = 12;

export function useDragGesture(
  code: CurrencyCode,
  lift: (code: CurrencyCode) => Reorder | null,
  touchUseRef: RefObject<TouchUse>
) {
  const landedAt = useRef(0);
  const reorder = useRef<Reorder>(null);

  useEffect(() => () => reorder.current?.finish(false), []);

  // Window coordinates, since the handle itself moves when the list scrolls.
  return Gesture.Pan()
    .withTestId(`drag-${code}`)
    .runOnJS(true)
    .activeOffsetY([-LIFT_DISTANCE, LIFT_DISTANCE])
    .failOffsetX([-SIDEWAYS_LIMIT, SIDEWAYS_LIMIT])
    .onBegin(({ absoluteY }) => {
      landedAt.current = absoluteY;
    })
    .onStart(({ absoluteY }) => {
      reorder.current = lift(code);
      reorder.current?.follow(absoluteY - landedAt.current);
    })
    .onUpdate(({ absoluteY }) => reorder.current?.follow(absoluteY - landedAt.current))
    .onEnd((_, isDropped) => {
      reorder.current?.finish(isDropped);
      reorder.current = null;
    })
    .onFinalize(() => {
      touchUseRef.current = 'travel';
    });
}
