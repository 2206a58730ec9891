import {
  editAmount,
  groupedPrice,
  MAX_WHOLE_DIGITS,
  type Amount,
  type AmountKey,
  type Refusal,
} from '~/entity/converter';
import { formatAmount, type CurrencyCode } from '~/entity/currency';
import { hapticTick, useNumberStyle } from '~/entity/preferences';
import { getWords } from '~/shared/i18n';
import { announce } from '~/shared/lib/screenReader';
import { showToast } from '~/shared/lib/toasts';

/** A number that the keypad edits. */
export interface AmountField {
  /** Its currency, or null for a rate. */
  code: CurrencyCode | null;
  decimals: number;
  read: () => Amount;
  write: (amount: Amount) => void;
  /** Its words for a screen reader, given its text. */
  speak: (text: string) => string;
}

function limitOf(refusal: Refusal, { code, decimals }: AmountField) {
  const { t } = getWords();
  if (refusal === 'wholeDigits') return t('key.wholeDigits', { limit: MAX_WHOLE_DIGITS });
  if (refusal === 'secondDecimalSign') return t('key.secondSign');
  if (code === null) return t('key.rateDecimals', { limit: decimals });
  return decimals === 0
    ? t('key.noDecimals', { code })
    : t('key.decimals', { code, count: decimals });
}

function priceHint(digits: string) {
  const style = useNumberStyle.getState();
  const price = formatAmount(digits, style);
  return getWords().t(style.decimalSeparator === ',' ? 'key.leaveOutComma' : 'key.leaveOutPoint', {
    price,
  });
}

/** Returns the function that takes the key back, unless a limit refused it. */
export function pressKey(key: AmountKey, field: AmountField) {
  const { amountText, isSelected } = field.read();
  const edit = editAmount({ amountText, isSelected }, key, field.decimals);
  hapticTick();
  if ('refusal' in edit) {
    const price = edit.refusal === 'decimals' ? groupedPrice(amountText, key) : null;
    showToast({
      icon: 'information-circle-outline',
      title: limitOf(edit.refusal, field),
      detail: price && priceHint(price),
    });
    return undefined;
  }

  field.write({ amountText: edit.text, isSelected: false });
  // The next key has to be able to cut this short.
  announce(field.speak(formatAmount(edit.text, useNumberStyle.getState())), 'default');

  return function takeBack() {
    // Not once another finger has typed or swapped.
    const now = field.read();
    if (now.amountText === edit.text && !now.isSelected) field.write({ amountText, isSelected });
  };
}
