import { useRates, type RefreshFailure, type RefreshReport } from '~/entity/rates';
import { getWords } from '~/shared/i18n';
import { announce } from '~/shared/lib/access/screenReader';
import { showToast, withdrawToast, type ToastMessage } from '~/shared/lib/feedback/toasts';
import { ratesDate } from './ratesDate';

function messageFor(failure: RefreshFailure): ToastMessage {
  const { t } = getWords();
  const offline = { icon: 'cloud-offline-outline', title: t('refresh.offline') } as const;
  if (failure.cause === 'noConnection') return offline;
  if (failure.cause === 'noAnswer') return { ...offline, detail: t('refresh.noAnswer') };
  const error = { icon: 'alert-circle-outline', title: t('refresh.failed') } as const;
  if (failure.cause !== 'missingRates') return { ...error, detail: t(`refresh.${failure.cause}`) };
  const missing = t('refresh.missingRates', { codes: failure.codes.join(t('app.comma')) });
  const cure = t('refresh.cure', { count: failure.codes.length });
  return { ...error, detail: failure.isCuredByRemoval ? `${missing}. ${cure}` : missing };
}

/** Puts a report into words. */
export function reportOutcome(report: RefreshReport) {
  if ('failure' in report) return showToast({ ...messageFor(report.failure), topic: 'refresh' });
  withdrawToast('refresh');
  const { t } = getWords();
  const title = t('refresh.done');
  const date = ratesDate(useRates.getState().snapshot, t);
  const detail = report.hasSameRates ? t('refresh.sameRates', { date }) : null;
  if (report.success === 'shown') showToast({ icon: 'checkmark-circle-outline', title, detail });
  if (report.success === 'spoken') announce(title);
}
