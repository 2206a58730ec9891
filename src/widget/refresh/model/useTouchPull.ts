import { useRef, useState, type TouchEvent } from 'react';
import { clamp } from '~/shared/lib/numbers/clamp';
import { pull } from './autoRefresh';

const PULL_DISTANCE = 70;
const DIRECTION_SLOP = 10;

/** A pull read from a browser's touch events, which go on after the browser has taken the scroll. */
export function useTouchPull() {
  const origin = useRef<{ x: number; y: number; isDownward: boolean }>(null);
  const reach = useRef(0);
  const [progress, setProgress] = useState(0);

  function setReach(distance: number) {
    reach.current = distance;
    setProgress(clamp(distance / PULL_DISTANCE, 0, 1));
  }

  function cancel() {
    origin.current = null;
    setReach(0);
  }

  const handlers = {
    onTouchStart({ touches, target, currentTarget }: TouchEvent) {
      cancel();
      const touch = touches[0];
      const isAtTop = (currentTarget.firstElementChild?.scrollTop ?? 0) <= 0;
      // What opts out of scrolling, as a drag handle does, opts out of the pull.
      const canScroll = getComputedStyle(target as Element).touchAction !== 'none';
      if (touch && isAtTop && canScroll)
        origin.current = { x: touch.pageX, y: touch.pageY, isDownward: false };
    },
    onTouchMove({ touches }: TouchEvent) {
      const touch = touches[0];
      if (!origin.current || !touch) return;
      const [across, down] = [touch.pageX - origin.current.x, touch.pageY - origin.current.y];
      if (origin.current.isDownward || down > Math.max(Math.abs(across), DIRECTION_SLOP)) {
        origin.current.isDownward = true;
        setReach(down);
      } else if (Math.hypot(across, down) > DIRECTION_SLOP * Math.SQRT2) {
        cancel();
      }
    },
    onTouchEnd() {
      if (reach.current >= PULL_DISTANCE) pull();
      cancel();
    },
    onTouchCancel: cancel,
  };

  return { progress, handlers };
}
