declare module 'talisman/metrics/damerau-levenshtein' {
  /** How many letters are added, dropped, changed or swapped, or Infinity if more than `most`. */
  export function limited(most: number, one: string, other: string): number;
}
