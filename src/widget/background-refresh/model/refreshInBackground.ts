import { getLineupLock, getListedCodes, loadConverter } from '~/entity/converter';
import { isOfflineFailure, isRefreshDue, loadSnapshot, refreshRates } from '~/entity/rates';

/** Runs with or without a screen, says nothing, and writes no record but the snapshot. */
export async function refreshInBackground(): Promise<'updated' | 'skipped' | 'failed'> {
  await Promise.all([loadConverter(), loadSnapshot()]);
  // Without the user's list there is no telling whether an answer covers it.
  if (getLineupLock()) return 'failed';
  if (!isRefreshDue(Date.now())) return 'skipped';

  const outcome = await refreshRates('background', getListedCodes);
  if (!outcome || isOfflineFailure(outcome.failure)) return 'skipped';
  return outcome.failure ? 'failed' : 'updated';
}
