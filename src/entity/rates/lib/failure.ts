import type { CurrencyCode } from '~/entity/currency';

export type RequestFailure = 'noAnswer' | 'timeout' | 'rateLimited' | 'server' | 'invalid';

/** Why a refresh brought no rates. */
export type RefreshFailure =
  | { cause: RequestFailure | 'noConnection' | 'older' }
  | { cause: 'missingRates'; codes: CurrencyCode[]; isCuredByRemoval: boolean };

export const isOfflineFailure = (failure?: RefreshFailure | null) =>
  failure?.cause === 'noConnection' || failure?.cause === 'noAnswer';

export class RatesError extends Error {
  constructor(readonly failure: RefreshFailure) {
    super(`Rates request failed: ${failure.cause}`);
  }
}
