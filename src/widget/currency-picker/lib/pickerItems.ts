import {
  CURRENCY_CODES,
  currencyName,
  REGIONS,
  searchCurrencies,
  suggestionsFor,
  type CurrencyCode,
  type Region,
} from '~/entity/currency';
import { getWords, type Language } from '~/shared/i18n';

/** Why a currency cannot be picked: it is on the list, or is the other side of a quote. */
export type TakenAs = 'taken' | 'otherSide';

type Heading = Region | TakenAs | 'own' | 'near';

export type Item = Heading | CurrencyCode | 'noMatch';

const section = (heading: Heading, codes: readonly CurrencyCode[]): Item[] =>
  codes.length > 0 ? [heading, ...codes] : [];

export interface SearchResult {
  items: Item[];
  /** With no match and nothing to offer, what there is to say. */
  advice?: string;
}

export function searchItems(query: string): SearchResult {
  const { t, language } = getWords();
  const { codes, otherCountry } = searchCurrencies(query);
  if (codes.length > 0) return { items: codes };
  if (otherCountry) {
    const facts = { country: otherCountry[language], total: CURRENCY_CODES.length };
    return { items: ['noMatch'], advice: t('picker.notCarried', facts) };
  }
  const near = suggestionsFor(query);
  if (near.length > 0) return { items: ['noMatch', 'near', ...near] };
  return { items: ['noMatch'], advice: t('picker.tryCountry') };
}

/** All 60: the user's own in their order, the rest by region and name, and the taken last. */
export function browseItems(
  { own, taken }: Record<'own' | 'taken', readonly CurrencyCode[]>,
  takenAs: TakenAs,
  language: Language
) {
  const { compare } = new Intl.Collator(language);
  const byName = (codes: readonly CurrencyCode[]) =>
    [...codes].sort((one, other) =>
      compare(currencyName(one, language), currencyName(other, language))
    );
  const isUnlisted = (code: CurrencyCode) => !own.includes(code) && !taken.includes(code);
  return [
    ...section('own', own),
    ...(Object.keys(REGIONS) as Region[]).flatMap((region) =>
      section(region, byName(REGIONS[region]).filter(isUnlisted))
    ),
    ...section(takenAs, byName(taken)),
  ];
}
