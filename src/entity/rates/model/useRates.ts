import { create } from 'zustand';
import { SEED } from './seed';
import type { RateSnapshot } from './snapshot';

export const useRates = create<{ snapshot: RateSnapshot }>(() => ({ snapshot: SEED }));

export const getRates = () => useRates.getState().snapshot.rates;
