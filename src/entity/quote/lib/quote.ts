import { Decimal, type CurrencyCode } from '~/entity/currency';

export const PURPOSES = ['send', 'exact', 'sell', 'card'] as const;

export type Purpose = (typeof PURPOSES)[number];
export type Side = 'pay' | 'get';
export type Field = Side | 'rate' | 'fee';

export interface Pair {
  payCode: CurrencyCode;
  getCode: CurrencyCode;
}

/** What a board's number is the price of: 1 USD, or 1,000 INR. */
export interface Reading {
  unit: CurrencyCode;
  per: 1 | 100 | 1000;
}

/** Their rate or their amount, whichever was typed last, and a fee. */
export interface Offer {
  number: number;
  rate: string;
  /** How to read the rate, if the user has said. */
  reading: Reading | null;
  theirAmount: string;
  /** The user's own amount when theirs was typed; empty if theirs came first. */
  forAmount: string;
  /** Empty until it is answered. */
  fee: string;
}

/** What the user has typed and chosen. Nothing that is worked out is held here. */
export interface Quote extends Pair {
  id: string;
  purpose: Purpose;
  /** The user's own amount. */
  amount: string;
  feeCode: CurrencyCode;
  /** In the order that they were added. */
  offers: readonly Offer[];
  /** The number of the offer that is in the fields. */
  current: number;
  changedAt: number;
}

const OFFER_NUMBERS = [1, 2, 3];

export const blankOffer = (number: number): Offer => ({
  number,
  rate: '',
  reading: null,
  theirAmount: '',
  forAmount: '',
  fee: '',
});

export const ownSide = (purpose: Purpose): Side =>
  purpose === 'send' || purpose === 'sell' ? 'pay' : 'get';

export const theirSide = (purpose: Purpose): Side => (ownSide(purpose) === 'pay' ? 'get' : 'pay');

export const feeSide = ({ feeCode, payCode }: Quote): Side => (feeCode === payCode ? 'pay' : 'get');

export const codeOf = (side: Side, pair: Pair) => pair[`${side}Code`];

export const feeCodeOf = ({ payCode, getCode }: Pair, home: CurrencyCode) =>
  getCode === home ? home : payCode;

export const isTyped = ({ rate, theirAmount }: Offer) => rate !== '' || theirAmount !== '';

/** Their amount counts only for the sum that it was typed for. */
export const standingAmount = ({ theirAmount, forAmount }: Offer, { amount }: Quote) =>
  forAmount === '' || new Decimal(forAmount).eq(amount || 0) ? theirAmount : '';

export const currentOffer = ({ offers, current }: Quote) =>
  offers.find(({ number }) => number === current) ?? blankOffer(current);

export const canAddOffer = ({ purpose, offers }: Quote) =>
  purpose !== 'card' && offers.length < OFFER_NUMBERS.length && offers.every(isTyped);

export const withOfferChanged = (quote: Quote, change: Partial<Offer>): Quote => ({
  ...quote,
  offers: quote.offers.map((offer) =>
    offer.number === quote.current ? { ...offer, ...change } : offer
  ),
});

/** It takes the next number, or when those have run out, one that a removal freed. */
export function withNewOffer(quote: Quote): Quote {
  const taken = quote.offers.map(({ number }) => number);
  const free = OFFER_NUMBERS.filter((number) => !taken.includes(number));
  const current = free.find((number) => number > Math.max(...taken)) ?? free[0];
  return current ? { ...quote, current, offers: [...quote.offers, blankOffer(current)] } : quote;
}

export function withoutOffer(quote: Quote, removed: number): Quote {
  const offers = quote.offers.filter(({ number }) => number !== removed);
  const current = removed === quote.current ? offers.at(-1)?.number : quote.current;
  return current ? { ...quote, offers, current } : quote;
}

/** What was typed stays, but for a fee whose currency changes: 15 riyals are not 15 pounds. */
export function withCurrency(
  quote: Quote,
  side: Side,
  code: CurrencyCode,
  home: CurrencyCode
): Quote {
  if (code === quote.payCode || code === quote.getCode) return quote;
  const next = { ...quote, [`${side}Code`]: code };
  const feeCode = feeCodeOf(next, home);
  const fee = feeCode === quote.feeCode ? currentOffer(quote).fee : '';
  return withOfferChanged({ ...next, feeCode }, { reading: null, fee });
}
