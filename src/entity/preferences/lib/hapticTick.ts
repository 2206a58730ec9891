import { usePreferences } from '../model/usePreferences';
import { keyTick } from './keyTick';

export function hapticTick() {
  // A phone without a motor rejects, and the key has to work all the same.
  if (usePreferences.getState().haptics) keyTick().catch(() => undefined);
}
