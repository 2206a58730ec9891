import { nearWords } from './nearWords';
import { CARRIED, OTHER_COUNTRIES } from './searchIndex';
import { beginning, wholeTerm, wholeWord } from './searchLines';
import { stemOf, withoutArticle, withoutFillers, withoutTitles, wordsOf } from './searchWords';

const MOST_SUGGESTIONS = 5;

/** Breaks a tie in favour of a whole name: "Jorgia" is Georgia, and not South Georgia. */
const PART_OF_A_NAME = 0.25;

const CANDIDATES = [
  ...CARRIED.map(({ code, names, cities }) => ({ code, lines: names + cities })),
  // They are never offered, but where one is nearest no other is: "Romenia" is not Armenia.
  ...OTHER_COUNTRIES.map(({ ownNames }) => ({ code: null, lines: ownNames })),
];

const everyLine = CANDIDATES.map(({ lines }) => lines).join('');
const VOCABULARY = ` ${[...new Set(everyLine.split(' '))].join(' ')} `.replaceAll(' ال', ' ');

/** How far a typed word is from each candidate. */
function slipsFrom(typed: string) {
  const isRight = beginning(stemOf(typed));
  const near = nearWords(withoutArticle(typed), VOCABULARY)
    .flatMap(({ word, slips }) => [
      { isIn: wholeTerm(word), slips },
      { isIn: wholeWord(word), slips: slips + PART_OF_A_NAME },
    ])
    .sort((one, other) => one.slips - other.slips);
  return (lines: string) =>
    isRight(lines) ? 0 : (near.find(({ isIn }) => isIn(lines))?.slips ?? Infinity);
}

/** The currencies that a query with no match is nearest to, if it is near any. */
export function nearSpellings(query: string) {
  const counters = withoutFillers(withoutTitles(wordsOf(query))).map(slipsFrom);
  const slips = CANDIDATES.map(({ lines }) =>
    counters.reduce((sum, count) => sum + count(lines), 0)
  );
  const fewest = Math.min(...slips);
  // With no slip the words are all right, and merely do not belong together.
  if (fewest === 0 || fewest === Infinity) return [];
  const nearest = CANDIDATES.filter((_, index) => slips[index] === fewest);
  return [...new Set(nearest.flatMap(({ code }) => code ?? []))].slice(0, MOST_SUGGESTIONS);
}
