import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_TIME = 350;

export const useShieldedSpot = create<{ spot: { x: number; y: number } | null }>(() => ({
  spot: null,
}));

/** For a target that vanishes when tapped: a double tap's second half must not hit what lay under it. */
export function shieldFromSecondTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
  // A screen reader's or a keyboard's press has no place on the screen.
  if (!pageX || !pageY) return;
  const spot = { x: pageX, y: pageY };
  useShieldedSpot.setState({ spot });
  setTimeout(() => {
    if (useShieldedSpot.getState().spot === spot) useShieldedSpot.setState({ spot: null });
  }, DOUBLE_TAP_TIME);
}
