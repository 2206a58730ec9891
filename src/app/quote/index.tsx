export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { QuotePage as default } from '~/view/quote';
