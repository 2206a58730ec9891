import {
  MAX_WHOLE_DIGITS,
  typeKey,
  useConverter,
  type AmountKey,
  type Refusal,
} from '~/entity/converter';
import { CURRENCIES, formatAmount, speakAmount, type CurrencyCode } from '~/entity/currency';
import { hapticTick, useNumberStyle } from '~/entity/preferences';
import { afterPaint } from '~/shared/lib/afterPaint';
import { announce } from '~/shared/lib/announce';
import { showToast } from '~/shared/lib/showToast';

const LIMITS = {
  wholeDigits: () => `An amount takes up to ${MAX_WHOLE_DIGITS} digits`,
  decimals: (code: CurrencyCode) => `${code} has ${CURRENCIES[code].decimals || 'no'} decimals`,
  secondDecimalSign: () => 'The amount already has a decimal sign',
};

function respond(refusal: Refusal | null, amountText: string, code: CurrencyCode) {
  if (refusal) showToast({ icon: 'information-circle-outline', title: LIMITS[refusal](code) });
  else announce(speakAmount(formatAmount(amountText, useNumberStyle.getState()), code));
}

export function pressKey(key: AmountKey) {
  const refusal = typeKey(key);
  const { amountText, baseCode } = useConverter.getState();
  hapticTick();
  afterPaint(() => respond(refusal, amountText, baseCode));
}
