import { CURRENCIES } from '~/entity/currency';
import {
  codeOf,
  currentOffer,
  ownSide,
  standingAmount,
  theirSide,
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
  /** It has not been left since it was started. */
  isNew: boolean;
}

const RATE_DECIMALS = 12;

export const canChangeCurrency = ({ isNew, quote }: QuoteForm) =>
  isNew && quote.offers.length === 1;

/** What kind of number a field takes. */
export function numberIn(field: Field, quote: Quote) {
  if (field === 'rate')
    return { subject: 'rate' as const, code: quote.getCode, decimals: RATE_DECIMALS };
  const code = field === 'fee' ? quote.feeCode : codeOf(field, quote);
  return { subject: 'amount' as const, code, decimals: CURRENCIES[code].decimals };
}

/** Where the Next key leads; null where it is Done. */
export function nextField({ quote, active }: QuoteForm): Field | null {
  const { purpose } = quote;
  const [isCard, offer] = [purpose === 'card', currentOffer(quote)];
  if (active === ownSide(purpose)) return isCard || offer.theirAmount ? theirSide(purpose) : 'rate';
  if (isCard) return active === 'rate' || standingAmount(offer, quote) ? null : 'rate';
  return active === 'fee' ? null : 'fee';
}

/** The quote with new text in the field that is being typed. */
export function withText({ quote, active, isSelected }: QuoteForm, text: string): Quote {
  const { amount, purpose } = quote;
  if (active === 'fee') return withOfferChanged(quote, { fee: text });
  if (active === 'rate')
    return withOfferChanged(quote, { rate: text, reading: null, theirAmount: '' });
  if (active === theirSide(purpose))
    return withOfferChanged(quote, {
      rate: '',
      reading: null,
      theirAmount: text,
      forAmount: amount,
    });
  // Their amount, if it came first, is for the sum that was typed next and not for any after that.
  const offers = quote.offers.map((offer) =>
    isSelected ? { ...offer, forAmount: offer.forAmount || amount } : offer
  );
  return { ...quote, amount: text, offers };
}
