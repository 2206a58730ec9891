function toFraction(decimal) {
  const [whole, fraction = ''] = String(decimal).split('.');
  return [BigInt(whole + fraction), 10n ** BigInt(fraction.length)];
}

/** The oracle: whole-number fractions and half-up rounding, sharing nothing with the app. */
export function exactValue(amount, baseRate, targetRate, places) {
  const [[a, aUnit], [b, bUnit], [t, tUnit]] = [amount, baseRate, targetRate].map(toFraction);
  const numerator = a * t * bUnit * 10n ** BigInt(places);
  const denominator = aUnit * tUnit * b;
  const digits = String((2n * numerator + denominator) / (2n * denominator)).padStart(
    places + 1,
    '0'
  );
  return places === 0 ? digits : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
}
