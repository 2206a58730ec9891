import { create } from 'zustand';
import { SEED } from './seed';
import type { RateSnapshot } from './snapshot';

export const useRates = create<{ snapshot: RateSnapshot }>(() => ({ snapshot: SEED }));

export const getSnapshot = () => useRates.getState().snapshot;

export const getRates = () => getSnapshot().rates;
