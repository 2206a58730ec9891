import uFuzzy from '@leeoniya/ufuzzy';
import { ENTRIES } from './searchIndex';
import { stemsOf, withoutFillers, withoutTitles } from './searchWords';

const MOST_SUGGESTIONS = 5;

// One letter of a word may be added, dropped, changed or swapped with the next. The words that it is
// given are folded already and may be in either script, so only a space parts them.
const matcher = new uFuzzy({
  intraMode: 1,
  interSplit: ' +',
  interBound: ' ',
  intraChars: '[^ ]',
  compare: () => 0,
});

function beginsNearly(beginnings: string[], word: string) {
  const found = matcher.filter(beginnings, word) ?? [];
  return found.length > 0 && matcher.info(found, beginnings, word).start.includes(0);
}

/** The currencies that a query with no match may have been meant for. */
export function nearSpellings(query: string) {
  const words = withoutFillers(withoutTitles(stemsOf(query)));
  const isNear = (beginnings: string[]) =>
    words.length > 0 && words.every((word) => beginsNearly(beginnings, word));
  const near = ENTRIES.filter(({ all }) => isNear(all.beginnings));
  const ordered = [...near.filter(({ own }) => isNear(own.beginnings)), ...near];
  return [...new Set(ordered.map(({ code }) => code))].slice(0, MOST_SUGGESTIONS);
}
