import { selectionAsync } from 'expo-haptics';
import { usePreferences } from '../model/usePreferences';

export function hapticTick() {
  // A phone without a motor rejects, and the key has to work all the same.
  if (usePreferences.getState().haptics) selectionAsync().catch(() => undefined);
}
