import { useRef, type RefObject } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { CurrencyCode } from '~/entity/currency';
import type { Motion } from '~/shared/ui';
import { useBoardMotion } from './boardMotion';
import { removeRow } from './rowActions';

const START_DISTANCE = 16;
const VERTICAL_LIMIT = 12;
const REMOVE_DISTANCE = 96;
/** A flick counts as far as it would coast in this many seconds, up to doubling its length. */
const COAST = 0.08;
const RETURN_DURATION = 160;

export function useSwipeGesture(
  code: CurrencyCode,
  motion: RefObject<Motion | null>,
  onClaim: (isClaimed: boolean) => void
) {
  const landing = useRef({ code, x: 0, y: 0 });
  // A second finger's tap can put another currency in this row in mid-swipe.
  const isSameRow = () => landing.current.code === code;

  return Gesture.Pan()
    .withTestId(`swipe-${code}`)
    .runOnJS(true)
    .activeOffsetX(-START_DISTANCE)
    .failOffsetY([-VERTICAL_LIMIT, VERTICAL_LIMIT])
    .onBegin(({ absoluteX, absoluteY }) => {
      landing.current = { code, x: absoluteX, y: absoluteY };
      onClaim(false);
    })
    .onStart(() => useBoardMotion.setState({ swipedCode: code }))
    .onUpdate(({ absoluteX }) => {
      if (isSameRow()) motion.current?.moveTo({ x: Math.min(absoluteX - landing.current.x, 0) });
    })
    .onEnd(({ absoluteX, velocityX }, isReleased) => {
      const distance = landing.current.x - absoluteX;
      const reach = distance + Math.min(-velocityX * COAST, distance);
      const isRemoved = isReleased && reach > REMOVE_DISTANCE && isSameRow();
      if (isRemoved) removeRow(code);
      motion.current?.moveTo({}, { duration: isRemoved ? 0 : RETURN_DURATION });
      useBoardMotion.setState({ swipedCode: null });
    })
    .onFinalize(({ absoluteX, absoluteY }, wasSwipe) => {
      const distance = Math.hypot(absoluteX - landing.current.x, absoluteY - landing.current.y);
      if (wasSwipe || distance >= VERTICAL_LIMIT) onClaim(true);
    });
}
