import { Decimal } from '~/entity/currency';

export const DEFAULT_AMOUNT = '100';

/** Whether keys and swaps could have produced this text. A swap may carry more than 12 digits. */
export function isValidAmount(text: string, decimals: number) {
  const [whole = '', fraction, ...extra] = text.split('.');
  const hasValidFraction =
    fraction === undefined ||
    (decimals > 0 && fraction.length <= decimals && /^\d*$/.test(fraction));
  return text === '' || (/^(0|[1-9]\d{0,39})$/.test(whole) && hasValidFraction && !extra.length);
}

/** As it was typed, unless it has to be rounded, half-up, to have so few decimals. */
export const withinDecimals = (text: string, decimals: number) =>
  isValidAmount(text, decimals) ? text : new Decimal(text).toFixed(decimals);
