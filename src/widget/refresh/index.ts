export { startAutoRefresh } from './model/autoRefresh';
export { useRatesDate } from './model/ratesDate';
export { Attribution } from './ui/Attribution';
export { FreshnessLabel } from './ui/FreshnessLabel';
export { PullToRefresh } from './ui/PullToRefresh';
export { RatesCredit } from './ui/RatesCredit';
export { StaleWarning } from './ui/StaleWarning';
