import { currencyLabel, formatForClipboard, type CurrencyCode } from '~/entity/currency';
import { hapticTick, useNumberStyle } from '~/entity/preferences';
import { getWords } from '~/shared/i18n';
import { copyAndTell } from '~/shared/lib/clipboard/copyAndTell';
import { HoldArea, type HoldAreaProps } from '~/shared/ui';

/** A rate has no currency to name. */
export function copyDigits(digits: string, code: CurrencyCode | null) {
  const text = formatForClipboard(digits, useNumberStyle.getState());
  if (digits !== '') void copyAndTell(text, code ? currencyLabel(code, getWords().language) : '');
}

interface CopyableProps extends Omit<HoldAreaProps, 'onHold' | 'onHoldRelease'> {
  digits: string;
  code: CurrencyCode | null;
}

export function Copyable({ digits, code, ...props }: CopyableProps) {
  return <HoldArea onHold={hapticTick} onHoldRelease={() => copyDigits(digits, code)} {...props} />;
}
