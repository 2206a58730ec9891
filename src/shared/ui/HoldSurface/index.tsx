import { createContext, use, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { isCoasting } from '../../lib/touch/coasting';
import { everyFinger, type FingerListener } from '../../lib/touch/everyFinger';

const Listeners = createContext(new Set<FingerListener>());

/** Hears every finger on the surface around this component. */
export function useSurfaceFingers(listener: FingerListener) {
  const listeners = use(Listeners);
  const onFinger = useEffectEvent(listener);
  useEffect(() => {
    const own: FingerListener = (event, touch) => onFinger(event, touch);
    listeners.add(own);
    return () => void listeners.delete(own);
  }, [listeners]);
}

interface HoldSurfaceProps extends Pick<ViewProps, 'children'> {
  /** It holds a scroll view, which tells `noteScroll` of its moves. */
  hasScroll?: boolean;
}

/**
 * Takes the touches for the HoldAreas within it. It goes around a scroll view, since inside one iOS
 * can report a finger's landing and then nothing more.
 */
export function HoldSurface({ hasScroll, children }: HoldSurfaceProps) {
  const [listeners] = useState(() => new Set<FingerListener>());
  const gesture = useMemo(
    () =>
      everyFinger((event, touch) => {
        if (event === 'land' && hasScroll && isCoasting()) return;
        for (const listener of [...listeners]) listener(event, touch);
      }),
    [listeners, hasScroll]
  );
  return (
    <Listeners value={listeners}>
      <GestureDetector gesture={gesture} touchAction={hasScroll ? 'pan-y' : 'none'}>
        <View collapsable={false} className="flex-1">
          {children}
        </View>
      </GestureDetector>
    </Listeners>
  );
}
