import type { SumRefusal } from '~/entity/converter';
import type { KeyResult, Refusal } from '~/entity/currency';
import { hapticTick, useNumberStyle } from '~/entity/preferences';
import { getWords } from '~/shared/i18n';
import { showToast, withdrawToast } from '~/shared/lib/feedback/toasts';
import { actsOnRelease, type KeyName } from '../lib/keyGrid';
import { adviceOn, groupingHint, limitOf } from './refusalWords';

export type OnKey<Key> = (key: Key) => KeyResult<Refusal | SumRefusal>;

const tell = (title: string, detail: string | null) =>
  showToast({ topic: 'key', icon: 'information-circle-outline', title, detail });

/** Returns the function that takes the key back, unless a limit refused it. */
export function pressKey<Key extends KeyName>(key: Key, onKey: OnKey<Key>) {
  const result = onKey(key);
  hapticTick();
  if ('refusal' in result) {
    tell(limitOf(result.refusal), adviceOn(result.refusal));
    return undefined;
  }
  // The typist is looking at the price tag, so a message stays until a correction or =.
  if (actsOnRelease(key)) withdrawToast('key');
  const hint = result.mayBeGroupedIn && groupingHint(result.mayBeGroupedIn);
  if (hint) tell(getWords().t('key.countedAsDecimals'), hint);
  return result.takeBack;
}

/** No key takes it down, since whoever meant a decimal sign may reach Enter without looking up. */
export function tellOfSkippedSign() {
  const { t } = getWords();
  const sign = useNumberStyle.getState().decimalSeparator === ',' ? 'comma' : 'point';
  const [title, detail] = [t(`key.decimalIs.${sign}`), t('key.groupingSkipped')];
  showToast({ icon: 'information-circle-outline', title, detail });
}
