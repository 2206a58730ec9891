import type { CurrencyCode } from '~/entity/currency';

export const DEFAULT_BASE: CurrencyCode = 'QAR';

// prettier-ignore
export const STARTER_LIST: readonly CurrencyCode[] = [
  'AED', 'SAR', 'KWD', 'BHD', 'OMR', 'USD', 'EUR', 'GBP', 'INR', 'PKR', 'EGP', 'TRY', 'JPY', 'THB',
];

export interface Lineup {
  baseCode: CurrencyCode;
  /** The rows in order. It never holds the base, or any code twice. */
  list: readonly CurrencyCode[];
}

export const without = (list: Lineup['list'], code: CurrencyCode) =>
  list.filter((listed) => listed !== code);

/** Moves or inserts the code, so a list can never hold it twice. */
export function placeAt(list: Lineup['list'], code: CurrencyCode, position: number) {
  const placed = without(list, code);
  placed.splice(Math.max(position, 0), 0, code);
  return placed;
}

/** The old base takes the new one's place, or the top if the new one had none. */
export function promote({ baseCode, list }: Lineup, code: CurrencyCode): Lineup {
  if (code === baseCode) return { baseCode, list };
  return { baseCode: code, list: placeAt(without(list, code), baseCode, list.indexOf(code)) };
}
