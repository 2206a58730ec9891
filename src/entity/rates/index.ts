export { onConnection } from './api/connection';
export { ATTRIBUTION } from './api/provider';
export { describeFreshness, untilFreshnessChanges } from './lib/freshness';
export { isRefreshDue } from './lib/schedule';
export { loadSnapshot } from './model/persistence';
export { refreshRates, whenRefreshSettles } from './model/refreshRates';
export { SEED_SOURCE } from './model/seed';
export { getRates, useRates, type RefreshOutcome } from './model/useRates';
