import type { CurrencyCode } from '~/entity/currency';
import { SECOND } from '~/shared/consts/time';
import type { RateSnapshot } from '../model/snapshot';
import type { RefreshFailure } from './failure';

export interface ListedCodes {
  needed: readonly CurrencyCode[];
  removable: readonly CurrencyCode[];
}

/** The built-in rates bar nothing, nor do rates whose date cannot be right. */
function goesBackInTime(next: RateSnapshot, inHand: RateSnapshot) {
  const isBarring =
    inHand.source === 'network' && inHand.providerUpdatedAt * SECOND <= inHand.fetchedAt;
  return isBarring && next.providerUpdatedAt < inHand.providerUpdatedAt;
}

/** Why an answer may not replace the rates in hand, if it may not. */
export function judgeAnswer(
  answer: RateSnapshot,
  inHand: RateSnapshot,
  listed: ListedCodes
): RefreshFailure | null {
  if (goesBackInTime(answer, inHand)) return { cause: 'older' };
  // A listed currency that has no rate already must not hold up the others.
  const codes = [...new Set(listed.needed)].filter(
    (code) => inHand.rates[code] && !answer.rates[code]
  );
  if (codes.length === 0) return null;
  return {
    cause: 'missingRates',
    codes,
    isCuredByRemoval: codes.every((code) => listed.removable.includes(code)),
  };
}

/** Whether stored rates came after those in hand, as the background task's do. */
export const isLaterDownload = (stored: RateSnapshot, inHand: RateSnapshot, now: number) =>
  inHand.source === 'seed' ||
  (stored.fetchedAt > inHand.fetchedAt &&
    stored.fetchedAt <= now &&
    !goesBackInTime(stored, inHand));
