export { startAutoRefresh } from './model/autoRefresh';
export { loadLastReturn } from './model/lastReturn';
export { Attribution } from './ui/Attribution';
export { FreshnessLabel } from './ui/FreshnessLabel';
export { PullToRefresh } from './ui/PullToRefresh';
