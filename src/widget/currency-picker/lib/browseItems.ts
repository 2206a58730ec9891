import {
  currencyName,
  CURRENCY_CODES,
  REGIONS,
  type CurrencyCode,
  type Region,
} from '~/entity/currency';
import type { Language } from '~/shared/i18n';

export type Heading = Region | 'taken';

const regions = Object.keys(REGIONS) as Region[];
const inRegion = (region: Region): readonly CurrencyCode[] => REGIONS[region];

/** All 60 under their regions and by name, with those that cannot be picked last. */
export function browseItems(
  taken: readonly CurrencyCode[],
  language: Language
): (Heading | CurrencyCode)[] {
  const { compare } = new Intl.Collator(language);
  const byName = [...CURRENCY_CODES].sort((first, second) =>
    compare(currencyName(first, language), currencyName(second, language))
  );
  const headingOf = (code: CurrencyCode) =>
    taken.includes(code) ? 'taken' : regions.find((region) => inRegion(region).includes(code));
  return [...regions, 'taken' as const].flatMap((heading) => {
    const codes = byName.filter((code) => headingOf(code) === heading);
    return codes.length > 0 ? [heading, ...codes] : [];
  });
}
