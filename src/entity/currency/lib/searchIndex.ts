import { ARABIC_NAMES } from '../model/arabicNames';
import { CURRENCIES, CURRENCY_CODES } from '../model/catalogue';
import cldrTerms from '../model/cldrTerms.json';
import { EVERYDAY_TERMS, PLACES } from '../model/everydayTerms';
import { stemOf, withoutArticle, wordsOf } from './searchWords';

/** An Arabic term goes in unstemmed too, for a query that is half typed or has no spaces. */
function spellingsOf(text: string) {
  const words = wordsOf(text);
  return /[ء-ي]/.test(text) ? [words.map(stemOf), words.map(withoutArticle), words] : [words];
}

function indexOf(terms: string[][]) {
  return {
    wholeTerms: terms.map((words) => words.join('')),
    words: terms.flat(),
    // Each term from each of its words on, run together, so that "hongkong" is a beginning too.
    beginnings: [
      ...new Set(terms.flatMap((words) => words.map((_, from) => words.slice(from).join('')))),
    ],
  };
}

export type Index = ReturnType<typeof indexOf>;

// Built as this module is first used, which is by the first search.
export const ENTRIES = CURRENCY_CODES.map((code) => {
  const { name, plural } = CURRENCIES[code];
  const names = [code, name, `${name} ${plural}`, ARABIC_NAMES[code]];
  const places = Object.entries(PLACES[code] ?? {}).flat();
  const own = [...names, ...(EVERYDAY_TERMS[code] ?? []), ...places].flatMap(spellingsOf);
  return {
    code,
    own: indexOf(own),
    all: indexOf([...own, ...cldrTerms[code].flatMap(spellingsOf)]),
  };
});
