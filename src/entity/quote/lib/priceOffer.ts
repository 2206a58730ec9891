import { isAboveZero, type CurrencyCode, type Rates } from '~/entity/currency';
import { isNear, marketOf } from './exchange';
import { PURPOSES } from './purposes';
import type { Offer, Quote } from './quote';
import { exchangeFor, termsOf, type Terms } from './terms';
import { judge, type Verdict } from './verdict';

/** What stands between an offer and its verdict. */
export type Need = 'marketRate' | 'amount' | 'price' | 'amountAgain' | 'reading' | 'smallerFee';

export interface Price extends Terms {
  isFar: boolean;
  isFeeKnown: boolean;
  need: Need | null;
  verdict: Verdict | null;
}

/** What one of a quote's offers comes to, whatever the quote is for. */
export function priceOffer(offer: Offer, quote: Quote, rates: Rates, home: CurrencyCode): Price {
  const market = marketOf(quote, rates);
  const terms = termsOf(offer, quote, market);
  const { exchange, theirAmount, choices } = terms;
  const isFar = market !== null && exchange !== null && !isNear(exchange, market);
  const isFeeKnown = offer.fee !== '' || !PURPOSES[quote.purpose].hasFee;
  const needing = (need: Need | null) => ({ ...terms, isFar, isFeeKnown, need, verdict: null });

  if (!market) return needing('marketRate');
  if (!isAboveZero(quote.amount)) return needing('amount');
  if (offer.theirAmount && !theirAmount) return needing('amountAgain');
  if (!exchange) return needing(choices.length > 0 ? 'reading' : 'price');

  const [beforeFee, fee] = [exchangeFor(quote, theirAmount), offer.fee || 0];
  const { pay, get } = beforeFee;
  const totals =
    quote.feeCode === quote.payCode ? { pay: pay.plus(fee), get } : { pay, get: get.minus(fee) };
  if (totals.get.lt(0)) return needing('smallerFee');
  const deal = { purpose: quote.purpose, rate: exchange, beforeFee, totals };
  return { ...needing(null), verdict: judge(deal, market, home, rates[home]) };
}

export const isComplete = ({ verdict, isFeeKnown }: Price) => verdict !== null && isFeeKnown;

/** Far from the market, or better than it. */
export const isDoubtful = ({ isFar, verdict }: Price) => isFar || Boolean(verdict?.favour);
