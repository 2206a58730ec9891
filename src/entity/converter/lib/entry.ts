import {
  CURRENCIES,
  editAmount,
  MAX_WHOLE_DIGITS,
  wholeDigitsOf,
  type Amount,
  type AmountKey,
  type CurrencyCode,
  type Refusal,
} from '~/entity/currency';
import { dividesByZero, lastSign, resultOf, SIGN_NAMES, type Sign, type Sum } from './sum';

export const MAX_NUMBERS = 40;

/** A share or a tip is no amount of money, so it takes its decimals in any base. */
const FACTOR_DECIMALS = 6;

export type SumKey = Sign | 'equals';

export interface SumRefusal {
  limit: 'zeroDivisor' | 'numbers' | 'resultDigits';
}

/** What the keys have made. During a sum the amount is its running result. */
export interface Entry extends Amount {
  sum: Sum | null;
}

type Change = Entry | { refusal: Refusal | SumRefusal };

export const isSumKey = (key: AmountKey | SumKey): key is SumKey =>
  [...SIGN_NAMES, 'equals'].includes(key);

const endsInFactor = (sum: Sum | null) =>
  sum !== null && ['times', 'divide'].includes(lastSign(sum));

/** The number that the next digit goes into. */
export function numberTyped(sum: Sum | null, code: CurrencyCode): Omit<Refusal, 'limit'> {
  return endsInFactor(sum)
    ? { subject: 'factor', code, decimals: FACTOR_DECIMALS }
    : { subject: sum ? 'term' : 'amount', code, decimals: CURRENCIES[code].decimals };
}

/** As in 2 × 1.250, which some price tags would mean as 2 × 1250. */
export const endsInThreeDecimals = (sum: Sum | null) =>
  endsInFactor(sum) && /^[1-9]\d*\.\d{3}$/.test(sum?.last ?? '');

export const isBelowZero = (sum: Sum, baseCode: CurrencyCode) =>
  resultOf(sum, CURRENCIES[baseCode].decimals).lt(0);

const plain = (amountText: string): Entry => ({ amountText, isSelected: false, sum: null });

/** It ends any sum, whose result is the amount already. */
export const selected = (amountText: string): Entry => ({
  amountText,
  isSelected: true,
  sum: null,
});

export function running(sum: Sum, baseCode: CurrencyCode): Entry {
  const { decimals } = CURRENCIES[baseCode];
  const result = resultOf(sum, decimals);
  const amountText = result.gt(0) ? result.toFixed(result.isInteger() ? 0 : decimals) : '0';
  return { amountText, isSelected: false, sum };
}

function withSumKey({ amountText, sum }: Entry, key: SumKey, baseCode: CurrencyCode): Change {
  if (sum && dividesByZero(sum)) return { refusal: { limit: 'zeroDivisor' } };
  if (key === 'equals') return selected(amountText);

  const steps = [...(sum?.steps ?? [])];
  // A second sign in a row replaces the first.
  const text = sum ? sum.last || steps.pop()?.text : amountText;
  if (steps.push({ text: text || '0', sign: key }) >= MAX_NUMBERS)
    return { refusal: { limit: 'numbers' } };
  return running({ steps, last: '' }, baseCode);
}

function withoutLastSign({ steps }: Sum, baseCode: CurrencyCode) {
  const [earlier, last] = [steps.slice(0, -1), steps.at(-1)?.text ?? ''];
  return earlier.length > 0 ? running({ steps: earlier, last }, baseCode) : plain(last);
}

function withAmountKey(entry: Entry, key: AmountKey, baseCode: CurrencyCode): Change {
  const { sum } = entry;
  if (key === 'backspace' && sum?.last === '') return withoutLastSign(sum, baseCode);

  const number = numberTyped(sum, baseCode);
  const edit = editAmount(sum ? plain(sum.last) : entry, key, number.decimals);
  if ('limit' in edit) return { refusal: { limit: edit.limit, ...number } };
  if (!sum || key === 'clear') return plain(edit.text);

  const next = running({ ...sum, last: edit.text }, baseCode);
  // A swap may have carried more digits than can be typed, and those may still be divided.
  const most = Math.max(MAX_WHOLE_DIGITS, wholeDigitsOf(entry.amountText));
  const isTooLong = key !== 'backspace' && wholeDigitsOf(next.amountText) > most;
  return isTooLong ? { refusal: { limit: 'resultDigits' } } : next;
}

export const withKey = (entry: Entry, key: AmountKey | SumKey, baseCode: CurrencyCode) =>
  isSumKey(key) ? withSumKey(entry, key, baseCode) : withAmountKey(entry, key, baseCode);
