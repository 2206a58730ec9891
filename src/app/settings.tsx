export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { SettingsPage as default } from '~/view/settings';
