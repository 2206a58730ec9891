export interface NumberStyle {
  decimalSeparator: string;
  groupSeparator: string;
  /** The size of every group left of the last three digits: 2 in India, 3 elsewhere. */
  secondaryGroupSize: number;
  /** Some locales, such as Spanish, leave four-digit numbers ungrouped. */
  groupsThousands: boolean;
}

interface PhoneLocale {
  languageTag: string;
  decimalSeparator?: string | null;
  digitGroupingSeparator?: string | null;
}

/**
 * Learns the locale's style from two small samples. Hermes cannot be handed the amounts
 * themselves: its NumberFormat loses digits past a float's, and on iOS has no formatToParts.
 */
export function numberStyleOf(locale: PhoneLocale): NumberStyle {
  const [tagWithoutExtensions] = locale.languageTag.split(/-[a-z]-|@/i);
  const formatter = new Intl.NumberFormat(`${tagWithoutExtensions}-u-nu-latn`);
  const sample = formatter.format(1234567890.5).replace(/[\u061c\u200e\u200f]/g, '');
  const signs = sample.match(/\D+/g) ?? [];
  const localeDecimal = signs.pop() ?? '.';
  const style = {
    decimalSeparator: localeDecimal,
    groupSeparator: signs[0] ?? '',
    secondaryGroupSize: sample.split(/\D+/)[1]?.length ?? 3,
    groupsThousands: /\d\D\d/.test(formatter.format(1234)),
  };

  // iOS lets people choose a number format apart from their language.
  const { decimalSeparator, digitGroupingSeparator } = locale;
  const isOverridden =
    (decimalSeparator === '.' || decimalSeparator === ',') && decimalSeparator !== localeDecimal;
  return isOverridden
    ? { ...style, decimalSeparator, groupSeparator: digitGroupingSeparator ?? '' }
    : style;
}
