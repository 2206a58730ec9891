import { CURRENCIES, Decimal, divide, divideUp, isAboveZero } from '~/entity/currency';
import type { Exchange, Market } from './exchange';
import {
  codeIn,
  sideOf,
  standingAmount,
  type Field,
  type Offer,
  type Quote,
  type Reading,
} from './quote';
import { exchangeOf, rateOf, readingsOf, uprightReading } from './reading';

/** An offer's fields as they show, typed or worked out. */
export interface Terms extends Record<Field, string> {
  workedOut: Field | null;
  reading: Reading | null;
  /** The readings to choose from, if there are several, and their amount by each. */
  choices: { reading: Reading; theirAmount: string }[];
  /** The rate, once it is known which way it goes. */
  exchange: Exchange | null;
}

/** The two amounts, before the fee. */
export function exchangeFor(quote: Quote, theirAmount: string): Exchange {
  const [own, theirs] = [new Decimal(quote.amount), new Decimal(theirAmount)];
  return sideOf('amount', quote) === 'pay' ? { pay: own, get: theirs } : { pay: theirs, get: own };
}

/** What is got rounds half-up. What is paid rounds up, so that the whole sum arrives. */
function theirAmountAt({ pay, get }: Exchange, quote: Quote) {
  if (!isAboveZero(quote.amount)) return '';
  const places = CURRENCIES[codeIn('theirAmount', quote)].decimals;
  const amount =
    sideOf('theirAmount', quote) === 'get'
      ? divide(get.times(quote.amount), pay, places)
      : divideUp(pay.times(quote.amount), get, places);
  return amount.toFixed(places);
}

function fromRate({ rate, reading: chosen }: Offer, quote: Quote, market: Market): Partial<Terms> {
  function readAs(reading: Reading) {
    const exchange = exchangeOf(rate, reading, quote);
    return { reading, exchange, theirAmount: theirAmountAt(exchange, quote) };
  }
  const readings = readingsOf(rate, market);
  const choices = readings.length > 1 ? readings.map(readAs) : [];
  const reading = chosen ?? (readings.length > 1 ? null : readings[0]);
  return { workedOut: 'theirAmount', choices, ...(reading && readAs(reading)) };
}

function fromAmounts(exchange: Exchange, quote: Quote): Partial<Terms> {
  const reading = uprightReading(exchange, quote);
  return { workedOut: 'rate', exchange, reading, rate: rateOf(exchange, reading, quote) };
}

export function termsOf(offer: Offer, quote: Quote, market: Market | null): Terms {
  const [{ amount }, { rate, fee }] = [quote, offer];
  const theirAmount = standingAmount(offer, quote);
  const typed: Terms = {
    amount,
    theirAmount,
    rate,
    fee,
    workedOut: null,
    reading: null,
    choices: [],
    exchange: null,
  };
  if (market && isAboveZero(rate)) return { ...typed, ...fromRate(offer, quote, market) };
  if (!isAboveZero(amount) || !isAboveZero(theirAmount)) return typed;
  return { ...typed, ...fromAmounts(exchangeFor(quote, theirAmount), quote) };
}
