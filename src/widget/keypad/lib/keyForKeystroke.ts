import type { Digit, NumberStyle } from '~/entity/currency';
import type { KeyName } from './keyGrid';

const DIGIT_SETS = ['0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'];
const DECIMAL_SIGNS = ['.', ',', '٫'];

const NAMED_KEYS = new Map<string, KeyName>([
  ['Backspace', 'backspace'],
  ['Escape', 'clear'],
  ['+', 'plus'],
  ['-', 'minus'],
  ['*', 'times'],
  ['×', 'times'],
  ['x', 'times'],
  ['X', 'times'],
  ['/', 'divide'],
  ['÷', 'divide'],
  ['=', 'equals'],
  ['Enter', 'equals'],
]);

export type Keystroke = KeyName | 'groupingSign';

/** The keypad key that a physical key stands for. */
export function keyForKeystroke(
  { key, code }: { key: string; code: string },
  { groupSeparator }: NumberStyle
): Keystroke | null {
  // "1,000" is a thousand in Doha and one in Berlin, so the locale's grouping sign is no key.
  if (DECIMAL_SIGNS.includes(key)) {
    return key !== groupSeparator || code === 'NumpadDecimal' ? 'decimal' : 'groupingSign';
  }
  const digit = Math.max(...DIGIT_SETS.map((digits) => [...digits].indexOf(key)));
  return digit < 0 ? (NAMED_KEYS.get(key) ?? null) : (String(digit) as Digit);
}
