import type { CurrencyCode } from '~/entity/currency';
import { SECOND } from '~/shared/consts/time';
import { SEED } from '../model/seed';
import { pickRates, type RateSnapshot } from '../model/snapshot';
import { RatesError } from './failure';

export interface ListedCodes {
  needed: readonly CurrencyCode[];
  removable: readonly CurrencyCode[];
}

/** Wide enough for a sudden tenfold devaluation. */
const GREATEST_DRIFT = 50;

/** The built-in rate is the yardstick, because no bad answer can move it. */
function isNearBuiltIn(rate: unknown, code: CurrencyCode, factor: number) {
  const builtIn = Number(SEED.rates[code]);
  return typeof rate === 'number' && rate >= builtIn / factor && rate <= builtIn * factor;
}

/** An answer's valid rates. It throws if the dollar or the pegged riyal shows it wrong throughout. */
export function validRates(table: Record<string, unknown>) {
  const { USD = 1, QAR = SEED.rates.QAR } = table;
  if (USD !== 1 || !isNearBuiltIn(QAR, 'QAR', 3))
    throw new RatesError({ cause: 'implausible' }, JSON.stringify({ USD, QAR }));
  return pickRates(table, (rate, code) => isNearBuiltIn(rate, code, GREATEST_DRIFT));
}

/** Only a download counts, and only if its date can be right: not after it, nor after the present. */
export const goesBackInTime = (next: RateSnapshot, inHand: RateSnapshot, now: number) =>
  inHand.source === 'network' &&
  inHand.providerUpdatedAt * SECOND <= Math.min(inHand.fetchedAt, now) &&
  next.providerUpdatedAt < inHand.providerUpdatedAt;

/** Gives the answer back, or throws if it may not replace the rates in hand. */
export function checkAnswer(answer: RateSnapshot, inHand: RateSnapshot, listed: ListedCodes) {
  if (goesBackInTime(answer, inHand, answer.fetchedAt)) {
    const dates = `dated ${answer.providerUpdatedAt}, before ${inHand.providerUpdatedAt}`;
    throw new RatesError({ cause: 'older' }, dates);
  }
  // A listed currency that has no rate already must not hold up the others.
  const codes = [...new Set(listed.needed)].filter(
    (code) => inHand.rates[code] && !answer.rates[code]
  );
  if (codes.length === 0) return answer;
  const isCuredByRemoval = codes.every((code) => listed.removable.includes(code));
  throw new RatesError({ cause: 'missingRates', codes, isCuredByRemoval }, codes.join(' '));
}
