import { getLineupLock, getListedCodes, loadConverter } from '~/entity/converter';
import { loadPreferences, usePreferences } from '~/entity/preferences';
import { loadSnapshot, refreshEvents } from '~/entity/rates';

/** Runs with or without a screen, says nothing, and writes no record but the snapshot. */
export async function refreshInBackground() {
  await Promise.all([loadConverter(), loadPreferences(), loadSnapshot()]);
  // Without the user's list there is no telling whether an answer covers it.
  if (getLineupLock()) return 'failed';
  return refreshEvents(() => getListedCodes(usePreferences.getState().home)).backgroundTask();
}
