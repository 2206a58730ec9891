import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '~/shared/lib/windowLayout';

/** Pins a keypad under its children, or beside them in a low, wide window. */
export function WithKeypad({ keypad, children }: PropsWithChildren<{ keypad: ReactNode }>) {
  return (
    <View className={clsx('flex-1', useWindowLayout().hasSideKeypad && 'flex-row')}>
      <View className="flex-1">{children}</View>
      {keypad}
    </View>
  );
}
