// Imported for its effect too: a plain re-export would be loaded only on first use.
import './api/backgroundTask';

export { scheduleBackgroundRefresh } from './api/backgroundTask';
