import { BigNumber } from 'bignumber.js';

export const Decimal = BigNumber.clone({ ROUNDING_MODE: BigNumber.ROUND_HALF_UP });

/** Division is the only inexact step, and it rounds straight to the places wanted: just once. */
export function divide(dividend: BigNumber, divisor: BigNumber.Value, places: number) {
  Decimal.set({ DECIMAL_PLACES: places });
  return dividend.div(divisor);
}
