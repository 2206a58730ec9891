import { create } from 'zustand';
import { SEED } from './seed';
import type { RateSnapshot } from './snapshot';

export type RefreshState = 'idle' | 'refreshing' | 'failedOffline' | 'failedError';

export interface RefreshOutcome {
  refreshState: Exclude<RefreshState, 'refreshing'>;
  /** The cause of a failedError, in words for the user. */
  lastError: string | null;
}

interface RatesState {
  snapshot: RateSnapshot;
  refreshState: RefreshState;
  lastError: RefreshOutcome['lastError'];
  /** When the provider last answered HTTP 429. */
  rateLimitedAt: number | null;
}

export const useRates = create<RatesState>(() => ({
  snapshot: SEED,
  refreshState: 'idle',
  lastError: null,
  rateLimitedAt: null,
}));

export const getRates = () => useRates.getState().snapshot.rates;
