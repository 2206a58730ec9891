import { Decimal, type Exact, type Rates } from '~/entity/currency';
import type { Pair } from './quote';

/** A rate with no direction to mistake: so much paid for so much got. */
export interface Exchange {
  pay: Exact;
  get: Exact;
}

/** A pair of currencies, and what a dollar buys of each. */
export type Market = Pair & Exchange;

// As shares of what the market gives.
const LEAST_NEAR = 0.75;
const MOST_NEAR = 1.15;

export function marketOf({ payCode, getCode }: Pair, rates: Rates): Market | null {
  const [pay, get] = [rates[payCode], rates[getCode]];
  return pay && get ? { payCode, getCode, pay: new Decimal(pay), get: new Decimal(get) } : null;
}

/** Both sides at the market rate in one unit, so that comparing them takes no division. */
export const weigh = ({ pay, get }: Exchange, market: Exchange) => ({
  paid: pay.times(market.get),
  got: get.times(market.pay),
});

/** Above zero if the first gets more for each unit paid, so it sorts the dearest first. */
export function compare(one: Exchange, other: Exchange) {
  const { paid, got } = weigh(one, other);
  return got.comparedTo(paid) ?? 0;
}

export function isNear(exchange: Exchange, market: Exchange) {
  const { paid, got } = weigh(exchange, market);
  return got.gte(paid.times(LEAST_NEAR)) && got.lte(paid.times(MOST_NEAR));
}

/** For ranking alone. Half of what the market gives is as far from it as double. */
export function distanceFrom(market: Exchange, exchange: Exchange) {
  const { paid, got } = weigh(exchange, market);
  return Math.abs(Math.log(got.toNumber() / paid.toNumber()));
}
