import { formatForClipboard } from '~/entity/currency';
import { hapticTick, useNumberStyle } from '~/entity/preferences';
import { copyAndTell } from '~/shared/lib/clipboard/copyAndTell';

export async function copyDigits(digits: string) {
  if (await copyAndTell(formatForClipboard(digits, useNumberStyle.getState()))) hapticTick();
}
