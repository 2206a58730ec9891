export type RatesFailure = 'offline' | 'timeout' | 'rateLimited' | 'server' | 'invalid';

export class RatesError extends Error {
  constructor(readonly failure: RatesFailure) {
    super(`Rates request failed: ${failure}`);
  }
}
