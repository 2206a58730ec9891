import { BigNumber } from 'bignumber.js';

/** Its own `div` always rounds to a whole number. For decimals, use `divide`. */
export const Decimal = BigNumber.clone({
  DECIMAL_PLACES: 0,
  ROUNDING_MODE: BigNumber.ROUND_HALF_UP,
});

export type Exact = BigNumber;

/** Division is the only inexact step, and it rounds straight to the places wanted: just once. */
export const divide = (dividend: Exact, divisor: BigNumber.Value, places: number) =>
  dividend.shiftedBy(places).div(divisor).shiftedBy(-places);

/** The least number of so many places that is not below the quotient. */
export function divideUp(dividend: Exact, divisor: BigNumber.Value, places: number) {
  const nearest = divide(dividend, divisor, places);
  return nearest.times(divisor).lt(dividend) ? nearest.plus(`1e-${places}`) : nearest;
}

const exponentOf = (value: Exact) => value.e ?? 0;

/** A quotient to so many significant digits, as plain digits. */
export function significantQuotient(dividend: Exact, divisor: Exact, digits: number) {
  const gap = exponentOf(dividend) - exponentOf(divisor);
  const exponent = dividend.shiftedBy(-gap).lt(divisor) ? gap - 1 : gap;
  const quotient = divide(dividend.shiftedBy(-exponent), divisor, digits - 1).shiftedBy(exponent);
  // Rounding can carry into a new leading digit, as in 0.0099996 to 0.01000.
  return quotient.toFixed(Math.max(digits - 1 - exponentOf(quotient), 0));
}
