import type { CurrencyCode } from '~/entity/currency';
import { isValidAmount } from './amount';
import { MAX_NUMBERS, numberTyped } from './entry';
import { dividesByZero, type Step, type Sum } from './sum';

/** The sum that stored steps make, or null if no keys could have made them. */
export function sumOf(steps: readonly Step[], baseCode: CurrencyCode): Sum | null {
  const isValid = ({ text }: Step, index: number) => {
    const soFar = { steps: steps.slice(0, index), last: text };
    const { decimals } = numberTyped(soFar, baseCode);
    return text !== '' && isValidAmount(text, decimals) && !dividesByZero(soFar);
  };
  const hasValidLength = steps.length > 0 && steps.length < MAX_NUMBERS;
  return hasValidLength && steps.every(isValid) ? { steps, last: '' } : null;
}
