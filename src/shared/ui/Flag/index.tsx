import { clsx } from 'clsx';
import { Text } from 'react-native';

const SIZES = {
  small: 'w-8 text-[20px] leading-[26px]',
  large: 'w-9 text-[26px] leading-[36px]',
};

interface FlagProps {
  emoji: string;
  size?: keyof typeof SIZES;
  className?: string;
}

export function Flag({ emoji, size = 'large', className }: FlagProps) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={clsx('text-center font-regular text-ink', SIZES[size], className)}>
      {emoji}
    </Text>
  );
}
