export { startAutoRefresh } from './model/autoRefresh';
export { FreshnessLabel, freshnessLabelWidth } from './ui/FreshnessLabel';
export { PullToRefresh } from './ui/PullToRefresh';
export { RatesCredit } from './ui/RatesCredit';
export { StaleWarning } from './ui/StaleWarning';
