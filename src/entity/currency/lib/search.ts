import { ARABIC_NAMES } from '../model/arabicNames';
import { CURRENCIES, CURRENCY_CODES, type CurrencyCode } from '../model/catalogue';
import cldrTerms from '../model/cldrTerms.json';
import { EVERYDAY_TERMS } from '../model/everydayTerms';

// Letters that people type for one another. The hamza's seats come apart by themselves, as accents do.
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l', đ: 'd', ı: 'i', 'ة': 'ه', 'ى': 'ي', 'ی': 'ي', 'ک': 'ك', 'ٱ': 'ا',
};

/** Accents, vowel marks, tatweel, invisible marks, and the dots and apostrophes inside a word. */
const IGNORED =
  /[\u0300-\u036f\u064b-\u065f\u0670\u0640\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069.'’]/g;

const wordsOf = (text: string) =>
  [...text.normalize('NFKD').toLowerCase().replace(IGNORED, '')]
    .map((letter) => PLAIN_LETTERS[letter] ?? letter)
    .join('')
    .replace(/&/g, ' and ')
    .split(/[\s,،()/-]+/)
    .filter(Boolean);

const withoutArticle = (word: string) => word.replace(/^ال(?=.)/, '');

function entryFor(code: CurrencyCode) {
  const { name, plural } = CURRENCIES[code];
  const names = [code, name, `${name} ${plural}`, ARABIC_NAMES[code]];
  const terms = [...names, ...cldrTerms[code], ...(EVERYDAY_TERMS[code] ?? [])]
    .map(wordsOf)
    // With the article too, for a query that is typed no further or has no spaces.
    .flatMap((words) => [words.map(withoutArticle), words]);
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
  const wanted = wordsOf(query).map(withoutArticle);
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
