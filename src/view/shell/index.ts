export { beginLaunch } from './model/launch';
export { AppShell } from './ui/AppShell';
