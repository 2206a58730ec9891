import { CURRENCIES, CURRENCY_CODES, type CurrencyCode } from '../model/catalogue';
import cldrTerms from '../model/cldrTerms.json';
import { EVERYDAY_TERMS } from '../model/everydayTerms';

// The stroked and dotless letters of złoty, đồng and Turkish keyboards carry no separable accent.
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', đ: 'd', ı: 'i' };

/** Accents, invisible marks, and the dots and apostrophes inside a word. */
const IGNORED = /[\u0300-\u036f\u200b-\u200f\u202a-\u202e\u2066-\u2069.'’]/g;

const wordsOf = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(/[łđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/&/g, ' and ')
    .split(/[\s,()/-]+/)
    .filter(Boolean);

function entryFor(code: CurrencyCode) {
  const { name, plural } = CURRENCIES[code];
  const terms = [
    code,
    name,
    `${name} ${plural}`,
    ...cldrTerms[code],
    ...(EVERYDAY_TERMS[code] ?? []),
  ].map(wordsOf);
  return {
    code,
    wholeTerms: terms.map((words) => words.join('')),
    words: terms.flat(),
    // Each term from each of its words on, run together, so that "hongkong" is a beginning too.
    beginnings: terms.flatMap((words) => words.map((_, from) => words.slice(from).join(''))),
  };
}

// Built as this module is first used, which is by the first search.
const INDEX = CURRENCY_CODES.map(entryFor);

/** The currencies that people call by these words: a code first, then a whole name, then whole words. */
export function searchCurrencies(query: string): CurrencyCode[] {
  const wanted = wordsOf(query);
  const runTogether = wanted.join('');
  if (runTogether === '') return [];

  const tiers: ((entry: ReturnType<typeof entryFor>) => boolean)[] = [
    ({ code }) => code.toLowerCase() === runTogether,
    ({ wholeTerms }) => wholeTerms.includes(runTogether),
    ({ words }) => wanted.every((word) => words.includes(word)),
    ({ beginnings }) =>
      [wanted, [runTogether]].some((parts) =>
        parts.every((part) => beginnings.some((beginning) => beginning.startsWith(part)))
      ),
  ];
  return [...new Set(tiers.flatMap((matches) => INDEX.filter(matches).map(({ code }) => code)))];
}
