import { clsx } from 'clsx';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { distanceBetween, HOLD_TO_COPY, TAP_SLOP } from '../../lib/touch/finger';
import { admitTouch } from '../../lib/touch/strayTouch';

export interface HoldAreaProps extends Omit<ViewProps, 'children'> {
  children: (isHeld: boolean) => ReactNode;
  onPress?: () => void;
  /** The finger has rested long enough. */
  onHold: () => void;
  /** It then lifts, which is when a browser opens its clipboard. */
  onHoldRelease: () => void;
}

type Phase = 'idle' | 'pressed' | 'held';

const fingerOf = ({ nativeEvent: { identifier, pageX, pageY } }: GestureResponderEvent) => ({
  identifier,
  x: pageX,
  y: pageY,
});

/** Content that takes a tap or a hold. A Pressable cannot tell a hold's release from its cancelling. */
export function HoldArea(props: HoldAreaProps) {
  const { children, onPress, onHold, onHoldRelease, className, ...viewProps } = props;
  const [phase, setPhase] = useState<Phase>('idle');
  const landing = useRef<ReturnType<typeof fingerOf>>(null);
  const holding = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(holding.current), []);

  function land(event: GestureResponderEvent) {
    if (!admitTouch(fingerOf(event))) return;
    landing.current = fingerOf(event);
    setPhase('pressed');
    holding.current = setTimeout(() => {
      setPhase('held');
      onHold();
    }, HOLD_TO_COPY);
  }

  function cancel() {
    landing.current = null;
    clearTimeout(holding.current);
    setPhase('idle');
  }

  function move(event: GestureResponderEvent) {
    const [start, now] = [landing.current, fingerOf(event)];
    if (start && start.identifier === now.identifier && distanceBetween(start, now) > TAP_SLOP)
      cancel();
  }

  function release() {
    if (landing.current) (phase === 'held' ? onHoldRelease : onPress)?.();
    cancel();
  }

  return (
    <View
      className={clsx('select-none', phase === 'pressed' && 'opacity-80', className)}
      onStartShouldSetResponder={() => true}
      // A browser's own long press would take the touch away. A scroll ends it by its travel.
      onResponderTerminationRequest={() => false}
      onResponderGrant={land}
      onResponderMove={move}
      onResponderRelease={release}
      onResponderTerminate={cancel}
      {...viewProps}>
      {children(phase === 'held')}
    </View>
  );
}
