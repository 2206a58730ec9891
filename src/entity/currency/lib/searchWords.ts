// Letters that people type for one another. The hamza's seats come apart by themselves, as accents do.
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l', đ: 'd', ı: 'i', 'ة': 'ه', 'ى': 'ي', 'ی': 'ي', 'ک': 'ك', 'ٱ': 'ا', 'غ': 'ج',
};

/** Accents, vowel marks, tatweel, invisible marks, and the dots and apostrophes inside a word. */
const IGNORED =
  /[\u0300-\u036f\u064b-\u065f\u0670\u0640\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069.'’]/g;

/** Spaces and punctuation of both languages. A currency's symbol is neither. */
const BETWEEN_WORDS = /[\s!"#%()*+,/:;<=>?@[\\\]^_`{|}~«»،؛؟\u2010-\u201f-]+/;

/** A text's words, in the one spelling that a search compares. */
export const wordsOf = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(/[łđıةىیکٱغ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/&/g, ' and ')
    .split(BETWEEN_WORDS)
    .filter(Boolean);

export const withoutArticle = (word: string) => word.replace(/^ال(?=.)/, '');

/** An Arabic word without its article, and without a plural's or a feminine's ending. */
export const stemOf = (word: string) =>
  withoutArticle(word)
    .replace(/^دراهم$/, 'درهم')
    .replace(/^دنانير$/, 'دينار')
    .replace(/(...)ات$/, '$1')
    .replace(/(...)ه$/, '$1');

export const stemsOf = (text: string) => wordsOf(text).map(stemOf);

/** They could be said of any currency, as in "the currency of India". */
const FILLERS = stemsOf('the of currency money عملة');

/** What a state's full title adds to its name. */
const TITLES = stemsOf(`
  state kingdom republic sultanate federal federation commonwealth arab islamic hashemite people's
  دولة مملكة جمهورية سلطنة اتحاد الاتحادية العربية الإسلامية الهاشمية الشعبية`);

export function withoutFillers(stems: string[]) {
  const telling = stems.filter((stem) => !FILLERS.includes(stem));
  return telling.length > 0 ? telling : stems;
}

/** The last word may be half typed. */
export const withoutTitles = (stems: string[]) =>
  stems.filter((stem, index) =>
    index > 0 && index === stems.length - 1
      ? stem !== 'ال' && !TITLES.some((title) => title.startsWith(stem))
      : !TITLES.includes(stem)
  );
