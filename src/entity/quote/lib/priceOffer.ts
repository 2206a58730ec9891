import {
  CURRENCIES,
  Decimal,
  divide,
  divideUp,
  isAboveZero,
  type CurrencyCode,
  type Rates,
} from '~/entity/currency';
import { isNear, marketOf, type Exchange, type Market } from './exchange';
import {
  codeOf,
  feeSide,
  ownSide,
  standingAmount,
  theirSide,
  type Field,
  type Offer,
  type Pair,
  type Quote,
  type Reading,
} from './quote';
import { exchangeOf, rateOf, readingsOf, uprightReading } from './reading';
import { judge, type Verdict } from './verdict';

/** What stands between an offer and its verdict. */
export type Need =
  'marketRate' | 'amount' | 'offer' | 'theirAmountAgain' | 'reading' | 'fee' | 'smallerFee';

/** Each field as it shows, typed or worked out, and what they come to. */
export interface Price extends Record<Field, string> {
  workedOut: Field | null;
  reading: Reading | null;
  /** The readings to choose from, if there are several, and their amount by each. */
  choices: { reading: Reading; theirAmount: string }[];
  isFar: boolean;
  need: Need | null;
  verdict: Verdict | null;
}

/** An offer's rate and amount, before the fee. */
interface Terms extends Pick<Price, 'rate' | 'workedOut' | 'reading' | 'choices'> {
  theirAmount: string;
  exchange: Exchange | null;
}

const NO_TERMS: Terms = {
  rate: '',
  theirAmount: '',
  workedOut: null,
  reading: null,
  choices: [],
  exchange: null,
};

const bySide = ({ purpose, amount }: Quote, theirAmount: string) =>
  ownSide(purpose) === 'pay'
    ? { pay: amount, get: theirAmount }
    : { pay: theirAmount, get: amount };

function exchangeFor(quote: Quote, theirAmount: string): Exchange {
  const { pay, get } = bySide(quote, theirAmount);
  return { pay: new Decimal(pay), get: new Decimal(get) };
}

/** What is got rounds half-up. What is paid rounds up, so that the whole sum arrives. */
function theirAmountAt({ pay, get }: Exchange, quote: Quote) {
  if (!isAboveZero(quote.amount)) return '';
  const side = theirSide(quote.purpose);
  const places = CURRENCIES[codeOf(side, quote)].decimals;
  const amount =
    side === 'get'
      ? divide(get.times(quote.amount), pay, places)
      : divideUp(pay.times(quote.amount), get, places);
  return amount.toFixed(places);
}

function termsOfRate({ rate, reading: chosen }: Offer, quote: Quote, market: Market): Terms {
  if (!isAboveZero(rate)) return { ...NO_TERMS, rate };
  function readAs(reading: Reading) {
    const exchange = exchangeOf(rate, reading, quote);
    return { reading, exchange, theirAmount: theirAmountAt(exchange, quote) };
  }
  const readings = readingsOf(rate, market);
  const choices = readings.length > 1 ? readings.map(readAs) : [];
  const reading = chosen ?? (readings.length > 1 ? null : readings[0]);
  return {
    ...NO_TERMS,
    rate,
    choices,
    workedOut: theirSide(quote.purpose),
    ...(reading && readAs(reading)),
  };
}

function termsOfAmount(offer: Offer, quote: Quote): Terms {
  const theirAmount = standingAmount(offer, quote);
  if (!isAboveZero(theirAmount) || !isAboveZero(quote.amount)) return { ...NO_TERMS, theirAmount };
  const exchange = exchangeFor(quote, theirAmount);
  const reading = uprightReading(exchange, quote);
  const rate = rateOf(exchange, reading, quote);
  return { ...NO_TERMS, theirAmount, exchange, reading, rate, workedOut: 'rate' };
}

function needOf(offer: Offer, quote: Quote, terms: Terms): Need | null {
  if (!isAboveZero(quote.amount)) return 'amount';
  if (offer.theirAmount && !terms.theirAmount) return 'theirAmountAgain';
  if (!terms.exchange) return terms.choices.length > 0 ? 'reading' : 'offer';
  const earlier = quote.offers.slice(0, quote.offers.indexOf(offer));
  return offer.fee === '' && earlier.some(({ fee }) => isAboveZero(fee)) ? 'fee' : null;
}

/** What one of a quote's offers comes to, whatever the quote is for. */
export function priceOffer(offer: Offer, quote: Quote, rates: Rates, home: CurrencyCode): Price {
  const market = marketOf(quote, rates);
  const terms = market
    ? (offer.rate ? termsOfRate : termsOfAmount)(offer, quote, market)
    : { ...NO_TERMS, ...offer };
  const { exchange, theirAmount, rate, workedOut, reading, choices } = terms;
  const isFar = market !== null && exchange !== null && !isNear(exchange, market);
  const fields = { ...bySide(quote, theirAmount), rate, fee: offer.fee };
  const need = market ? needOf(offer, quote, terms) : 'marketRate';
  const price: Price = { ...fields, workedOut, reading, choices, isFar, need, verdict: null };
  if (need || !market || !exchange) return price;

  const [beforeFee, fee] = [exchangeFor(quote, theirAmount), offer.fee || 0];
  const { pay, get } = beforeFee;
  const totals =
    feeSide(quote) === 'pay' ? { pay: pay.plus(fee), get } : { pay, get: get.minus(fee) };
  if (totals.get.lt(0)) return { ...price, need: 'smallerFee' };
  const deal = { purpose: quote.purpose, rate: exchange, beforeFee, totals };
  return { ...price, verdict: judge(deal, market, home, rates[home]) };
}

/** Far from the market, or better than it. */
export const isDoubtful = ({ isFar, verdict }: Price) => isFar || Boolean(verdict?.favour);

/** The market rate as the board writes its own; null where a currency has none. */
export function marketRate(pair: Pair, boardsReading: Reading | null, rates: Rates) {
  const market = marketOf(pair, rates);
  if (!market) return null;
  const reading = boardsReading ?? uprightReading(market, pair);
  return { reading, rate: rateOf(market, reading, pair) };
}
