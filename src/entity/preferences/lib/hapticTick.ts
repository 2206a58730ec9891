import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { usePreferences } from '../model/usePreferences';

// On Android selectionAsync is a 50 ms buzz; the system's own key tick is what a keyboard gives.
const tick = () =>
  Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap)
    : selectionAsync();

export function hapticTick() {
  // A phone without a motor rejects, and the key has to work all the same.
  if (usePreferences.getState().haptics) tick().catch(() => undefined);
}
