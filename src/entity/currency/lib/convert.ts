import type { BigNumber } from 'bignumber.js';
import { CURRENCIES, type CurrencyCode } from '../model/catalogue';
import { Decimal, divide } from './decimal';

/** Units of each currency that one US dollar buys. */
export type Rates = Partial<Record<CurrencyCode, number>>;

const UNIT_RATE_DIGITS = 4;

const exponentOf = (value: BigNumber) => value.e ?? 0;

/** The amount in the target's decimals, as plain digits; null when either rate is missing. */
export function convert(amount: string, base: CurrencyCode, target: CurrencyCode, rates: Rates) {
  const [baseRate, targetRate] = [rates[base], rates[target]];
  if (!baseRate || !targetRate) return null;
  const { decimals } = CURRENCIES[target];
  return divide(new Decimal(amount || 0).times(targetRate), baseRate, decimals).toFixed(decimals);
}

/** What one unit of the base buys, to so many significant digits. */
export function significantRate(
  base: CurrencyCode,
  target: CurrencyCode,
  rates: Rates,
  digits: number
) {
  const [baseRate, targetRate] = [rates[base], rates[target]];
  if (!baseRate || !targetRate) return null;
  const dividend = new Decimal(targetRate);
  const gap = exponentOf(dividend) - exponentOf(new Decimal(baseRate));
  const exponent = dividend.shiftedBy(-gap).lt(baseRate) ? gap - 1 : gap;
  const rate = divide(dividend.shiftedBy(-exponent), baseRate, digits - 1).shiftedBy(exponent);
  // Rounding can carry into a new leading digit, as in 0.0099996 to 0.01000.
  return rate.toFixed(Math.max(digits - 1 - exponentOf(rate), 0));
}

/** What one unit of the base buys, with more decimals wherever the target's own would blur it. */
export function unitRate(base: CurrencyCode, target: CurrencyCode, rates: Rates) {
  const plain = convert('1', base, target, rates);
  const hasTwoDigits = plain !== null && /[1-9].*\d/.test(plain);
  return hasTwoDigits ? plain : significantRate(base, target, rates, UNIT_RATE_DIGITS);
}
