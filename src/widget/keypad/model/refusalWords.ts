import { MAX_NUMBERS, type SumRefusal } from '~/entity/converter';
import {
  currencyLabel,
  groupsWithDecimalSign,
  MAX_WHOLE_DIGITS,
  type CurrencyCode,
  type Refusal,
} from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { getWords } from '~/shared/i18n';

export function limitOf(refusal: Refusal | SumRefusal) {
  const { t, language } = getWords();
  if (!('subject' in refusal)) {
    const limit = refusal.limit === 'numbers' ? MAX_NUMBERS : MAX_WHOLE_DIGITS;
    return t(`key.sum.${refusal.limit}`, { limit });
  }
  const { limit, subject, code, decimals } = refusal;
  if (subject === 'rate')
    return t(`key.rate.${limit}`, { limit: limit === 'decimals' ? decimals : MAX_WHOLE_DIGITS });
  if (limit !== 'decimals') return t(`key.${limit}`, { limit: MAX_WHOLE_DIGITS });
  if (subject === 'factor') return t('key.sum.decimals', { limit: decimals });
  const currency = currencyLabel(code, language);
  return decimals === 0
    ? t('key.noDecimals', { currency })
    : t('key.decimals', { currency, count: decimals });
}

export function groupingHint(code: CurrencyCode) {
  const style = useNumberStyle.getState();
  if (!groupsWithDecimalSign(code, style)) return null;
  return getWords().t(style.decimalSeparator === ',' ? 'key.leaveOutComma' : 'key.leaveOutPoint');
}

/**
 * A key past the decimals may start a new price, or go on with one that groups its thousands. Within
 * a sum, C would erase the basket.
 */
export function adviceOn(refusal: Refusal | SumRefusal) {
  if (!('subject' in refusal)) return null;
  const { limit, subject, code, decimals } = refusal;
  if (subject === 'rate' || limit === 'wholeDigits' || decimals === 0) return null;
  const mayBeGrouped = limit === 'secondDecimalSign' || decimals === 2;
  const hint = mayBeGrouped ? groupingHint(code) : null;
  return hint ?? (subject === 'amount' ? getWords().t('key.newAmount') : null);
}
