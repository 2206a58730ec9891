export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { PurposePage as default } from '~/view/quote';
