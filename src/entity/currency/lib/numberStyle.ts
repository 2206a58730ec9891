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

const PLAIN_STYLE: NumberStyle = {
  decimalSeparator: '.',
  groupSeparator: ',',
  secondaryGroupSize: 3,
  groupsThousands: true,
};

const GROUP_SIGN = /^[.,'’\s]?$/;

/**
 * Learns a locale's style from two small samples. Hermes cannot be handed the amounts themselves:
 * its NumberFormat loses digits past a float's, and on iOS cannot be asked for the digits 0–9.
 */
function sampleStyle(languageTag: string): NumberStyle {
  const formatter = new Intl.NumberFormat(languageTag);
  const sample = formatter.format(1234567890.5).replace(/[\u061c\u200e\u200f]/g, '');
  const [, groupSeparator, group, decimalSeparator] =
    /^1(\D)(\d{2,3})\1[\d\D]*890([.,])5$/.exec(sample) ?? [];
  if (!groupSeparator || !group || !decimalSeparator) return PLAIN_STYLE;
  return {
    decimalSeparator,
    groupSeparator,
    secondaryGroupSize: group.length,
    groupsThousands: formatter.format(1234).includes(groupSeparator),
  };
}

function styleOfTag(languageTag: string) {
  try {
    return sampleStyle(languageTag);
  } catch {
    // Intl refuses tags that phones do report, such as "en_US".
    return PLAIN_STYLE;
  }
}

export function numberStyleOf(locale: PhoneLocale): NumberStyle {
  const style = styleOfTag(locale.languageTag);
  // iOS lets people choose a number format apart from their language.
  const { decimalSeparator, digitGroupingSeparator } = locale;
  const isPointOrComma = decimalSeparator === '.' || decimalSeparator === ',';
  if (!isPointOrComma || decimalSeparator === style.decimalSeparator) return style;

  const named = digitGroupingSeparator ?? style.decimalSeparator;
  const isUsable = GROUP_SIGN.test(named) && named !== decimalSeparator;
  return { ...style, decimalSeparator, groupSeparator: isUsable ? named : style.decimalSeparator };
}
