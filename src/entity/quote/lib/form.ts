import { CURRENCIES } from '~/entity/currency';
import { PURPOSES } from './purposes';
import {
  codeIn,
  currentOffer,
  NO_PRICE,
  standingAmount,
  withOfferChanged,
  type Field,
  type Quote,
} from './quote';

/** A quote while it is on screen. */
export interface QuoteForm {
  quote: Quote;
  /** The field that the keypad edits; null while the keypad is away. */
  active: Field | null;
  /** Whether its next digit replaces it. */
  isSelected: boolean;
}

const RATE_DECIMALS = 12;

/** What kind of number a field takes. */
export function numberIn(field: Field, quote: Quote) {
  if (field === 'rate')
    return { subject: 'rate' as const, code: quote.getCode, decimals: RATE_DECIMALS };
  const code = codeIn(field, quote);
  return { subject: 'amount' as const, code, decimals: CURRENCIES[code].decimals };
}

/** The field in which the current offer's price was typed, or is to be. */
export const priceFieldOf = (quote: Quote) =>
  currentOffer(quote).theirAmount ? 'theirAmount' : PURPOSES[quote.purpose].priceField;

/** Where the typing goes on in the current offer: at the fee if it lacks only that. */
export function fieldToResume(quote: Quote): Field {
  const offer = currentOffer(quote);
  const hasPrice = offer.rate || standingAmount(offer, quote);
  return hasPrice && offer.fee === '' ? 'fee' : priceFieldOf(quote);
}

/** Where the Next key leads; null where it is Done. */
export function nextField({ quote, active }: QuoteForm): Field | null {
  if (active === 'amount') return priceFieldOf(quote);
  if (PURPOSES[quote.purpose].hasFee) return active === 'fee' ? null : 'fee';
  return active === 'rate' || standingAmount(currentOffer(quote), quote) ? null : 'rate';
}

/** A rate and their amount each take the other's place. */
export function withText(quote: Quote, field: Field, text: string): Quote {
  if (field === 'amount') return { ...quote, amount: text };
  if (field === 'fee') return withOfferChanged(quote, { fee: text });
  return withOfferChanged(quote, { ...NO_PRICE, [field]: text, forAmount: quote.amount });
}
