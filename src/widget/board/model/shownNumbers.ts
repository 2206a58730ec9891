import { amountIn } from '~/entity/converter';
import { formatAmount, unitRate, type CurrencyCode } from '~/entity/currency';
import type { Conversion } from './useConversion';

/** The amount in a currency, or null without a rate. */
export function showAmount(code: CurrencyCode, conversion: Conversion) {
  const digits = amountIn(code, conversion, conversion.rates);
  return digits === null ? null : formatAmount(digits, conversion.style);
}

/** What one unit of the base buys, or null without a rate. */
export function showUnitRate(code: CurrencyCode, { baseCode, rates, style }: Pricing) {
  const digits = unitRate(baseCode, code, rates);
  return digits === null ? null : formatAmount(digits, style);
}

type Pricing = Pick<Conversion, 'baseCode' | 'rates' | 'style'>;
