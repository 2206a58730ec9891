import { nearSpellings } from './nearSpellings';
import { findByWords } from './search';
import { withoutFillers, withoutTitles, wordsOf } from './searchWords';

/** The currency that the words find one at a time, unless they find any other, carried or not. */
function soleCurrencyOf(query: string) {
  const words = new Set(withoutFillers(withoutTitles(wordsOf(query))));
  const finds = [...words].flatMap((word) => findByWords([word]) ?? []);
  const codes = [...new Set(finds.flatMap((found) => found.codes))];
  return codes.length === 1 && finds.every((found) => found.codes.length > 0) ? codes : [];
}

/** What a query with no match may mean: "Katar" is Qatar, and "London Heathrow" is in London. */
export function suggestionsFor(query: string) {
  const near = nearSpellings(query);
  return near.length > 0 ? near : soleCurrencyOf(query);
}
