import {
  CURRENCIES,
  Decimal,
  divide,
  divideUp,
  isAboveZero,
  significantQuotient,
  type CurrencyCode,
  type Rates,
} from '~/entity/currency';
import { decimalsOf, givenSide, type Field, type Terms } from './form';
import {
  exchangeOf,
  isLikely,
  isSameReading,
  likelyReadings,
  nearerReading,
  reversed,
  uprightReading,
  type Exchange,
  type Market,
  type Pair,
  type Reading,
} from './reading';
import { judge, type Home, type Verdict } from './verdict';

/** What stands between a form and a verdict. */
export type Need =
  'marketRate' | 'amount' | 'rate' | 'rateAboveZero' | 'likelyRate' | 'rateOrSwap' | 'reading';

/** Each field as it shows, typed or worked out, and what they come to. */
export interface QuotePrice extends Record<Field, string> {
  workedOut: Field | null;
  /** Null while the user has two to choose from. */
  reading: Reading | null;
  /** The readings on offer. With fewer than two there is no choice. */
  readings: Reading[];
  outcome: Verdict | { kind: 'needs'; need: Need };
}

/** Enough to tell a margin of a hundredth of a percent. */
const RATE_DIGITS = 6;

const needs = (need: Need) => ({ kind: 'needs', need }) as const;

function marketOf({ payCode, getCode }: Pair, rates: Rates): Market | null {
  const [pay, get] = [rates[payCode], rates[getCode]];
  return pay && get ? { payCode, getCode, pay: new Decimal(pay), get: new Decimal(get) } : null;
}

function digitsOf({ pay, get }: Exchange, { unit, per }: Reading, { payCode }: Pair) {
  const [units, price] = unit === payCode ? [pay, get] : [get, pay];
  return significantQuotient(price.times(per), units, RATE_DIGITS);
}

/** The mid-market rate as a board would write it; null where a currency has none. */
export function marketRate(pair: Pair, reading: Reading | null, rates: Rates) {
  const market = marketOf(pair, rates);
  if (!market) return null;
  const shown = reading ?? uprightReading(market, pair);
  return { reading: shown, rate: digitsOf(market, shown, pair) };
}

function fromAmounts(form: Terms, market: Market, home: Home | null) {
  const reading = uprightReading(market, form);
  const typed = [form.pay, form.get].filter(isAboveZero);
  if (typed.length < 2) return { reading, outcome: needs(typed.length === 0 ? 'amount' : 'rate') };

  const amounts = { pay: new Decimal(form.pay), get: new Decimal(form.get) };
  if (!isLikely(amounts, market)) {
    const isLikelySale = isLikely(reversed(amounts), reversed(market));
    return { reading, outcome: needs(isLikelySale ? 'rateOrSwap' : 'likelyRate') };
  }
  const upright = uprightReading(amounts, form);
  return {
    rate: digitsOf(amounts, upright, form),
    workedOut: 'rate' as const,
    reading: upright,
    outcome: judge({ amounts, rate: amounts, fee: form.fee }, market, home),
  };
}

function readRate({ rate, reading: settled }: Terms, market: Market) {
  const likely = likelyReadings(rate, market);
  if (settled) {
    const isAmong = likely.some((reading) => isSameReading(reading, settled));
    return { reading: settled, readings: isAmong ? likely : [settled, ...likely] };
  }
  if (likely.length > 1) return { reading: null, readings: likely };
  // An unlikely rate may be that of a sale, which a board can quote per 1,000 too.
  const reading =
    likely[0] ?? likelyReadings(rate, reversed(market))[0] ?? nearerReading(rate, market);
  return { reading, readings: likely };
}

function fromRate(form: Terms, market: Market, home: Home | null) {
  if (!isAboveZero(form.rate))
    return { reading: nearerReading(form.rate, market), outcome: needs('rateAboveZero') };
  const read = readRate(form, market);
  const side = givenSide(form);
  if (!read.reading) return { ...read, outcome: needs('reading') };
  if (!isAboveZero(form[side])) return { ...read, outcome: needs('amount') };

  const [rate, given] = [exchangeOf(form.rate, read.reading, form), new Decimal(form[side])];
  const workedOut = side === 'pay' ? ('get' as const) : ('pay' as const);
  const places = decimalsOf(workedOut, form);
  // What is paid rounds up, so that the whole sum arrives.
  const amounts =
    side === 'pay'
      ? { pay: given, get: divide(given.times(rate.get), rate.pay, places) }
      : { pay: divideUp(given.times(rate.pay), rate.get, places), get: given };
  return {
    ...read,
    [workedOut]: amounts[workedOut].toFixed(places),
    workedOut,
    outcome: judge({ amounts, rate, fee: form.fee }, market, home),
  };
}

export function priceQuote(form: Terms, rates: Rates, homeCode?: CurrencyCode): QuotePrice {
  const { pay, get, rate, fee } = form;
  const typed = { pay, get, rate, fee, workedOut: null, readings: [] };
  const market = marketOf(form, rates);
  if (!market) return { ...typed, reading: null, outcome: needs('marketRate') };

  const homeRate = homeCode && homeCode !== form.payCode && rates[homeCode];
  const home = homeRate ? { rate: homeRate, decimals: CURRENCIES[homeCode].decimals } : null;
  return { ...typed, ...(rate === '' ? fromAmounts : fromRate)(form, market, home) };
}
