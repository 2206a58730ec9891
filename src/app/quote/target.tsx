export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { QuoteTargetPage as default } from '~/view/quote';
