// The oracle: whole-number fractions and half-up rounding, sharing nothing with the app.

export function fraction(decimal) {
  const [whole, decimals = ''] = String(decimal).split('.');
  return [BigInt(whole + decimals), 10n ** BigInt(decimals.length)];
}

export const times = ([a, b], [c, d]) => [a * c, b * d];
export const over = ([a, b], [c, d]) => [a * d, b * c];
export const plus = ([a, b], [c, d]) => [a * d + c * b, b * d];
export const minus = (first, [c, d]) => plus(first, [-c, d]);

/** The fraction's size, without its sign. */
export function rounded([numerator, denominator], places) {
  const scaled = (numerator < 0n ? -numerator : numerator) * 10n ** BigInt(places);
  const digits = String((2n * scaled + denominator) / (2n * denominator)).padStart(places + 1, '0');
  return places === 0 ? digits : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

export const roundedUp = ([numerator, denominator], places) => {
  const scale = 10n ** BigInt(places);
  return rounded([(numerator * scale + denominator - 1n) / denominator, scale], places);
};

export const isBelow = ([a, b], [c, d]) => a * d < c * b;

export const exactValue = (amount, baseRate, targetRate, places) =>
  rounded(over(times(fraction(amount), fraction(targetRate)), fraction(baseRate)), places);
