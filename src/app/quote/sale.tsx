export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { SaleCurrencyPage as default } from '~/view/quote';
