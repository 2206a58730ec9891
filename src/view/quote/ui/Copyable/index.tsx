import type { CurrencyCode } from '~/entity/currency';
import { hapticTick } from '~/entity/preferences';
import { selectField } from '~/entity/quote';
import { HoldArea, type HoldAreaProps } from '~/shared/ui';
import { copyNumber } from '~/widget/board';

/** It selects the field being typed, so that the next digit starts a new number. */
export function copyDigits(digits: string, code: CurrencyCode | null) {
  if (digits === '') return;
  selectField();
  void copyNumber(digits, code);
}

interface CopyableProps extends Omit<HoldAreaProps, 'onHold' | 'onHoldRelease'> {
  digits: string;
  code: CurrencyCode | null;
}

export function Copyable({ digits, code, ...props }: CopyableProps) {
  return <HoldArea onHold={hapticTick} onHoldRelease={() => copyDigits(digits, code)} {...props} />;
}
