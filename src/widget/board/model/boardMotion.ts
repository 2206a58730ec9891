import { useCallback, useEffect, type ComponentProps } from 'react';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useConverter } from '~/entity/converter';
import { useRates } from '~/entity/rates';
import { easeOut, useReduceMotion } from '~/shared/lib/access/motion';

const FADE = { from: 0.55, to: 1, duration: 120 };
const SWAP_DURATION = 260;

function play(value: SharedValue<number>, { from, to, duration }: typeof FADE) {
  if (useReduceMotion.getState()) return;
  value.set(from);
  value.set(withTiming(to, easeOut(duration)));
}

export type AnimatedViewStyle = ComponentProps<typeof Animated.View>['style'];

/** One animated style that every amount shares, so a key starts one fade and not a dozen. */
export function useNumberFade() {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const stops = [
      useConverter.subscribe((now, before) => {
        // A swap leaves the rows' values as they were, and has a motion of its own.
        if (now.amountText !== before.amountText && now.baseCode === before.baseCode)
          play(opacity, FADE);
      }),
      useRates.subscribe((now, before) => now.snapshot !== before.snapshot && play(opacity, FADE)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

/** A swap happens at once. The card then rises from the tapped row, and uncovers the old base. */
export function useCardRise() {
  const drop = useSharedValue(0);
  return {
    rise: useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] })),
    riseFrom: useCallback(
      (from: number) => play(drop, { from, to: 0, duration: SWAP_DURATION }),
      [drop]
    ),
  };
}
