import type { AmountKey, Digit, NumberStyle } from '~/entity/currency';

const DIGIT_SETS = ['0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'];
const DECIMAL_SIGNS = ['.', ',', '٫'];

/** The keypad key that a physical key stands for. */
export function keyForKeystroke(
  { key, code }: { key: string; code: string },
  { groupSeparator }: NumberStyle
): AmountKey | null {
  if (key === 'Backspace') return 'backspace';
  if (key === 'Escape') return 'clear';
  // "1,000" is a thousand in Doha and one in Berlin, so the locale's grouping sign is skipped.
  if (DECIMAL_SIGNS.includes(key)) {
    return key !== groupSeparator || code === 'NumpadDecimal' ? 'decimal' : null;
  }
  const digit = Math.max(...DIGIT_SETS.map((digits) => [...digits].indexOf(key)));
  return digit < 0 ? null : (String(digit) as Digit);
}
