import { CURRENCIES, CURRENCY_CODES } from '../model/catalogue';

// The stroked and dotless letters of złoty, đồng and Turkish keyboards carry no separable accent.
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', đ: 'd', ı: 'i' };

const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200f]/g, '')
    .replace(/[łđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();

/** The currencies whose code or name holds the query, an exact code first. */
export function searchCurrencies(query: string) {
  const wanted = fold(query);
  const matches = CURRENCY_CODES.filter((code) =>
    fold(`${code} ${CURRENCIES[code].name} ${CURRENCIES[code].plural}`).includes(wanted)
  );
  const exact = matches.find((code) => code.toLowerCase() === wanted);
  return exact ? [exact, ...matches.filter((code) => code !== exact)] : matches;
}
