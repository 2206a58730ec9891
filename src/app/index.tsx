export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { ConverterPage as default } from '~/view/converter';
