import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { easeOut } from '../../lib/access/motion';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const VARIANTS = {
  primary: { fill: 'bg-accent', tone: 'on-accent' },
  neutral: { fill: 'bg-surface', tone: 'ink' },
  danger: { fill: 'bg-danger', tone: 'on-danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  testID?: string;
}

export function Button({ label, variant = 'primary', ...props }: ButtonProps) {
  const scale = useSharedValue(1);
  const shrink = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const scaleTo = (size: number) => scale.set(withTiming(size, easeOut(100)));
  const { fill, tone } = VARIANTS[variant];
  return (
    <Touchable
      className="min-h-13"
      onPressIn={() => scaleTo(0.96)}
      onPressOut={() => scaleTo(1)}
      {...props}>
      <Animated.View style={shrink}>
        <View className={clsx('min-h-13 justify-center rounded px-6 py-2', fill)}>
          <AppText tone={tone} isStrong align="center">
            {label}
          </AppText>
        </View>
      </Animated.View>
    </Touchable>
  );
}
