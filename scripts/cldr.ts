// Rewrites what the app knows from Unicode's CLDR: each currency's names, symbols and countries,
// and the sign that groups its thousands at home.
import { writeFileSync } from 'node:fs';
import { z } from 'zod/v3';
import { CURRENCY_CODES, type CurrencyCode } from '../src/entity/currency/model/catalogue';
import { installData } from './installData';

const VERSION = '48.2.0';
const TARGET = 'src/entity/currency/model';
const LANGUAGES = ['en', 'ar'];

const read = installData(
  ...['cldr-core', 'cldr-numbers-full', 'cldr-localenames-full'].map((name) => `${name}@${VERSION}`)
);

const labels = z.record(z.string());

function readAt<Value>(file: string, path: string[], schema: z.ZodType<Value>) {
  return schema.parse(
    path.reduce((node, key) => z.record(z.unknown()).parse(node)[key], read(file))
  );
}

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

const usersOf = (code: CurrencyCode) =>
  Object.keys(tenders).filter((territory) =>
    tenders[territory]?.some(({ [code]: use }) => use && !use._to && use._tender !== 'false')
  );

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

function write(name: string, valueOf: (code: CurrencyCode) => unknown) {
  const lines = CURRENCY_CODES.map((code) => `  "${code}": ${JSON.stringify(valueOf(code))}`);
  writeFileSync(`${TARGET}/${name}`, `{\n${lines.join(',\n')}\n}\n`);
  console.log(`Wrote ${name} from CLDR ${VERSION}`);
}

const arabic = currenciesIn('ar');

write('cldrTerms.json', termsOf);
write('cldrArabicNames.json', (code) => z.string().parse(arabic[code]?.displayName));
write('cldrGroupSigns.json', groupSignOf);
