import type { CurrencyCode } from '../model/catalogue';

export const MAX_WHOLE_DIGITS = 12;

export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type AmountKey = Digit | '000' | 'decimal' | 'backspace' | 'clear';
export type Limit = 'wholeDigits' | 'decimals' | 'secondDecimalSign';

export interface Amount {
  /** Digits and at most one ".", whatever the locale. Empty shows as 0. */
  amountText: string;
  /** A selected amount is replaced by the next digit or decimal key. */
  isSelected: boolean;
}

/** The limit that a key met, and the number that it was typed into. */
export interface Refusal {
  limit: Limit;
  /** Within a sum, a number after + or − is a term, and one after × or ÷ a factor. */
  subject: 'amount' | 'term' | 'factor' | 'rate';
  code: CurrencyCode;
  decimals: number;
}

interface AcceptedKey {
  takeBack: () => void;
  /** The currency of a price whose last three decimals could be a group of thousands. */
  mayBeGroupedIn?: CurrencyCode;
}

export type KeyResult<Why = Refusal> = { refusal: Why } | AcceptedKey;

type Edit = { text: string } | { limit: Limit };

export function editAmount(amount: Amount, key: AmountKey, decimals: number): Edit {
  if (key === 'clear') return { text: '' };
  if (key === 'backspace') return { text: amount.amountText.slice(0, -1) };

  const text = amount.isSelected ? '' : amount.amountText;
  const [whole = '', fraction] = text.split('.');
  if (key === 'decimal') {
    if (decimals === 0) return { limit: 'decimals' };
    return fraction === undefined ? { text: `${whole || '0'}.` } : { limit: 'secondDecimalSign' };
  }
  // Three zeros go in together or not at all.
  if (fraction !== undefined) {
    return fraction.length + key.length <= decimals ? { text: text + key } : { limit: 'decimals' };
  }
  const digits = (whole + key).replace(/^0+(?=\d)/, '');
  return digits.length > MAX_WHOLE_DIGITS ? { limit: 'wholeDigits' } : { text: digits };
}

export const wholeDigitsOf = (text: string) => text.replace(/\..*/, '').length;

export const isAboveZero = (text: string) => /[1-9]/.test(text);
