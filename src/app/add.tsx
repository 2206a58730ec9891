export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { AddCurrencyPage as default } from '~/view/add-currency';
