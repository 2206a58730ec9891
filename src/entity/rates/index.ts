export { onConnection } from './api/connection';
export { ATTRIBUTION } from './api/provider';
export { isOfflineFailure, type RefreshFailure } from './lib/failure';
export {
  freshnessOf,
  isAgeUnknown,
  publishedAt,
  untilFreshnessChanges,
  type Freshness,
} from './lib/freshness';
export { loadLastReturn, loadSnapshot, updateLastReturn } from './model/persistence';
export { dropRequest, interruptRequest, isRefreshDue, refreshRates } from './model/refreshRates';
export { getRates, useRates } from './model/useRates';
export { useRefresh, type Asker, type RefreshOutcome } from './model/useRefresh';
