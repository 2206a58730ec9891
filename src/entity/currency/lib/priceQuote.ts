import { CURRENCIES, type CurrencyCode } from '../model/catalogue';
import type { Rates } from './convert';
import { Decimal, divide } from './decimal';

/** An exchange house's offer, with its numbers as typed. */
export interface Quote {
  base: CurrencyCode;
  target: CurrencyCode;
  amount: string;
  /** Paid in the base, on top of the amount. */
  fee: string;
  rate: string;
  /** Whether the rate is of one target in the base, rather than of one base in the target. */
  isFlipped: boolean;
}

export type QuotePrice =
  | { missing: 'noAmount' | 'noOffer' | 'zeroOffer' }
  | { missing: 'noRate'; code: CurrencyCode }
  | {
      missing: null;
      arrives: string;
      /** What all that was paid would buy at the mid-market rate. */
      market: string;
      /** In the base, and as a percentage of all that was paid. Neither has a sign. */
      cost: string;
      percent: string;
      isBetter: boolean;
      isFarFromMarket: boolean;
    };

const FAR_FROM_MARKET = 0.2;

/** The cost is all that was paid, less what arrives valued at the mid-market rate. */
export function priceQuote({ base, target, isFlipped, ...typed }: Quote, rates: Rates): QuotePrice {
  const [baseRate, targetRate] = [rates[base], rates[target]];
  if (!baseRate || !targetRate) return { missing: 'noRate', code: baseRate ? target : base };
  const [amount, rate] = [new Decimal(typed.amount || 0), new Decimal(typed.rate || 0)];
  if (amount.isZero()) return { missing: 'noAmount' };
  if (rate.isZero()) return { missing: typed.rate === '' ? 'noOffer' : 'zeroOffer' };

  const [basePlaces, places] = [CURRENCIES[base].decimals, CURRENCIES[target].decimals];
  const arrives = isFlipped ? divide(amount, rate, places) : amount.times(rate).dp(places);
  // Both sides are multiplied up to a common unit, so that each result needs only one division.
  const paid = amount.plus(typed.fee || 0).times(targetRate);
  const lost = paid.minus(arrives.times(baseRate));
  const cost = divide(lost.abs(), targetRate, basePlaces);
  const percent = divide(lost.abs().times(100), paid, 2);
  const [fromRate, toRate] = isFlipped ? [targetRate, baseRate] : [baseRate, targetRate];

  return {
    missing: null,
    arrives: arrives.toFixed(places),
    market: divide(paid, baseRate, places).toFixed(places),
    cost: cost.toFixed(basePlaces),
    percent: percent.toFixed(2),
    isBetter: lost.isNegative() && !(cost.isZero() && percent.isZero()),
    isFarFromMarket: rate
      .times(fromRate)
      .minus(toRate)
      .abs()
      .gt(new Decimal(toRate).times(FAR_FROM_MARKET)),
  };
}
