import { CURRENCIES, divide, type Exact } from '~/entity/currency';
import { isLikely, lossOf, weigh, type Exchange, type Market } from './reading';

export interface Verdict {
  kind: 'cost' | 'same' | 'better' | 'unlikely';
  /** In the currency paid, and as a percentage of all that is paid. Neither has a sign. */
  cost: string;
  percent: string;
  /** The cost in the home currency, where that is another. */
  homeCost: string | null;
  /** All that is paid, where there is a fee. */
  total: string | null;
  /** How far the rate alone lies from mid-market, as a percentage, and which way. */
  gap: string;
  isInFavour: boolean;
  /** Lower for a cheaper offer. */
  loss: number;
}

export interface Home {
  rate: number;
  decimals: number;
}

const quotient = (dividend: Exact, divisor: Exact, places: number) =>
  divide(dividend, divisor, places).toFixed(places);

const percentApart = ({ paid, got }: ReturnType<typeof weigh>) =>
  quotient(paid.minus(got).abs().times(100), paid, 2);

interface Deal {
  amounts: Exchange;
  rate: Exchange;
  fee: string;
}

/** The cost is all that is paid, less what is got valued at mid-market. */
export function judge({ amounts, rate, fee }: Deal, market: Market, home: Home | null): Verdict {
  const payPlaces = CURRENCIES[market.payCode].decimals;
  const whole = { pay: amounts.pay.plus(fee || 0), get: amounts.get };
  const [deal, rateAlone] = [weigh(whole, market), weigh(rate, market)];
  const difference = deal.paid.minus(deal.got).abs();
  const [cost, percent] = [quotient(difference, market.get, payPlaces), percentApart(deal)];

  const atMarket = divide(deal.paid, market.pay, CURRENCIES[market.getCode].decimals);
  const isSame = atMarket.eq(amounts.get) || (Number(cost) === 0 && Number(percent) === 0);

  const side = deal.got.gt(deal.paid) ? 'better' : 'cost';
  const likelyKind = isSame ? 'same' : side;
  const kind = isLikely(rate, market) ? likelyKind : 'unlikely';

  return {
    kind,
    cost,
    percent,
    homeCost:
      home && quotient(difference.times(home.rate), market.get.times(market.pay), home.decimals),
    total: whole.pay.eq(amounts.pay) ? null : whole.pay.toFixed(payPlaces),
    gap: percentApart(rateAlone),
    isInFavour: kind !== 'same' && rateAlone.got.gt(rateAlone.paid),
    loss: lossOf(whole, market),
  };
}
