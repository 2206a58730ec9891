import type { Language } from '~/shared/i18n';
import type { CurrencyCode } from '../model/catalogue';
import { CARRIED, OTHER_COUNTRIES, OTHER_COUNTRIES_LINES, type Entry } from './searchIndex';
import { beginning, wholeTerm, wholeWord, type Test } from './searchLines';
import { stemOf, withoutArticle, withoutFillers, withoutTitles, wordsOf } from './searchWords';

interface Found {
  codes: CurrencyCode[];
  /** The country that was named, if it uses none of the 60. */
  otherCountry?: Record<Language, string>;
}

const passAll = (lines: string, tests: Test[]) => tests.every((test) => test(lines));

/** One city holds each word that the names do not, so "Paris France" fits and "Port Louis" does not. */
function fits({ names, cities }: Entry, tests: Test[]) {
  const rest = tests.filter((test) => !test(names));
  if (rest.length <= 1) return passAll(cities, rest);
  return passAll(cities, rest) && cities.split('\n').some((city) => passAll(city, rest));
}

/** The words as one whole term, with their fillers ("Isle of Man") or without ("the euro"). */
function asTerm(words: string[], trim: (letters: string) => string): Test {
  const telling = withoutFillers(words);
  const isTerm = wholeTerm(trim(words.join('')));
  if (telling.length === words.length) return isTerm;
  const isBareTerm = wholeTerm(trim(telling.join('')));
  return (lines) => isTerm(lines) || isBareTerm(lines);
}

/** The entries that the words fit, by how well. */
function grade<Each extends Entry>(entries: Each[], words: string[]) {
  const wanted = withoutFillers(words).map(stemOf);
  const runTogether = stemOf(words.join(''));
  const readings = (words.length > 1 ? [wanted, [runTogether]] : [wanted]).map((stems) =>
    stems.map(beginning)
  );
  const begins = (lines: string) => readings.some((reading) => passAll(lines, reading));
  const isTermOf = asTerm(words, stemOf);
  const wholeWords = wanted.map(wholeWord);

  const fitting = readings.flatMap((reading) => entries.filter((entry) => fits(entry, reading)));
  // Within a grade a currency's own name leads: "Indian" is the rupee before it is an ocean territory.
  const all = [...new Set([...fitting.filter(({ ownNames }) => begins(ownNames)), ...fitting])];
  return {
    whole: [
      ...all.filter(({ names }) => isTermOf(names)),
      ...all.filter(({ names }) => passAll(names, wholeWords)),
      ...all.filter(({ cities }) => isTermOf(cities)),
    ],
    byName: all.filter(({ names }) => begins(names)),
    all,
  };
}

function findCurrencies(words: string[]) {
  const { whole, byName, all } = grade(CARRIED, words);
  const byCode = whole.filter(({ code }) => code.toLowerCase() === words.join(''));
  // A whole word is not taken for half of a city: "kr" is the krona, and not Kraków.
  const ranked = [...byCode, ...whole, ...byName, ...(whole.length > 0 ? [] : all)];
  return [...new Set(ranked.map(({ code }) => code))];
}

/** Endings count here, since ماليه is the capital of the Maldives and مالي is Mali. */
function otherCountriesCalled(words: string[]) {
  const isTermOf = asTerm(words, withoutArticle);
  if (!isTermOf(OTHER_COUNTRIES_LINES)) return [];
  return OTHER_COUNTRIES.filter(({ ownNames, cities }) => isTermOf(ownNames) || isTermOf(cities));
}

function otherCountriesFitting(words: string[]) {
  const { whole, byName } = grade(OTHER_COUNTRIES, words);
  return [...new Set(whole.length > 0 ? whole : byName)];
}

export function findByWords(words: string[]): Found | undefined {
  if (words.length === 0) return undefined;
  // A whole name comes ahead of any beginning, or Niger would be given Nigeria's naira.
  const called = otherCountriesCalled(words);
  const codes = called.length > 0 ? [] : findCurrencies(words);
  if (codes.length > 0) return { codes };
  const [country, another] = called.length > 0 ? called : otherCountriesFitting(words);
  return country && { codes, otherCountry: another ? undefined : country.name };
}

/** What people call by these words: a code first, then whole words, and a country before a city. */
export function searchCurrencies(query: string): Found {
  const words = wordsOf(query);
  // A title counts where it is part of a name, as in "United Kingdom".
  return findByWords(words) ?? findByWords(withoutTitles(words)) ?? { codes: [] };
}
