import { z } from 'zod/v3';
import { CURRENCY_CODES, type CurrencyCode, type Rates } from '~/entity/currency';

export interface RateSnapshot {
  base: 'USD';
  rates: Rates;
  /** When the provider set these rates, in epoch seconds. */
  providerUpdatedAt: number;
  /** When the app received them, in epoch milliseconds. */
  fetchedAt: number;
  source: 'seed' | 'network';
}

const LEAST_RATE = 1e-6;
const GREATEST_RATE = 1e9;

const isValidRate = (code: CurrencyCode, rate: unknown) =>
  code === 'USD'
    ? rate === 1
    : typeof rate === 'number' && rate >= LEAST_RATE && rate <= GREATEST_RATE;

/** Keeps the catalogue's codes that have a valid rate, and drops all else. */
export const ratesSchema = z
  .record(z.unknown())
  .transform((table): Rates =>
    Object.fromEntries(
      CURRENCY_CODES.filter((code) => isValidRate(code, table[code])).map((code) => [
        code,
        table[code],
      ])
    )
  );

// The bound turns away milliseconds, which would read as a date that never goes stale.
export const epochSecondsSchema = z.number().positive().max(1e11);
