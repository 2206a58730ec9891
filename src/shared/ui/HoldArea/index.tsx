import { clsx } from 'clsx';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { distanceBetween, HOLD_TO_COPY, TAP_SLOP, type Spot } from '../../lib/touch/finger';
import { makeKeysWait } from '../../lib/touch/keyTurns';
import { admitTouch } from '../../lib/touch/strayTouch';

export interface HoldAreaProps extends Omit<ViewProps, 'children'> {
  children: (isHeld: boolean) => ReactNode;
  onPress?: (spot: Spot) => void;
  /** The finger has rested long enough. */
  onHold?: () => void;
  /** It then lifts, which is when a browser opens its clipboard. Without this, it is a slow tap. */
  onHoldRelease?: () => void;
}

type Phase = 'idle' | 'pressed' | 'held';

const fingerOf = ({ nativeEvent: { identifier, pageX, pageY } }: GestureResponderEvent) => ({
  identifier,
  x: pageX,
  y: pageY,
});

/**
 * Content that takes a tap or a hold, and that keys wait for. A Pressable cannot tell a hold's
 * release from its cancelling, and in a browser it loses a tap that another finger overlaps.
 */
export function HoldArea(props: HoldAreaProps) {
  const { children, onPress, onHold, onHoldRelease = onPress, className, ...viewProps } = props;
  const [phase, setPhase] = useState<Phase>('idle');
  const landing = useRef<ReturnType<typeof fingerOf>>(null);
  const stopWaiting = useRef<() => void>(undefined);
  useEffect(() => () => stopWaiting.current?.(), []);

  function hold() {
    stopWaiting.current?.();
    setPhase('held');
    onHold?.();
  }

  function land(event: GestureResponderEvent) {
    if (!admitTouch(fingerOf(event))) return;
    landing.current = fingerOf(event);
    setPhase('pressed');
    const [timer, letKeysThrough] = [setTimeout(hold, HOLD_TO_COPY), makeKeysWait()];
    stopWaiting.current = () => {
      clearTimeout(timer);
      letKeysThrough();
    };
  }

  function cancel() {
    landing.current = null;
    stopWaiting.current?.();
    setPhase('idle');
  }

  function move(event: GestureResponderEvent) {
    const [start, now] = [landing.current, fingerOf(event)];
    if (start && start.identifier === now.identifier && distanceBetween(start, now) > TAP_SLOP)
      cancel();
  }

  function release() {
    if (landing.current) (phase === 'held' ? onHoldRelease : onPress)?.(landing.current);
    cancel();
  }

  return (
    <View
      className={clsx('select-none', phase === 'pressed' && 'opacity-70', className)}
      onStartShouldSetResponder={() => true}
      // A browser's own long press would take the touch away. A scroll ends it by its travel.
      onResponderTerminationRequest={() => false}
      onResponderGrant={land}
      onResponderMove={move}
      // Android counts another finger as ours too, and would hold the release back for it.
      onResponderEnd={(event) =>
        fingerOf(event).identifier === landing.current?.identifier && release()
      }
      onResponderRelease={release}
      onResponderTerminate={cancel}
      {...viewProps}>
      {children(phase === 'held')}
    </View>
  );
}
