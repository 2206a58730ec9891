import { MAX_NUMBERS, type SumRefusal } from '~/entity/converter';
import { MAX_WHOLE_DIGITS, type Refusal } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { getWords } from '~/shared/i18n';

export function limitOf(refusal: Refusal | SumRefusal) {
  const { t } = getWords();
  if (!('subject' in refusal)) {
    const limit = refusal.limit === 'numbers' ? MAX_NUMBERS : MAX_WHOLE_DIGITS;
    return t(`key.sum.${refusal.limit}`, { limit });
  }
  const { limit, subject, decimals } = refusal;
  if (subject === 'rate')
    return t(`key.rate.${limit}`, { limit: limit === 'decimals' ? decimals : MAX_WHOLE_DIGITS });
  if (limit !== 'decimals') return t(`key.${limit}`, { limit: MAX_WHOLE_DIGITS });
  if (subject === 'factor') return t('key.sum.decimals', { limit: decimals });
  return decimals === 0
    ? t('key.noDecimals', { code: subject })
    : t('key.decimals', { code: subject, count: decimals });
}

/** Some price tags group with a dot and a fuel price has three decimals, so it names no price. */
export function groupingHint(refusal: Refusal | SumRefusal) {
  const isThirdDecimal = refusal.limit === 'decimals' && refusal.decimals === 2;
  if (!isThirdDecimal && refusal.limit !== 'secondDecimalSign') return null;
  const isComma = useNumberStyle.getState().decimalSeparator === ',';
  return getWords().t(isComma ? 'key.leaveOutComma' : 'key.leaveOutPoint');
}
