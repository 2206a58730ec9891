import { DAY, HOUR, MINUTE, SECOND } from '~/shared/consts/time';
import { isWithin } from '~/shared/lib/numbers/isWithin';
import type { RateSnapshot } from '../model/snapshot';

/** Clocks are corrected by this much in everyday use. */
const CLOCK_TOLERANCE = 5 * MINUTE;

export interface Freshness {
  kind: 'updated' | 'old' | 'ageUnknown' | 'builtIn';
  isStale: boolean;
  /** The age in whole units: of the download when updated, and of the rates when old. */
  count: number;
  unit: 'minute' | 'hour' | 'day';
}

/** Rates are never younger than their download, whatever date they carry. */
export const publishedAt = ({ providerUpdatedAt, fetchedAt }: RateSnapshot) =>
  Math.min(providerUpdatedAt * SECOND, fetchedAt);

export const isAgeUnknown = ({ fetchedAt }: RateSnapshot, now: number) =>
  fetchedAt - now > CLOCK_TOLERANCE;

/** Whether a return should refresh. `futureDownload` is a download once seen ahead of the clock. */
export const isDue = ({ fetchedAt }: RateSnapshot, futureDownload: number | null, now: number) =>
  !isWithin(HOUR, fetchedAt, now) || fetchedAt === futureDownload;

function inWholeUnits(age: number): Pick<Freshness, 'count' | 'unit'> {
  if (age < HOUR) return { count: Math.max(Math.floor(age / MINUTE), 0), unit: 'minute' };
  if (age < 2 * DAY) return { count: Math.floor(age / HOUR), unit: 'hour' };
  return { count: Math.floor(age / DAY), unit: 'day' };
}

/**
 * The label counts from the download, and the warning from the provider's own date. Once the clock
 * has been seen before the download, its catching up makes the rates no younger.
 */
export function freshnessOf(
  snapshot: RateSnapshot,
  now: number,
  wasClockSetBack = false
): Freshness {
  const age = now - publishedAt(snapshot);
  const isUnknown = wasClockSetBack || isAgeUnknown(snapshot, now);
  const isStale = age > DAY || isUnknown;
  if (snapshot.source === 'seed') return { kind: 'builtIn', isStale, ...inWholeUnits(0) };
  if (age > DAY) return { kind: 'old', isStale, ...inWholeUnits(age) };
  return {
    kind: isUnknown ? 'ageUnknown' : 'updated',
    isStale,
    ...inWholeUnits(now - snapshot.fetchedAt),
  };
}

/** The wait until the freshness can next change: a whole minute on either clock. */
export function untilFreshnessChanges(snapshot: RateSnapshot, now: number) {
  const untilNextMinute = (since: number) =>
    MINUTE - ((((now - since) % MINUTE) + MINUTE) % MINUTE);
  // The warning starts just after a whole day, not at it.
  return Math.min(untilNextMinute(snapshot.fetchedAt), untilNextMinute(publishedAt(snapshot) + 1));
}
