import { getWords } from '~/shared/i18n';
import { storageTrouble } from '~/shared/lib/storage/storageTrouble';
import { showToast } from '~/shared/lib/feedback/toasts';

function report() {
  const { trouble } = storageTrouble.getState();
  if (!trouble) return;
  const { t } = getWords();
  showToast({
    icon: 'alert-circle-outline',
    title: t(`storage.${trouble}`),
    detail: t(`storage.${trouble}Detail`),
    isUrgent: true,
  });
}

/** Tells the user of what the launch met, and of each change that cannot be stored. */
export function reportStorageTrouble() {
  report();
  return storageTrouble.subscribe(report);
}
