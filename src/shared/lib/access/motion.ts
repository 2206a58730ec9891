import { AccessibilityInfo } from 'react-native';
import { Easing, ReduceMotion } from 'react-native-reanimated';
import { create } from 'zustand';

// Reanimated's own flag is fixed at launch, so the setting is followed here.
export const useReduceMotion = create<boolean>(() => false);

export function followReduceMotion() {
  const update = (isReduced: boolean) => useReduceMotion.setState(isReduced);
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return () => subscription.remove();
}

export const motionDuration = (duration: number) => (useReduceMotion.getState() ? 0 : duration);

/** The settings of every withTiming in the app. */
export const easeOut = (duration: number) => ({
  duration: motionDuration(duration),
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
});
