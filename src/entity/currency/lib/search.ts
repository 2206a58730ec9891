import type { CurrencyCode } from '../model/catalogue';
import { ENTRIES, type Index } from './searchIndex';
import { stemsOf, withoutFillers, withoutTitles } from './searchWords';

function findByWords(typed: string[]): CurrencyCode[] {
  const wanted = withoutFillers(typed);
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

/** The currencies that people call by these words: a code first, then a whole name, then whole words. */
export function searchCurrencies(query: string) {
  const typed = stemsOf(query);
  const found = findByWords(typed);
  // A title counts where it is part of a name, as in "United Kingdom".
  return found.length > 0 ? found : findByWords(withoutTitles(typed));
}
