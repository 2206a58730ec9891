export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { OffersPage as default } from '~/view/quote';
