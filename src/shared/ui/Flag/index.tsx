import { Text } from 'react-native';

export function Flag({ emoji }: { emoji: string }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className="w-9 text-center font-regular text-[26px] leading-[36px] text-ink">
      {emoji}
    </Text>
  );
}
