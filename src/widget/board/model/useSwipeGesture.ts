import { useRef, type RefObject } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { CurrencyCode } from '~/entity/currency';
import type { Motion } from '~/shared/ui';
import { useBoardMotion } from './boardMotion';
import { removeRow } from './rowActions';
import type { TouchUse } from './touchUse';

const START_DISTANCE = 12;
const VERTICAL_LIMIT = 12;
const REMOVE_DISTANCE = 96;
/** A flick counts as far as it would coast in this many seconds, up to doubling its length. */
const COAST = 0.08;
const RETURN_DURATION = 160;

export function useSwipeGesture(
  code: CurrencyCode,
  motion: RefObject<Motion | null>,
  touchUseRef: RefObject<TouchUse>
) {
  const landing = useRef({ code, x: 0, y: 0 });
  // Not after a copy, nor once a second finger's tap has put another currency in this row.
  const isLive = () => landing.current.code === code && touchUseRef.current !== 'copy';

  return Gesture.Pan()
    .withTestId(`swipe-${code}`)
    .runOnJS(true)
    .activeOffsetX(-START_DISTANCE)
    .failOffsetY([-VERTICAL_LIMIT, VERTICAL_LIMIT])
    .onBegin(({ absoluteX, absoluteY }) => {
      landing.current = { code, x: absoluteX, y: absoluteY };
      touchUseRef.current = 'tap';
    })
    .onStart(() => {
      if (isLive()) useBoardMotion.setState({ swipedCode: code });
    })
    .onUpdate(({ absoluteX }) => {
      if (isLive()) motion.current?.moveTo({ x: Math.min(absoluteX - landing.current.x, 0) });
    })
    .onEnd(({ absoluteX, velocityX }, isReleased) => {
      const distance = landing.current.x - absoluteX;
      const reach = distance + Math.min(-velocityX * COAST, distance);
      const isRemoved = isReleased && reach > REMOVE_DISTANCE && isLive();
      if (isRemoved) removeRow(code);
      motion.current?.moveTo({}, { duration: isRemoved ? 0 : RETURN_DURATION });
      useBoardMotion.setState({ swipedCode: null });
    })
    .onFinalize(({ absoluteX, absoluteY }, wasSwipe) => {
      const distance = Math.hypot(absoluteX - landing.current.x, absoluteY - landing.current.y);
      if (wasSwipe || distance >= VERTICAL_LIMIT) touchUseRef.current = 'travel';
    });
}
