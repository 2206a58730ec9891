import { useRef, useState, type RefObject } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { CurrencyCode } from '~/entity/currency';
import type { Motion } from '~/shared/ui';
import { removeRow } from './rowActions';

const START_DISTANCE = 16;
const VERTICAL_LIMIT = 12;
const REMOVE_DISTANCE = 96;
/** A flick counts as far as it would coast in this many seconds. */
const COAST = 0.08;
const RETURN_DURATION = 160;

export function useSwipeGesture(code: CurrencyCode, motion: RefObject<Motion | null>) {
  const [swipedCode, setSwipedCode] = useState<CurrencyCode | null>(null);
  const touch = useRef({ code, x: 0, y: 0, hasTravelled: false });

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${code}`)
    .runOnJS(true)
    .activeOffsetX(-START_DISTANCE)
    .failOffsetY([-VERTICAL_LIMIT, VERTICAL_LIMIT])
    .onBegin(({ absoluteX, absoluteY }) => {
      touch.current = { code, x: absoluteX, y: absoluteY, hasTravelled: false };
    })
    .onStart(() => {
      touch.current.hasTravelled = true;
      setSwipedCode(touch.current.code);
    })
    .onUpdate(({ absoluteX }) => {
      if (touch.current.code !== code) return;
      motion.current?.moveTo({ x: Math.min(absoluteX - touch.current.x, 0) });
    })
    .onEnd(({ absoluteX, velocityX }, isReleased) => {
      const distance = touch.current.x - absoluteX;
      const isFarEnough = distance - Math.min(velocityX, 0) * COAST > REMOVE_DISTANCE;
      // A second finger's tap can put another currency in this row in mid-swipe.
      const isRemoved = isReleased && isFarEnough && touch.current.code === code;
      if (isRemoved) removeRow(code);
      motion.current?.moveTo({}, { duration: isRemoved ? 0 : RETURN_DURATION });
      setSwipedCode(null);
    })
    .onFinalize(({ absoluteX, absoluteY }) => {
      const distance = Math.hypot(absoluteX - touch.current.x, absoluteY - touch.current.y);
      touch.current.hasTravelled ||= distance > VERTICAL_LIMIT;
    });

  return {
    gesture,
    isSwiping: swipedCode === code,
    /** A browser follows even a long mouse drag with a click. */
    hasTravelled: () => touch.current.hasTravelled,
  };
}
