import {
  isOfflineFailure,
  updateLastReturn,
  useRefresh,
  type RefreshFailure,
  type RefreshOutcome,
} from '~/entity/rates';
import { announce } from '~/shared/lib/screenReader';
import { showToast, type ToastMessage } from '~/shared/lib/toasts';

const CAUSES = {
  timeout: 'The rates service took too long',
  rateLimited: 'The rates service is busy',
  server: 'The rates service has a problem',
  invalid: 'The answer was not valid rates',
  older: 'The answer was older than the rates you have',
};

function messageFor(failure: RefreshFailure): ToastMessage {
  if (failure.cause === 'noConnection' || failure.cause === 'noAnswer') {
    return { icon: 'cloud-offline-outline', title: 'Offline — showing saved rates' };
  }
  const error = { icon: 'alert-circle-outline', title: "Couldn't update rates" } as const;
  if (failure.cause !== 'missingRates') return { ...error, detail: CAUSES[failure.cause] };
  const missing = `No valid rate for ${failure.codes.join(', ')}`;
  const cure = `Remove ${failure.codes.length === 1 ? 'it' : 'them'} from your list to update the rest`;
  return { ...error, detail: failure.isCuredByRemoval ? `${missing}. ${cure}` : missing };
}

/** A pull always shows its outcome. Otherwise a success is only spoken, and a failure shown once. */
export function reportOutcome({ failure, asker }: RefreshOutcome) {
  const isPull = asker === 'pull';
  if (!failure) {
    updateLastReturn({ toldFailure: null });
    const title = 'Rates updated';
    return isPull ? showToast({ icon: 'checkmark-circle-outline', title }) : announce(title);
  }

  const toldFailure = isOfflineFailure(failure) ? 'failedOffline' : 'failedError';
  const isNews = asker === 'return' && toldFailure !== useRefresh.getState().toldFailure;
  if (!isPull && !isNews) return;
  updateLastReturn({ toldFailure });
  showToast(messageFor(failure));
}
