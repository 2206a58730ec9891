import { clsx } from 'clsx';
import { Text } from 'react-native';

export function Flag({ emoji, className }: { emoji: string; className?: string }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={clsx(
        'w-9 text-center font-regular text-[26px] leading-[36px] text-ink',
        className
      )}>
      {emoji}
    </Text>
  );
}
