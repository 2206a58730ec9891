import { clsx } from 'clsx';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { spotOf } from '../../lib/touch/everyFinger';
import {
  distanceBetween,
  HOLD_TO_COPY,
  isInside,
  TAP_SLOP,
  type Spot,
} from '../../lib/touch/finger';
import { makeKeysWait } from '../../lib/touch/keyTurns';
import { admitTouch } from '../../lib/touch/strayTouch';
import { useSurfaceFingers } from '../HoldSurface';

export interface HoldAreaProps extends Omit<ViewProps, 'children'> {
  children: (isHeld: boolean) => ReactNode;
  onPress?: (spot: Spot) => void;
  /** The finger has rested long enough. */
  onHold?: () => void;
  /** It then lifts, which is when a browser opens its clipboard. Without this, it is a slow tap. */
  onHoldRelease?: () => void;
}

interface Finger {
  id: number;
  landedAt: Spot;
  isHeld: boolean;
  stopWaiting: () => void;
}

/**
 * Content within a HoldSurface that takes a tap or a hold, and that keys wait for. It follows the
 * finger that landed on it, and no other.
 */
export function HoldArea(props: HoldAreaProps) {
  const { children, onPress, onHold, onHoldRelease = onPress, className, ...viewProps } = props;
  const [phase, setPhase] = useState<'idle' | 'pressed' | 'held'>('idle');
  const viewRef = useRef<View>(null);
  const finger = useRef<Finger>(null);
  useEffect(() => () => finger.current?.stopWaiting(), []);

  function hold(own: Finger) {
    own.isHeld = true;
    own.stopWaiting();
    setPhase('held');
    onHold?.();
  }

  function follow(id: number, landedAt: Spot) {
    const [timer, letKeysThrough] = [setTimeout(() => hold(own), HOLD_TO_COPY), makeKeysWait()];
    const stopWaiting = () => [clearTimeout(timer), letKeysThrough()];
    const own = { id, landedAt, isHeld: false, stopWaiting };
    finger.current = own;
    setPhase('pressed');
  }

  function letGo(own: Finger) {
    finger.current = null;
    own.stopWaiting();
    setPhase('idle');
  }

  const isOnIt = (spot: Spot) =>
    viewRef.current !== null && isInside(spot, viewRef.current.getBoundingClientRect());

  useSurfaceFingers((event, touch) => {
    const [own, spot] = [finger.current, spotOf(touch)];
    if (own?.id === touch.id) {
      const isResting = distanceBetween(own.landedAt, spot) <= TAP_SLOP;
      if (event === 'release' && isResting) (own.isHeld ? onHoldRelease : onPress)?.(own.landedAt);
      // If its id lands again, the system has lost the finger without a word.
      if (event !== 'move' || !isResting) letGo(own);
    }
    if (event === 'land' && !finger.current && isOnIt(spot) && admitTouch(spot))
      follow(touch.id, spot);
  });

  return (
    <View
      ref={viewRef}
      className={clsx(phase === 'pressed' && 'opacity-70', className)}
      {...viewProps}>
      {children(phase === 'held')}
    </View>
  );
}
