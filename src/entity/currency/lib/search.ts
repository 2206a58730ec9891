import { ARABIC_NAMES } from '../model/arabicNames';
import { CURRENCIES, CURRENCY_CODES, type CurrencyCode } from '../model/catalogue';
import cldrTerms from '../model/cldrTerms.json';
import { EVERYDAY_TERMS } from '../model/everydayTerms';
import { stemOf, withoutArticle, wordsOf } from './searchWords';

/** They could be said of any currency, as in "the currency of India". */
const FILLERS = wordsOf('the of currency money عملة').map(stemOf);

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

type Index = ReturnType<typeof indexOf>;

// Built as this module is first used, which is by the first search.
const ENTRIES = CURRENCY_CODES.map((code) => {
  const { name, plural } = CURRENCIES[code];
  const names = [code, name, `${name} ${plural}`, ARABIC_NAMES[code]];
  const own = [...names, ...(EVERYDAY_TERMS[code] ?? [])].flatMap(spellingsOf);
  return {
    code,
    own: indexOf(own),
    all: indexOf([...own, ...cldrTerms[code].flatMap(spellingsOf)]),
  };
});

/** The currencies that people call by these words: a code first, then a whole name, then whole words. */
export function searchCurrencies(query: string): CurrencyCode[] {
  const typed = wordsOf(query).map(stemOf);
  const telling = typed.filter((word) => !FILLERS.includes(word));
  const wanted = telling.length > 0 ? telling : typed;
  const runTogether = typed.join('');
  if (runTogether === '') return [];

  const begins = ({ beginnings }: Index) =>
    [wanted, [runTogether]].some((parts) =>
      parts.every((part) => beginnings.some((beginning) => beginning.startsWith(part)))
    );
  // Within a tier a currency's own name leads: "Indian" is the rupee before it is an ocean territory.
  const found = ENTRIES.filter(({ all }) => begins(all));
  const ordered = [...found.filter(({ own }) => begins(own)), ...found];
  const tiers = [
    ordered.filter(({ code }) => code.toLowerCase() === runTogether),
    ordered.filter(({ all }) =>
      [runTogether, wanted.join('')].some((term) => all.wholeTerms.includes(term))
    ),
    ordered.filter(({ all }) => wanted.every((word) => all.words.includes(word))),
    ordered,
  ];
  return [...new Set(tiers.flat().map(({ code }) => code))];
}
