import { getWords } from '../../i18n';
import { copyText } from './copyText';
import { showToast } from '../feedback/toasts';

/** Copies an amount and says how that went. */
export async function copyAndTell(amount: string, currency: string) {
  const { t } = getWords();
  const isCopied = await copyText(amount).catch(() => false);
  showToast(
    isCopied
      ? { icon: 'copy-outline', title: t('row.copied', { amount, currency }) }
      : { icon: 'alert-circle-outline', title: t('row.copyFailed'), detail: t('row.noClipboard') }
  );
}
