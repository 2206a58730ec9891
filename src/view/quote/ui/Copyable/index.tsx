import { pause } from '~/entity/converter';
import { currencyLabel, formatForClipboard, type CurrencyCode } from '~/entity/currency';
import { hapticTick, useNumberStyle } from '~/entity/preferences';
import { selectField } from '~/entity/quote';
import { getWords } from '~/shared/i18n';
import { copyAndTell } from '~/shared/lib/clipboard/copyAndTell';
import { HoldArea, type HoldAreaProps } from '~/shared/ui';

/** A copy is a pause, so the next digit starts a new number. A rate has no currency to name. */
export function copyDigits(digits: string, code: CurrencyCode | null) {
  if (digits === '') return;
  pause();
  selectField();
  const text = formatForClipboard(digits, useNumberStyle.getState());
  void copyAndTell(text, code ? currencyLabel(code, getWords().language) : '');
}

interface CopyableProps extends Omit<HoldAreaProps, 'onHold' | 'onHoldRelease'> {
  digits: string;
  code: CurrencyCode | null;
}

export function Copyable({ digits, code, ...props }: CopyableProps) {
  return <HoldArea onHold={hapticTick} onHoldRelease={() => copyDigits(digits, code)} {...props} />;
}
