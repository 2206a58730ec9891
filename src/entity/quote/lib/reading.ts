import { Decimal, significantQuotient, type CurrencyCode, type Rates } from '~/entity/currency';
import { compare, distanceFrom, isNear, marketOf, type Exchange, type Market } from './exchange';
import type { Pair, Reading } from './quote';

/** Enough to tell a margin of a hundredth of a percent. */
const RATE_DIGITS = 6;

export const isSameReading = (one: Reading, other: Reading | null) =>
  one.unit === other?.unit && one.per === other.per;

export const otherCode = (code: CurrencyCode, { payCode, getCode }: Pair) =>
  code === payCode ? getCode : payCode;

/** The way round in which an exchange reads 1 or more. */
export const uprightReading = ({ pay, get }: Exchange, { payCode, getCode }: Pair): Reading => ({
  unit: get.gte(pay) ? payCode : getCode,
  per: 1,
});

export function exchangeOf(rate: string, { unit, per }: Reading, { payCode }: Pair): Exchange {
  const [units, price] = [new Decimal(per), new Decimal(rate)];
  return unit === payCode ? { pay: units, get: price } : { pay: price, get: units };
}

/** The number that a board would show for an exchange. */
export function rateOf({ pay, get }: Exchange, { unit, per }: Reading, { payCode }: Pair) {
  const [units, price] = unit === payCode ? [pay, get] : [get, pay];
  return new Decimal(significantQuotient(price.times(per), units, RATE_DIGITS)).toFixed();
}

/** The readings of a board's number that are near the market, dearest first, or else the nearest. */
export function readingsOf(rate: string, market: Market) {
  const upright = uprightReading(market, market);
  const weaker = otherCode(upright.unit, market);
  const all = [upright, ...([1, 100, 1000] as const).map((per) => ({ unit: weaker, per }))].map(
    (reading) => ({ reading, ...exchangeOf(rate, reading, market) })
  );
  const near = all
    .filter((one) => isNear(one, market))
    // One for one is the same either way round, and leaves nothing to ask.
    .filter((one, _, others) => others.find((other) => compare(one, other) === 0) === one)
    .sort(compare);
  const nearest = () =>
    all.sort((one, other) => distanceFrom(market, one) - distanceFrom(market, other)).slice(0, 1);
  return (near.length > 0 ? near : nearest()).map(({ reading }) => reading);
}

/** The market rate as the board writes its own; null where a currency has none. */
export function marketRate(pair: Pair, boardsReading: Reading | null, rates: Rates) {
  const market = marketOf(pair, rates);
  if (!market) return null;
  const reading = boardsReading ?? uprightReading(market, pair);
  return { reading, rate: rateOf(market, reading, pair) };
}
