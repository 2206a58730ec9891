import type { CurrencyCode } from '~/entity/currency';

export type RequestFailure = 'noConnection' | 'noAnswer' | 'timeout' | 'rateLimited' | 'server';

/** Why a refresh brought no rates. */
export type RefreshFailure =
  | {
      cause:
        RequestFailure | 'heldBack' | 'invalid' | 'implausible' | 'incomplete' | 'older' | 'bug';
    }
  | { cause: 'missingRates'; codes: CurrencyCode[]; isCuredByRemoval: boolean };

export const failureKind = ({ cause }: RefreshFailure) =>
  cause === 'noConnection' || cause === 'noAnswer' ? 'failedOffline' : 'failedError';

export const isUnanswered = ({ cause }: RefreshFailure) =>
  cause === 'noAnswer' || cause === 'timeout';

/** A failure that is no fault of the app's. Its message is for the log. */
export class RatesError extends Error {
  constructor(
    readonly failure: RefreshFailure,
    evidence: string
  ) {
    super(`${failure.cause} (${evidence})`);
  }
}
