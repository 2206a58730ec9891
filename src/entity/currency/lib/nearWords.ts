/* eslint-disable security/detect-non-literal-regexp -- folded letters mean nothing in a class */
import { limited } from 'talisman/metrics/damerau-levenshtein';

const MOST_SLIPS = 2;
const LETTERS_FOR_ONE_SLIP = 4;
const LETTERS_FOR_MOST_SLIPS = 7;
const LETTERS_TO_GUESS_THE_REST = 6;

/** The words of a text that are a slip or two from the typed one. Each has a space on both sides. */
export function nearWords(typed: string, text: string) {
  // Counting slips is slow, so a pattern first picks the few words that could be near.
  const pick = (pattern: string) =>
    (text.match(new RegExp(` ${pattern}(?= )`, 'g')) ?? []).map((word) => word.slice(1));

  const aboutAsLong = `(?=[^ ]{${Math.max(typed.length - MOST_SLIPS, LETTERS_FOR_ONE_SLIP)}})`;
  const fewOtherLetters = `[${typed}]*(?:[^${typed} ][${typed}]*){0,${MOST_SLIPS}}`;
  const whole = pick(aboutAsLong + fewOtherLetters).map((word) => ({
    word,
    slips: limited(word.length >= LETTERS_FOR_MOST_SLIPS ? MOST_SLIPS : 1, typed, word),
  }));

  // The missing end of a half-typed word counts as a slip.
  const longer =
    typed.length >= LETTERS_TO_GUESS_THE_REST ? pick(`[${typed[0]}][^ ]{${typed.length},}`) : [];
  const halfTyped = longer.map((word) => ({
    word,
    slips: 1 + limited(1, typed, word.slice(0, typed.length)),
  }));

  return [...whole, ...halfTyped].filter(({ slips }) => slips <= MOST_SLIPS);
}
