import memoizeOne from 'memoize-one';
import { Decimal, divide, isAboveZero, type Exact } from '~/entity/currency';

export const SIGN_NAMES = ['plus', 'minus', 'times', 'divide'] as const;

export type Sign = (typeof SIGN_NAMES)[number];

/** A number as it was typed, and the sign that followed it. */
export interface Step {
  text: string;
  sign: Sign;
}

/** It has at least one step. Its last number is empty while it ends in a sign. */
export interface Sum {
  steps: readonly Step[];
  last: string;
}

/** Nothing is divided until the end, so 100 ÷ 3 × 3 is 100. */
type Fraction = readonly [numerator: Exact, denominator: Exact];

/** The terms that are complete, and the product under way, since × and ÷ come before + and −. */
interface Tally {
  total: Fraction;
  term: Fraction;
}

const ONE = new Decimal(1);
const ZERO: Fraction = [new Decimal(0), ONE];

const settle = ({ total: [a, b], term: [c, d] }: Tally): Fraction => [
  a.times(d).plus(c.times(b)),
  b.times(d),
];

function enter(tally: Tally, sign: Sign, text: string): Tally {
  const [number, [numerator, denominator]] = [new Decimal(text), tally.term];
  if (sign === 'times') return { ...tally, term: [numerator.times(number), denominator] };
  if (sign === 'divide') return { ...tally, term: [numerator, denominator.times(number)] };
  return { total: settle(tally), term: [sign === 'minus' ? number.negated() : number, ONE] };
}

// A digit leaves the steps as they are, so a long sum costs it no more than a short one.
const tallyOf = memoizeOne((steps: Sum['steps']) =>
  steps.reduce((tally, { text }, index) => enter(tally, steps[index - 1]?.sign ?? 'plus', text), {
    total: ZERO,
    term: ZERO,
  })
);

export const lastSign = ({ steps }: Sum) => steps.at(-1)?.sign ?? 'plus';

export const endsInSign = (sum: Sum | null): sum is Sum & { last: '' } => sum?.last === '';

export const dividesByZero = (sum: Sum) =>
  lastSign(sum) === 'divide' && sum.last !== '' && !isAboveZero(sum.last);

/** Rounded once, half-up, and maybe below zero. An unfinished end is left out. */
export const resultOf = memoizeOne((sum: Sum, decimals: number) => {
  const isUnfinished = sum.last === '' || dividesByZero(sum);
  const tally = tallyOf(sum.steps);
  return divide(...settle(isUnfinished ? tally : enter(tally, lastSign(sum), sum.last)), decimals);
});
