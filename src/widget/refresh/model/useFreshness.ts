import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/shallow';
import {
  failureKind,
  freshnessOf,
  untilFreshnessChanges,
  useLastReturn,
  useRates,
  useRefresh,
} from '~/entity/rates';
import { useWords } from '~/shared/i18n';
import { isOnScreen, onPresenceChange } from '~/shared/lib/lifecycle/appState';
import { useRatesDate } from './ratesDate';

/** The rates' freshness, kept true to the clock by a timer that runs only on screen. */
function useFreshness() {
  const snapshot = useRates((state) => state.snapshot);
  const wasClockSetBack = useLastReturn(
    ({ futureDownload }) => futureDownload === snapshot.fetchedAt
  );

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

const FAILURE_LINES = { failedOffline: 'age.offline', failedError: 'age.failed' } as const;

/** The label's two lines. */
export function useFreshnessWords() {
  const { t } = useWords();
  const { kind, isStale, count, unit } = useFreshness();
  const failed = useRefresh(({ failure }) => failure && failureKind(failure));
  const date = useRatesDate();
  const age = () => t(`age.${unit}`, { count });

  const line = {
    updated: () => (count === 0 ? t('age.justNow') : t('age.updated', { age: age() })),
    old: () => t('age.old', { age: age() }),
    builtIn: () => t('age.builtIn', { date }),
    ageUnknown: () => t('age.unknown'),
  }[kind]();
  if (isStale) return { isStale, headline: t('age.warning'), detail: line };
  return {
    isStale,
    headline: line,
    detail: kind === 'updated' && failed ? t(FAILURE_LINES[failed]) : null,
  };
}
