import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { AppText } from '../AppText';
import { MotionView } from '../MotionView';
import { useMotion } from '../MotionView/motion';

const VARIANTS = {
  primary: { fill: 'bg-accent', tone: 'on-accent' },
  neutral: { fill: 'bg-surface', tone: 'ink' },
  danger: { fill: 'bg-danger', tone: 'on-accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  testID?: string;
}

export function Button({ label, variant = 'primary', ...props }: ButtonProps) {
  const motion = useMotion();
  const scaleTo = (scale: number) => motion.current?.moveTo({ scale }, { duration: 100 });
  const { fill, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      onPressIn={() => scaleTo(0.96)}
      onPressOut={() => scaleTo(1)}
      {...props}>
      <MotionView ref={motion}>
        <View className={clsx('min-h-13 justify-center rounded px-6 py-2', fill)}>
          <AppText tone={tone} isStrong className="text-center">
            {label}
          </AppText>
        </View>
      </MotionView>
    </Pressable>
  );
}
