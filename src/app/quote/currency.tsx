export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { QuoteCurrencyPage as default } from '~/view/quote';
