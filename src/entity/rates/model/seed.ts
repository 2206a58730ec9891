import { SECOND } from '~/shared/consts/time';
import seedRates from './seedRates.json';
import type { RateSnapshot } from './snapshot';

const publishedAt = Date.parse(seedRates.date);

export const SEED: RateSnapshot = {
  base: 'USD',
  rates: seedRates.rates,
  providerUpdatedAt: publishedAt / SECOND,
  fetchedAt: publishedAt,
  source: 'seed',
};
