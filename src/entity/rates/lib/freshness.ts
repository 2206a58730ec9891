import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { DAY, HOUR, MINUTE, SECOND } from '~/shared/consts/time';
import type { RateSnapshot } from '../model/snapshot';

export interface Freshness {
  isStale: boolean;
  headline: string;
  detail: string | null;
}

function ago(age: number) {
  if (age < MINUTE) return 'just now';
  const unit = age < HOUR ? 'minute' : age < 2 * DAY ? 'hour' : 'day';
  return formatDistanceStrict(0, age, { unit, roundingMethod: 'floor', addSuffix: true });
}

/** The date as published, in UTC: west of Greenwich the local date would be a day early. */
const publishedDate = (moment: number) =>
  new Date(moment).toUTCString().replace(/^\w+, 0?| [\d:]+ GMT$/g, '');

/** The label counts from the download, and the warning from the provider's own date. */
export function describeFreshness(snapshot: RateSnapshot, now: number): Freshness {
  const publishedAt = snapshot.providerUpdatedAt * SECOND;
  const builtIn =
    snapshot.source === 'seed' ? `Built-in rates from ${publishedDate(publishedAt)}` : null;
  if (now - publishedAt > DAY) {
    const detail = builtIn ?? `Rates from ${ago(now - publishedAt)}`;
    return { isStale: true, headline: 'Rates may be out of date', detail };
  }
  const headline = builtIn ?? `Updated ${ago(now - snapshot.fetchedAt)}`;
  return { isStale: false, headline, detail: null };
}

/** The wait until the words can next change: a whole minute on either clock. */
export function untilFreshnessChanges(snapshot: RateSnapshot, now: number) {
  const untilNextMinute = (since: number) =>
    MINUTE - ((((now - since) % MINUTE) + MINUTE) % MINUTE);
  // The warning starts just after a whole day, not at it.
  const warningClock = snapshot.providerUpdatedAt * SECOND + 1;
  return Math.min(untilNextMinute(snapshot.fetchedAt), untilNextMinute(warningClock));
}
