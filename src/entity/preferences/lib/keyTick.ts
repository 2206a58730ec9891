import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

// On Android selectionAsync is a 50 ms buzz; the system's own key tick is what a keyboard gives.
export const keyTick = () =>
  Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap)
    : selectionAsync();
