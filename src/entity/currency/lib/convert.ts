import { CURRENCIES, type CurrencyCode } from '../model/catalogue';
import { Decimal, divide, significantQuotient } from './decimal';

/** Units of each currency that one US dollar buys. */
export type Rates = Partial<Record<CurrencyCode, number>>;

const UNIT_RATE_DIGITS = 4;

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
  const plain = convert('1', base, target, rates);
  if (!baseRate || !targetRate || /[1-9].*\d/.test(plain ?? '')) return plain;
  return significantQuotient(new Decimal(targetRate), new Decimal(baseRate), UNIT_RATE_DIGITS);
}
