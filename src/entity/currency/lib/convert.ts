import { BigNumber } from 'bignumber.js';
import { CURRENCIES, type CurrencyCode } from '../model/catalogue';

/** Units of each currency that one US dollar buys. */
export type Rates = Partial<Record<CurrencyCode, number>>;

const UNIT_RATE_DIGITS = 4;

const Decimal = BigNumber.clone({ ROUNDING_MODE: BigNumber.ROUND_HALF_UP });

/** Division is the only inexact step, and it rounds straight to the places wanted: just once. */
function divide(dividend: BigNumber, divisor: number, places: number) {
  Decimal.set({ DECIMAL_PLACES: places });
  return dividend.div(divisor);
}

const exponentOf = (value: BigNumber) => value.e ?? 0;

/** The amount in the target's decimals, as plain digits; null when either rate is missing. */
export function convert(amount: string, base: CurrencyCode, target: CurrencyCode, rates: Rates) {
  const [baseRate, targetRate] = [rates[base], rates[target]];
  if (!baseRate || !targetRate) return null;
  const { decimals } = CURRENCIES[target];
  return divide(new Decimal(amount || 0).times(targetRate), baseRate, decimals).toFixed(decimals);
}

/** What one unit of the base buys, with more decimals wherever the target's own would blur it. */
export function unitRate(base: CurrencyCode, target: CurrencyCode, rates: Rates) {
  const [baseRate, targetRate] = [rates[base], rates[target]];
  if (!baseRate || !targetRate) return null;
  const dividend = new Decimal(targetRate);
  const { decimals } = CURRENCIES[target];
  const plain = divide(dividend, baseRate, decimals);
  if (plain.shiftedBy(decimals).gte(10)) return plain.toFixed(decimals);

  const gap = exponentOf(dividend) - exponentOf(new Decimal(baseRate));
  const exponent = dividend.shiftedBy(-gap).lt(baseRate) ? gap - 1 : gap;
  const precise = divide(dividend, baseRate, UNIT_RATE_DIGITS - 1 - exponent);
  // Rounding can carry into a new leading digit, as in 0.0099996 to 0.01000.
  return precise.toFixed(UNIT_RATE_DIGITS - 1 - exponentOf(precise));
}
