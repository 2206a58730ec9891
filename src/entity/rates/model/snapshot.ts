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

export const isPositive = (rate: unknown) => Number.isFinite(rate) && Number(rate) > 0;

/** Keeps the catalogue's codes that pass the test, and drops all else. */
export const pickRates = (
  table: Record<string, unknown>,
  isValid: (rate: unknown, code: CurrencyCode) => boolean
): Rates =>
  Object.fromEntries(
    CURRENCY_CODES.filter((code) => isValid(table[code], code)).map((code) => [code, table[code]])
  );

// The bound turns away milliseconds, which would read as a date that never goes stale.
export const epochSecondsSchema = z.number().positive().max(1e11);
