import '../../global.css';

export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { AppShell as default } from '~/view/shell';
