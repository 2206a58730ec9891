export const DEFAULT_AMOUNT = '100';
export const MAX_WHOLE_DIGITS = 12;

export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type AmountKey = Digit | 'decimal' | 'backspace' | 'clear';
export type Refusal = 'wholeDigits' | 'decimals' | 'secondDecimalSign';

export interface Amount {
  /** Digits and at most one ".", whatever the locale. Empty shows as 0. */
  amountText: string;
  /** A selected amount is replaced by the next digit or decimal key. */
  isSelected: boolean;
}

type Edit = { text: string } | { refusal: Refusal };

export function editAmount(amount: Amount, key: AmountKey, decimals: number): Edit {
  if (key === 'clear') return { text: '' };
  if (key === 'backspace') return { text: amount.amountText.slice(0, -1) };

  const text = amount.isSelected ? '' : amount.amountText;
  const [whole = '', fraction] = text.split('.');
  if (key === 'decimal') {
    if (decimals === 0) return { refusal: 'decimals' };
    return fraction === undefined ? { text: `${whole || '0'}.` } : { refusal: 'secondDecimalSign' };
  }
  if (fraction !== undefined) {
    return fraction.length < decimals ? { text: text + key } : { refusal: 'decimals' };
  }
  if (whole.length >= MAX_WHOLE_DIGITS) return { refusal: 'wholeDigits' };
  return { text: whole === '0' ? key : whole + key };
}

/**
 * Price tags in Turkey and Indonesia group thousands with a dot. Where a refused third decimal
 * would have completed such a price, this is the whole number that was meant.
 */
export const groupedPrice = (text: string, key: AmountKey) =>
  /^[1-9]\d{0,2}\.\d{3}$/.test(text + key) ? (text + key).replace('.', '') : null;

/** Whether keys and swaps could have produced this text. A swap may carry more than 12 digits. */
export function isValidAmount(text: string, decimals: number) {
  const [whole = '', fraction, ...extra] = text.split('.');
  const hasValidFraction =
    fraction === undefined ||
    (decimals > 0 && fraction.length <= decimals && /^\d*$/.test(fraction));
  return text === '' || (/^(0|[1-9]\d{0,39})$/.test(whole) && hasValidFraction && !extra.length);
}
