import { useImperativeHandle } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motionDuration } from '../../lib/reduceMotion';
import { AT_REST, EASE_OUT, type MotionViewProps } from './motion';

const easing = Easing.bezier(...EASE_OUT);

/** The app's one moving part. It takes no touches, so a target stays put while its face travels. */
export function MotionView({ ref, children }: MotionViewProps) {
  const pose = useSharedValue(AT_REST);

  useImperativeHandle(
    ref,
    () => ({
      moveTo(to, { duration: wanted = 0, from } = {}) {
        const target = { ...AT_REST, ...to };
        const duration = motionDuration(wanted);
        if (duration === 0) return pose.set(target);
        if (from) pose.set({ ...AT_REST, ...from });
        pose.set(withTiming(target, { duration, easing, reduceMotion: ReduceMotion.Never }));
      },
    }),
    [pose]
  );

  const style = useAnimatedStyle(() => {
    const { x, y, scale, opacity } = pose.get();
    return { opacity, transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View pointerEvents="none" style={style}>
      {children}
    </Animated.View>
  );
}
