import { z } from 'zod/v3';
import { CURRENCY_CODES, type Rates } from '~/entity/currency';

export interface RateSnapshot {
  base: 'USD';
  rates: Rates;
  /** When the provider set these rates, in epoch seconds. */
  providerUpdatedAt: number;
  /** When the app received them, in epoch milliseconds. */
  fetchedAt: number;
  source: 'seed' | 'network';
}

const isUsableRate = (rate: unknown) => typeof rate === 'number' && rate > 0 && rate < Infinity;

/** Keeps the catalogue's codes that have a positive finite rate, and drops all else. */
export const ratesSchema = z
  .record(z.unknown())
  .transform((table): Rates =>
    Object.fromEntries(
      CURRENCY_CODES.filter((code) => isUsableRate(table[code])).map((code) => [code, table[code]])
    )
  );

// The bound turns away milliseconds, which would read as a date that never goes stale.
export const epochSecondsSchema = z.number().positive().max(1e11);
