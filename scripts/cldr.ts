// Rewrites what the app knows from Unicode's CLDR: each currency's names, symbols, countries and
// cities, the sign that groups its thousands at home, and the countries that use none of the 60.
import { writeFileSync } from 'node:fs';
import { z } from 'zod/v3';
import {
  CURRENCY_CODES,
  isCurrencyCode,
  type CurrencyCode,
} from '../src/entity/currency/model/catalogue';
import { citiesOf } from './cldrCities';
import { labels, readAt, VERSION } from './readCldr';

const TARGET = 'src/entity/currency/model';
const LANGUAGES = ['en', 'ar'];

const currenciesIn = (language: string) =>
  readAt(
    `cldr-numbers-full/main/${language}/currencies.json`,
    ['main', language, 'numbers', 'currencies'],
    z.record(labels)
  );

const territoriesIn = (language: string) =>
  readAt(
    `cldr-localenames-full/main/${language}/territories.json`,
    ['main', language, 'localeDisplayNames', 'territories'],
    labels
  );

const tenders = readAt(
  'cldr-core/supplemental/currencyData.json',
  ['supplemental', 'currencyData', 'region'],
  z.record(z.array(z.record(labels)))
);

const currenciesOf = (territory: string) =>
  (tenders[territory] ?? [])
    .flatMap((uses) => Object.entries(uses))
    .filter(([, use]) => !use._to && use._tender !== 'false')
    .map(([code]) => code);

const usersOf = (code: CurrencyCode) =>
  Object.keys(tenders).filter((territory) => currenciesOf(territory).includes(code));

/** A label with its short, narrow, plural and other forms, whose keys extend its own. */
const formsOf = (table: Record<string, string> = {}, key: string) =>
  Object.entries(table).flatMap(([name, label]) =>
    name === key || name.startsWith(`${key}-`) ? [label] : []
  );

const tables = LANGUAGES.map((language) => ({
  currencies: currenciesIn(language),
  territories: territoriesIn(language),
}));

function termsOf(code: CurrencyCode) {
  const terms = tables.flatMap(({ currencies, territories }) => [
    ...formsOf(currencies[code], 'displayName'),
    ...formsOf(currencies[code], 'symbol'),
    ...usersOf(code).flatMap((territory) => formsOf(territories, territory)),
  ]);
  const byLetters = new Map(terms.map((term) => [term.toLowerCase(), term.replace(/\u200f/g, '')]));
  return [...byLetters.values()].filter((term) => term !== code);
}

const territories = readAt(
  'cldr-core/supplemental/territoryInfo.json',
  ['supplemental', 'territoryInfo'],
  z.record(z.object({ _population: z.coerce.number() }))
);

const likelyLocales = readAt(
  'cldr-core/supplemental/likelySubtags.json',
  ['supplemental', 'likelySubtags'],
  labels
);

const locales = readAt(
  'cldr-core/availableLocales.json',
  ['availableLocales', 'full'],
  z.array(z.string())
);

/** As the main language writes it in the most populous country that uses the currency. */
function groupSignOf(code: CurrencyCode) {
  const populationOf = (territory: string) => territories[territory]?._population ?? 0;
  const [country] = usersOf(code).sort((one, other) => populationOf(other) - populationOf(one));
  const [language = ''] = (likelyLocales[`und-${country}`] ?? 'en').split('-');
  const locale = locales.find((name) => name === `${language}-${country}`) ?? language;
  const symbols = readAt(
    `cldr-numbers-full/main/${locale}/numbers.json`,
    ['main', locale, 'numbers', 'symbols-numberSystem-latn'],
    labels
  );
  return symbols.currencyGroup ?? symbols.group;
}

const otherCountries = Object.keys(tenders).filter((territory) => {
  const codes = currenciesOf(territory);
  return codes.length > 0 && !codes.some(isCurrencyCode);
});

function describeOther(country: string) {
  const [en, ar] = tables.map(
    ({ territories }) => territories[`${country}-alt-short`] ?? territories[country]
  );
  const codes = currenciesOf(country);
  const terms = tables
    .flatMap(({ currencies, territories }) => [
      ...formsOf(territories, country),
      ...codes.flatMap((code) => currencies[code]?.displayName ?? []),
    ])
    .filter((term) => term !== en && term !== ar);
  return { name: { en, ar }, terms, codes, cities: citiesOf(country) };
}

function write<Key>(name: string, keys: readonly Key[], valueOf: (key: Key) => unknown) {
  const lines = keys.map((key) => `  "${key}": ${JSON.stringify(valueOf(key))}`);
  writeFileSync(`${TARGET}/${name}`, `{\n${lines.join(',\n')}\n}\n`);
  console.log(`Wrote ${name} from CLDR ${VERSION}`);
}

const arabic = currenciesIn('ar');

write('cldrTerms.json', CURRENCY_CODES, termsOf);
write('cldrCities.json', CURRENCY_CODES, (code) => usersOf(code).flatMap(citiesOf));
write('cldrArabicNames.json', CURRENCY_CODES, (code) =>
  z.string().parse(arabic[code]?.displayName)
);
write('cldrGroupSigns.json', CURRENCY_CODES, groupSignOf);
write('cldrOtherCountries.json', otherCountries, describeOther);
