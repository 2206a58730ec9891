import {
  isOfflineFailure,
  updateLastReturn,
  useRefresh,
  type RefreshFailure,
  type RefreshOutcome,
} from '~/entity/rates';
import { getWords } from '~/shared/i18n';
import { announce } from '~/shared/lib/screenReader';
import { showToast, type ToastMessage } from '~/shared/lib/toasts';

function messageFor(failure: RefreshFailure): ToastMessage {
  const { t } = getWords();
  if (failure.cause === 'noConnection' || failure.cause === 'noAnswer') {
    return { icon: 'cloud-offline-outline', title: t('refresh.offline') };
  }
  const error = { icon: 'alert-circle-outline', title: t('refresh.failed') } as const;
  if (failure.cause !== 'missingRates') return { ...error, detail: t(`refresh.${failure.cause}`) };
  const missing = t('refresh.missingRates', { codes: failure.codes.join(t('app.comma')) });
  const cure = t('refresh.cure', { count: failure.codes.length });
  return { ...error, detail: failure.isCuredByRemoval ? `${missing}. ${cure}` : missing };
}

/** A pull always shows its outcome. Otherwise a success is only spoken, and a failure shown once. */
export function reportOutcome({ failure, asker }: RefreshOutcome) {
  const isPull = asker === 'pull';
  if (!failure) {
    updateLastReturn({ toldFailure: null });
    const title = getWords().t('refresh.done');
    return isPull ? showToast({ icon: 'checkmark-circle-outline', title }) : announce(title);
  }

  const toldFailure = isOfflineFailure(failure) ? 'failedOffline' : 'failedError';
  const isNews = asker === 'return' && toldFailure !== useRefresh.getState().toldFailure;
  if (!isPull && !isNews) return;
  updateLastReturn({ toldFailure });
  showToast(messageFor(failure));
}
