import { CURRENCIES, divide, type CurrencyCode, type Exact } from '~/entity/currency';
import { compare, weigh, type Exchange, type Market } from './exchange';
import { ownSide, type Purpose } from './quote';

export interface Loss {
  cost: string;
  /** The home currency, or where that has no rate, the one paid. */
  code: CurrencyCode;
  /** In the currency paid, where home is neither side. */
  costAsPaid: string | null;
  /** Of all that is paid; for a card, of the bill, as a card's own margin is. */
  percent: string;
}

export interface Verdict {
  /** All that is paid and got, with the fee. */
  totals: Exchange;
  paid: string;
  got: string;
  isSame: boolean;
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

/** An amount that was typed before its currency was corrected may have more decimals than that has. */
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

  function isAsMarket(amounts: Exchange) {
    const { paid, got } = weigh(amounts, market);
    if (divide(paid, market.pay, placesOf(getCode)).eq(amounts.get)) return true;
    return ownSide(purpose) === 'get' && divide(got, market.get, placesOf(payCode)).eq(amounts.pay);
  }

  const [{ paid, got }, rateAlone] = [weigh(totals, market), weigh(rate, market)];
  const [lost, gained] = [paid.minus(got), rateAlone.got.minus(rateAlone.paid)];
  const isSame = isAsMarket(totals);
  const isInFavour = compare(beforeFee, market) > 0 && !isAsMarket(beforeFee);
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
    percent: quotient(lost.times(100), purpose === 'card' ? got : paid, 2),
  });
  return {
    totals,
    paid: digitsOf(totals.pay, payCode),
    got: digitsOf(totals.get, getCode),
    isSame,
    favour: isInFavour ? quotient(gained.times(100), rateAlone.paid, 2) : null,
    loss: lost.gt(0) && !isSame ? loss() : null,
  };
}
