import { getListedCodes, loadConverter } from '~/entity/converter';
import { isRefreshDue, loadSnapshot, refreshRates, useRates } from '~/entity/rates';
import { useRecordStatus } from '~/shared/lib/storage';

/** Runs with or without a screen, says nothing, and writes no record but the snapshot. */
export async function refreshInBackground(): Promise<'updated' | 'skipped' | 'failed'> {
  await Promise.all([loadConverter(), loadSnapshot()]);
  // Without the user's list there is no telling whether an answer covers it.
  const { converter, list } = useRecordStatus.getState();
  if (converter === 'unreadable' || list === 'unreadable') return 'failed';
  if (!isRefreshDue(useRates.getState(), Date.now())) return 'skipped';

  const outcome = await refreshRates(getListedCodes);
  if (outcome?.refreshState === 'idle') return 'updated';
  return outcome?.refreshState === 'failedError' ? 'failed' : 'skipped';
}
