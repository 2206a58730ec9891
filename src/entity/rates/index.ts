export { onConnection } from './api/connection';
export { ATTRIBUTION } from './api/provider';
export { failureKind, type RefreshFailure } from './lib/failure';
export { freshnessOf, publishedAt, untilFreshnessChanges, type Freshness } from './lib/freshness';
export { loadLastReturn, useLastReturn } from './model/lastReturn';
export { connectRefresh, loadSnapshot, refreshOn, type RefreshReport } from './model/refresh';
export { getRates, useRates } from './model/useRates';
export { useRefresh } from './model/useRefresh';
