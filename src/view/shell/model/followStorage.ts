import { loadConverter } from '~/entity/converter';
import { loadPreferences } from '~/entity/preferences';
import { loadQuotes } from '~/entity/quote';
import { loadSnapshot } from '~/entity/rates';
import { onPresenceChange, onReturn } from '~/shared/lib/lifecycle/appState';
import { retryFailedWrites } from '~/shared/lib/storage/records';
import { onStoredElsewhere } from '~/shared/lib/storage/storedElsewhere';

export const loadUsersRecords = () =>
  Promise.all([loadConverter(), loadPreferences(), loadQuotes()]);

/**
 * Keeps the app and its storage level: what failed is written again on leaving and returning, and
 * what another copy stored is adopted before a change here could write over it.
 */
export function followStorage() {
  const stops = [
    onPresenceChange(retryFailedWrites),
    onReturn(loadUsersRecords),
    onStoredElsewhere(() => Promise.all([loadUsersRecords(), loadSnapshot()])),
  ];
  return () => stops.forEach((stop) => stop());
}
