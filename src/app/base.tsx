export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { ConvertFromPage as default } from '~/view/convert-from';
