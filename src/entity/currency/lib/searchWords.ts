// Letters that people type for one another. The hamza's seats come apart by themselves, as accents do.
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l', đ: 'd', ı: 'i', 'ة': 'ه', 'ى': 'ي', 'ی': 'ي', 'ک': 'ك', 'ٱ': 'ا', 'غ': 'ج',
};

/** Accents, vowel marks, tatweel, invisible marks, and the dots and apostrophes inside a word. */
const IGNORED =
  /[\u0300-\u036f\u064b-\u065f\u0670\u0640\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069.'’]/g;

/** That of both languages. A currency's symbol is not punctuation. */
const PUNCTUATION = /[!"#%()*+,/:;<=>?@[\\\]^_`{|}~«»،؛؟\u2010-\u201f-]/g;

/** A text in the one spelling that a search compares. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(/[łđıةىیکٱغ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replaceAll('&', ' and ')
    .replace(PUNCTUATION, ' ');

export const wordsOf = (text: string) => fold(text).split(/\s+/).filter(Boolean);

export const withoutArticle = (word: string) => word.replace(/^ال(?=.)/, '');

/** An Arabic word without its article, and without a plural's or a feminine's ending. */
export const stemOf = (word: string) =>
  withoutArticle(word)
    .replace(/^دراهم$/, 'درهم')
    .replace(/^دنانير$/, 'دينار')
    .replace(/(...)ات$/, '$1')
    .replace(/(...)ه$/, '$1');

const stemsOf = (text: string) => wordsOf(text).map(stemOf);

/** They could be said of any currency, as in "the currency of India". */
const FILLERS = stemsOf('the al of currency money عملة');

/** What a state's full title adds to its name. */
const TITLES = stemsOf(`
  state kingdom republic sultanate federal federation commonwealth arab islamic hashemite people's
  دولة مملكة جمهورية سلطنة اتحاد الاتحادية العربية الإسلامية الهاشمية الشعبية`);

export function withoutFillers(words: string[]) {
  const telling = words.filter((word) => !FILLERS.includes(stemOf(word)));
  return telling.length > 0 ? telling : words;
}

/** The last word may be half typed. */
export const withoutTitles = (words: string[]) =>
  words.filter((word, index) => {
    const stem = stemOf(word);
    return index > 0 && index === words.length - 1
      ? stem !== 'ال' && !TITLES.some((title) => title.startsWith(stem))
      : !TITLES.includes(stem);
  });
