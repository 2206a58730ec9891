import { setStringAsync } from 'expo-clipboard';
import { amountIn, useConverter } from '~/entity/converter';
import { formatForClipboard, type CurrencyCode } from '~/entity/currency';
import { hapticTick, useNumberStyle } from '~/entity/preferences';
import { getRates } from '~/entity/rates';
import { showToast } from '~/shared/lib/showToast';

const reportFailure = (detail: string) =>
  showToast({ icon: 'alert-circle-outline', title: "Couldn't copy", detail });

export async function copyAmount(code: CurrencyCode) {
  const amount = amountIn(code, useConverter.getState(), getRates());
  if (amount === null) return reportFailure(`There is no rate for ${code}`);

  const text = formatForClipboard(amount, useNumberStyle.getState());
  if (!(await setStringAsync(text).catch(() => false))) {
    return reportFailure('The clipboard is not available');
  }
  hapticTick();
  showToast({ icon: 'copy-outline', title: `Copied ${text}` });
}
