import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/shallow';
import {
  freshnessOf,
  isOfflineFailure,
  publishedAt,
  untilFreshnessChanges,
  useRates,
  useRefresh,
} from '~/entity/rates';
import { isOnScreen, onPresenceChange } from '~/shared/lib/appState';

/** The rates' freshness, kept true to the clock by a timer that runs only on screen. */
function useFreshness() {
  const snapshot = useRates((state) => state.snapshot);
  const wasClockSetBack = useRefresh(({ futureDownload }) => futureDownload === snapshot.fetchedAt);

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

  const freshnessAt = useShallow((now: number) => freshnessOf(snapshot, now, wasClockSetBack));
  return useSyncExternalStore(followClock, () => freshnessAt(Date.now()));
}

/** The rates' date as published, in UTC: west of Greenwich the local date would be a day early. */
export function useRatesDate() {
  const moment = useRates(({ snapshot }) => publishedAt(snapshot));
  return new Date(moment).toUTCString().replace(/^\w+, 0?| [\d:]+ GMT$/g, '');
}

const WARNING = 'Rates may be out of date';

/** The label's two lines. */
export function useFreshnessWords() {
  const { kind, isStale, count, unit } = useFreshness();
  const isOffline = useRefresh(({ outcome }) => isOfflineFailure(outcome?.failure));
  const builtIn = `Built-in rates from ${useRatesDate()}`;
  const age = count === 0 ? 'just now' : `${count} ${unit}${count === 1 ? '' : 's'} ago`;

  if (kind === 'updated')
    return { isStale, headline: `Updated ${age}`, detail: isOffline ? 'Offline' : null };
  if (!isStale) return { isStale, headline: builtIn, detail: null };
  const details = { builtIn, old: `Rates from ${age}`, ageUnknown: "Check this phone's date" };
  return { isStale, headline: WARNING, detail: details[kind] };
}
