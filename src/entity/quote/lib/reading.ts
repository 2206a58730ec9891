import { Decimal, divide, type CurrencyCode, type Exact } from '~/entity/currency';

export interface Pair {
  payCode: CurrencyCode;
  getCode: CurrencyCode;
}

/** What a board's number is the price of: 1 USD, or 1,000 INR. */
export interface Reading {
  unit: CurrencyCode;
  per: 1 | 100 | 1000;
}

/** A rate with no direction to mistake: so much paid for so much got. */
export interface Exchange {
  pay: Exact;
  get: Exact;
}

/** A pair of currencies, and what a dollar buys of each. */
export type Market = Pair & Exchange;

// As shares of what mid-market gives. A larger gain is nearly always a mistake or an old rate.
const LEAST_LIKELY = 0.75;
const MOST_LIKELY = 1.03;

/** Far finer than any percentage shown, for ranking alone. */
const RANKING_PLACES = 15;

export function exchangeOf(rate: string, { unit, per }: Reading, { payCode }: Pair): Exchange {
  const [units, price] = [new Decimal(per), new Decimal(rate)];
  return unit === payCode ? { pay: units, get: price } : { pay: price, get: units };
}

/** Both sides at mid-market in one unit, so that comparing them takes no division. */
export const weigh = ({ pay, get }: Exchange, market: Exchange) => ({
  paid: pay.times(market.get),
  got: get.times(market.pay),
});

export function isLikely(exchange: Exchange, market: Exchange) {
  const { paid, got } = weigh(exchange, market);
  return got.gte(paid.times(LEAST_LIKELY)) && got.lte(paid.times(MOST_LIKELY));
}

/** The share of what is paid that is lost, and below zero for a gain. */
export function lossOf(exchange: Exchange, market: Exchange) {
  const { paid, got } = weigh(exchange, market);
  return divide(paid.minus(got), paid, RANKING_PLACES).toNumber();
}

export const isSameReading = (one: Reading, other: Reading) =>
  one.unit === other.unit && one.per === other.per;

export const otherCode = (code: CurrencyCode, { payCode, getCode }: Pair) =>
  code === payCode ? getCode : payCode;

/** The way round in which an exchange reads 1 or more. */
export const uprightReading = ({ pay, get }: Exchange, { payCode, getCode }: Pair): Reading => ({
  unit: get.gte(pay) ? payCode : getCode,
  per: 1,
});

/** The way round that puts a number nearer to mid-market: the one on its side of 1. */
export function nearerReading(rate: string, market: Market): Reading {
  const { unit } = uprightReading(market, market);
  return { unit: Number(rate) >= 1 ? unit : otherCode(unit, market), per: 1 };
}

/** The same exchange or market, as the other party sees it. */
export const reversed = <Deal extends Exchange & Partial<Pair>>(deal: Deal): Deal => ({
  ...deal,
  pay: deal.get,
  get: deal.pay,
  payCode: deal.getCode,
  getCode: deal.payCode,
});

/** The likely ways to read the number on a board. */
export function likelyReadings(rate: string, market: Market) {
  const upright = uprightReading(market, market);
  const weaker = otherCode(upright.unit, market);
  const likely = (...readings: Reading[]) =>
    readings.filter((reading) => isLikely(exchangeOf(rate, reading, market), market));
  const loss = (reading: Reading) => lossOf(exchangeOf(rate, reading, market), market);

  // One for one is the same either way round.
  const plain = new Decimal(rate).eq(1)
    ? likely(upright)
    : likely(upright, { unit: weaker, per: 1 });
  // 30.1 is a poor rate in taka per dirham, and a usual one in dirhams per 1,000 taka. So a bulk
  // reading is offered too where it is the nearer, or where the plain one would be called a gain.
  const bulk = likely({ unit: weaker, per: 100 }, { unit: weaker, per: 1000 }).filter((reading) =>
    plain.every((other) => loss(other) < 0 || Math.abs(loss(reading)) < loss(other))
  );
  return [...plain, ...bulk];
}
