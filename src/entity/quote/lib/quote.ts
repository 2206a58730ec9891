import { Decimal, type CurrencyCode } from '~/entity/currency';
import { PURPOSES, type Purpose, type Side } from './purposes';

type AmountField = 'amount' | 'theirAmount';
export type Field = AmountField | 'rate' | 'fee';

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
  /** The user's own amount when theirs was typed. */
  forAmount: string;
  /** Empty while it is unknown. */
  fee: string;
}

/** What the user has typed and chosen. Nothing that is worked out is held here. */
export interface Quote extends Pair {
  id: string;
  purpose: Purpose;
  /** The user's own amount. */
  amount: string;
  feeCode: CurrencyCode;
  /** In the order of their numbers. */
  offers: readonly Offer[];
  /** The number of the offer that is in the fields. */
  current: number;
  changedAt: number;
}

export const NO_PRICE = { rate: '', reading: null, theirAmount: '', forAmount: '' };

export const blankOffer = (number: number): Offer => ({ number, ...NO_PRICE, fee: '' });

export const sideOf = (field: AmountField, { purpose }: Quote) =>
  PURPOSES[purpose][field === 'amount' ? 'ownSide' : 'theirSide'];

export const codeOf = (side: Side, pair: Pair) => pair[`${side}Code`];

/** The currency that a field is in. A rate has none. */
export const codeIn = (field: AmountField | 'fee', quote: Quote) =>
  field === 'fee' ? quote.feeCode : codeOf(sideOf(field, quote), quote);

export const feeCodeOf = ({ payCode, getCode }: Pair, home: CurrencyCode) =>
  getCode === home ? home : payCode;

/** Their amount counts only for the sum that it was typed for. */
export const standingAmount = ({ theirAmount, forAmount }: Offer, { amount }: Quote) =>
  new Decimal(forAmount || 0).eq(amount || 0) ? theirAmount : '';

export const currentOffer = ({ offers, current }: Quote) =>
  offers.find(({ number }) => number === current) ?? blankOffer(current);

export const withOfferChanged = (quote: Quote, change: Partial<Offer>): Quote => ({
  ...quote,
  offers: quote.offers.map((offer) =>
    offer.number === quote.current ? { ...offer, ...change } : offer
  ),
});

export function withNewOffer(quote: Quote): Quote {
  const current = (quote.offers.at(-1)?.number ?? 0) + 1;
  return { ...quote, current, offers: [...quote.offers, blankOffer(current)] };
}

export function withoutOffer(quote: Quote, removed: number): Quote {
  const offers = quote.offers.filter(({ number }) => number !== removed);
  const current = removed === quote.current ? offers.at(-1)?.number : quote.current;
  return current ? { ...quote, offers, current } : quote;
}
