import type { SumRefusal } from '~/entity/converter';
import type { KeyResult, Refusal } from '~/entity/currency';
import { hapticTick } from '~/entity/preferences';
import { showToast, withdrawToast } from '~/shared/lib/feedback/toasts';
import { groupingHint, limitOf } from './refusalWords';

export type OnKey<Key> = (key: Key) => KeyResult<Refusal | SumRefusal>;

/** Returns the function that takes the key back, unless a limit refused it. */
export function pressKey<Key>(key: Key, onKey: OnKey<Key>) {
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
