import { CURRENCIES, CURRENCY_CODES, type CurrencyCode } from '~/entity/currency';
import { SECOND } from '~/shared/consts/time';
import { SEED } from '../model/seed';
import { isPositive, pickRates, type RateSnapshot } from '../model/snapshot';
import { RatesError } from './failure';

export interface ListedCodes {
  needed: readonly CurrencyCode[];
  removable: readonly CurrencyCode[];
}

/** How many times off a rate must be to be wrong. A broken peg and a tenfold devaluation pass. */
const DRIFT_BOUNDS = { gulf: 2, other: 50 };

/** One or two currencies can collapse. When this many seem to, the table is at fault. */
const TOO_MANY_WRONG = 3;

/** A provider may drop a currency or two. When this many are missing, no row is to blame. */
const TOO_MANY_MISSING = 10;

/** The built-in rate is the yardstick, because no bad answer can move it. */
function isNearBuiltIn(rate: unknown, code: CurrencyCode) {
  const builtIn = Number(SEED.rates[code]);
  const bound = CURRENCIES[code].isGcc ? DRIFT_BOUNDS.gulf : DRIFT_BOUNDS.other;
  return typeof rate === 'number' && rate > builtIn / bound && rate < builtIn * bound;
}

/** An answer's valid rates. It throws if the table is wrong throughout. */
export function validRates(table: Record<string, unknown>) {
  const { USD = 1 } = table;
  if (USD !== 1) throw new RatesError({ cause: 'implausible' }, `USD is ${JSON.stringify(USD)}`);
  const valid = pickRates(table, isNearBuiltIn);
  const wrong = CURRENCY_CODES.filter((code) => isPositive(table[code]) && !valid[code]);
  if (wrong.length >= TOO_MANY_WRONG)
    throw new RatesError({ cause: 'implausible' }, wrong.join(' '));
  return valid;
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
  const missing = CURRENCY_CODES.filter((code) => !answer.rates[code]).length;
  if (missing >= TOO_MANY_MISSING)
    throw new RatesError({ cause: 'incomplete' }, `${missing} missing`);
  const isCuredByRemoval = codes.every((code) => listed.removable.includes(code));
  throw new RatesError({ cause: 'missingRates', codes, isCuredByRemoval }, codes.join(' '));
}
