import { pause } from '~/entity/converter';
import { currencyLabel, formatForClipboard, type CurrencyCode } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { getWords } from '~/shared/i18n';
import { copyAndTell } from '~/shared/lib/clipboard/copyAndTell';

/** A copy on any screen is a pause for the card. A rate has no currency to name. */
export function copyNumber(digits: string, code: CurrencyCode | null) {
  pause();
  const text = formatForClipboard(digits, useNumberStyle.getState());
  return copyAndTell(text, code ? currencyLabel(code, getWords().language) : '');
}
