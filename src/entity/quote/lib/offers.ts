import type { Rates } from '~/entity/currency';
import { DAY } from '~/shared/consts/time';
import type { Side } from './form';
import { priceQuote } from './priceQuote';
import type { Pair, Reading } from './reading';
import type { Verdict } from './verdict';

export interface Offer extends Pair {
  rate: string;
  reading: Reading;
  fee: string;
  keptAt: number;
}

const MOST_FOR_A_PAIR = 3;

/** Either side of now, so that a clock set back a little loses no offer. */
export const isCurrent = ({ keptAt }: Offer, now: number) => Math.abs(now - keptAt) < DAY;

export const offersFor = (offers: readonly Offer[], { payCode, getCode }: Pair) =>
  offers.filter((offer) => offer.payCode === payCode && offer.getCode === getCode);

/** The amount that offers are compared on. */
interface Given {
  side: Side;
  amount: string;
}

/** What a kept offer comes to; null without an amount. */
export function priceOffer(offer: Offer, { side, amount }: Given, rates: Rates) {
  const terms = { ...offer, pay: '', get: '', [side]: amount, lastTyped: side };
  const { outcome } = priceQuote(terms, rates);
  return outcome.kind === 'needs' ? null : outcome;
}

/**
 * The loss that marks an offer as the cheapest, once there are two to compare. Beside a likely
 * rate, one that is too good to be likely may be a slip, and must not win.
 */
export function lowestLoss(verdicts: (Verdict | null)[]) {
  const priced = verdicts.filter((verdict) => verdict !== null);
  const hasLikely = priced.some(({ kind }) => kind !== 'unlikely');
  const losses = priced
    .filter(({ kind, isInFavour }) => !(hasLikely && kind === 'unlikely' && isInFavour))
    .map(({ loss }) => loss);
  return losses.length > 1 ? Math.min(...losses) : null;
}

/** Adds an offer. Where its pair already has three, the dearest of those makes room. */
export function withOffer(offers: readonly Offer[], added: Offer, given: Given, rates: Rates) {
  const rivals = offersFor(offers, added);
  const losses = rivals.map((offer) => priceOffer(offer, given, rates)?.loss ?? 0);
  const dearest = rivals.length >= MOST_FOR_A_PAIR && rivals[losses.indexOf(Math.max(...losses))];
  return [...offers.filter((offer) => offer !== dearest), added];
}
