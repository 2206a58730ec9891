import '../../global.css';
import { beginLaunch } from '~/view/shell';

export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { AppShell as default } from '~/view/shell';

beginLaunch();
