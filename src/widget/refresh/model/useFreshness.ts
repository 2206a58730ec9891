import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/shallow';
import { describeFreshness, untilFreshnessChanges, useRates } from '~/entity/rates';
import { isOnScreen, onPresenceChange } from '~/shared/lib/appState';

/** The label's words, kept true to the clock by a timer that runs only on screen. */
export function useFreshness() {
  const snapshot = useRates((state) => state.snapshot);

  const followClock = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function tick() {
        clearTimeout(timer);
        if (!isOnScreen()) return;
        onTick();
        timer = setTimeout(tick, untilFreshnessChanges(snapshot, Date.now()));
      }
      tick();
      const stop = onPresenceChange(tick);
      return () => {
        stop();
        clearTimeout(timer);
      };
    },
    [snapshot]
  );

  const describe = useShallow((now: number) => describeFreshness(snapshot, now));
  return useSyncExternalStore(followClock, () => describe(Date.now()));
}
