import { CURRENCIES, divide, isAboveZero, type CurrencyCode, type Exact } from '~/entity/currency';
import { compare, weigh, type Exchange, type Market } from './exchange';
import { PURPOSES, type Purpose } from './purposes';

export interface Loss {
  cost: string;
  /** The home currency, or where that has no rate, the one paid. */
  code: CurrencyCode;
  /** In the currency paid, where home is neither side. */
  costAsPaid: string | null;
  percent: string;
}

/** With neither a favour nor a loss, it is the same as the market. */
export interface Verdict {
  /** All that is paid and got, with the fee. */
  totals: Exchange;
  paid: string;
  got: string;
  /** By what percentage the rate alone is in the user's favour, if it is. */
  favour: string | null;
  loss: Loss | null;
}

interface Deal extends Record<'rate' | 'beforeFee' | 'totals', Exchange> {
  purpose: Purpose;
}

const placesOf = (code: CurrencyCode) => CURRENCIES[code].decimals;

const quotient = (dividend: Exact, divisor: Exact, places: number) =>
  divide(dividend, divisor, places).toFixed(places);

/** Release 1.3.0 could store an amount with more decimals than its currency has. */
const digitsOf = (amount: Exact, code: CurrencyCode) =>
  amount.toFixed(Math.max(placesOf(code), amount.decimalPlaces() ?? 0));

/** The loss is all that is paid less all that is got, at the market rate. It is never a gain. */
export function judge(
  { purpose, rate, beforeFee, totals }: Deal,
  market: Market,
  home: CurrencyCode,
  homeRate: number | undefined
): Verdict {
  const { payCode, getCode } = market;
  const { ownSide, percentOf } = PURPOSES[purpose];

  function isAsMarket(amounts: Exchange) {
    const { paid, got } = weigh(amounts, market);
    if (divide(paid, market.pay, placesOf(getCode)).eq(amounts.get)) return true;
    return ownSide === 'get' && divide(got, market.get, placesOf(payCode)).eq(amounts.pay);
  }

  const [{ paid, got }, rateAlone] = [weigh(totals, market), weigh(rate, market)];
  const [lost, gained] = [paid.minus(got), rateAlone.got.minus(rateAlone.paid)];
  const percent = quotient(lost.times(100), percentOf === 'pay' ? paid : got, 2);
  const favour = quotient(gained.times(100), rateAlone.paid, 2);
  // What shows as 0.00% is neither.
  const isLoss = lost.gt(0) && !isAsMarket(totals) && isAboveZero(percent);
  const isFavour = compare(beforeFee, market) > 0 && !isAsMarket(beforeFee) && isAboveZero(favour);
  const code = homeRate ? home : payCode;
  const loss = () => ({
    code,
    cost: quotient(
      lost.times(homeRate ?? market.pay),
      market.get.times(market.pay),
      placesOf(code)
    ),
    costAsPaid:
      code === payCode || code === getCode ? null : quotient(lost, market.get, placesOf(payCode)),
    percent,
  });
  return {
    totals,
    paid: digitsOf(totals.pay, payCode),
    got: digitsOf(totals.get, getCode),
    favour: isFavour ? favour : null,
    loss: isLoss ? loss() : null,
  };
}
