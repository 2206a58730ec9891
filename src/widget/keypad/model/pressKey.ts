import { MAX_WHOLE_DIGITS, type AmountKey, type KeyResult, type Refusal } from '~/entity/currency';
import { hapticTick, useNumberStyle } from '~/entity/preferences';
import { getWords } from '~/shared/i18n';
import { showToast, withdrawToast } from '~/shared/lib/toasts';

export type OnKey = (key: AmountKey) => KeyResult;

function limitOf({ limit, subject, decimals }: Refusal) {
  const { t } = getWords();
  if (subject === 'rate')
    return t(`key.rate.${limit}`, { limit: limit === 'decimals' ? decimals : MAX_WHOLE_DIGITS });
  if (limit !== 'decimals') return t(`key.${limit}`, { limit: MAX_WHOLE_DIGITS });
  return decimals === 0
    ? t('key.noDecimals', { code: subject })
    : t('key.decimals', { code: subject, count: decimals });
}

/** Some price tags group with a dot and a fuel price has three decimals, so it names no price. */
function groupingHint({ limit, decimals }: Refusal) {
  if (limit !== 'secondDecimalSign' && !(limit === 'decimals' && decimals === 2)) return null;
  const isComma = useNumberStyle.getState().decimalSeparator === ',';
  return getWords().t(isComma ? 'key.leaveOutComma' : 'key.leaveOutPoint');
}

/** Returns the function that takes the key back, unless a limit refused it. */
export function pressKey(key: AmountKey, onKey: OnKey) {
  const result = onKey(key);
  hapticTick();
  if ('takeBack' in result) {
    withdrawToast('key');
    return result.takeBack;
  }
  showToast({
    topic: 'key',
    icon: 'information-circle-outline',
    title: limitOf(result.refusal),
    detail: groupingHint(result.refusal),
  });
  return undefined;
}
