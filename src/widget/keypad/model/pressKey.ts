import type { SumRefusal } from '~/entity/converter';
import type { KeyResult, Refusal } from '~/entity/currency';
import { hapticTick } from '~/entity/preferences';
import { getWords } from '~/shared/i18n';
import { showToast, withdrawToast } from '~/shared/lib/feedback/toasts';
import { adviceOn, groupingHint, limitOf } from './refusalWords';

export type OnKey<Key> = (key: Key) => KeyResult<Refusal | SumRefusal>;

const tell = (title: string, detail: string | null) =>
  showToast({ topic: 'key', icon: 'information-circle-outline', title, detail });

/** Returns the function that takes the key back, unless a limit refused it. */
export function pressKey<Key>(key: Key, onKey: OnKey<Key>) {
  const result = onKey(key);
  hapticTick();
  if ('refusal' in result) {
    tell(limitOf(result.refusal), adviceOn(result.refusal));
    return undefined;
  }
  // The typist is looking at the price tag, so only a correction shows that a message was seen.
  if (key === 'clear' || key === 'backspace') withdrawToast('key');
  const hint = result.mayBeGroupedIn && groupingHint(result.mayBeGroupedIn);
  if (hint) tell(getWords().t('key.countedAsDecimals'), hint);
  return result.takeBack;
}
