import { getListedCodes } from '~/entity/converter';
import { refreshRates, type RefreshOutcome } from '~/entity/rates';
import { isOnScreen } from '~/shared/lib/appState';
import { showToast, type ToastMessage } from '~/shared/lib/toasts';
import { lastReturn, updateLastReturn } from './lastReturn';

const MESSAGES: Record<RefreshOutcome['refreshState'], ToastMessage> = {
  idle: { icon: 'checkmark-circle-outline', title: 'Rates updated' },
  failedOffline: { icon: 'cloud-offline-outline', title: 'Offline — showing saved rates' },
  failedError: { icon: 'alert-circle-outline', title: "Couldn't update rates" },
};

// Everyone who joined a refresh gets the same outcome, and the user should hear it once.
const reported = new WeakSet<RefreshOutcome>();

export async function refreshAndReport({ mayRepeatFailure }: { mayRepeatFailure: boolean }) {
  const outcome = await refreshRates(getListedCodes);
  if (!outcome || reported.has(outcome) || !isOnScreen()) return;
  const { refreshState, lastError } = outcome;
  if (refreshState === lastReturn.getState().toldFailure && !mayRepeatFailure) return;

  reported.add(outcome);
  updateLastReturn({ toldFailure: refreshState === 'idle' ? null : refreshState });
  showToast({ ...MESSAGES[refreshState], detail: lastError });
}
