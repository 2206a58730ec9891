import { defineBackgroundRefresh, scheduleBackgroundRefresh } from './api/backgroundTask';

// At module scope, because the system unregisters a task that it finds undefined.
defineBackgroundRefresh();

export { scheduleBackgroundRefresh };
