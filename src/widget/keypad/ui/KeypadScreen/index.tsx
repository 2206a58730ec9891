import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { Screen } from '~/shared/ui';

/** A screen with a keypad pinned under its children, or beside them in a wide window. */
export function KeypadScreen({ keypad, children }: PropsWithChildren<{ keypad: ReactNode }>) {
  const { hasSideKeypad, listWidth, keypadWidth } = useWindowLayout();
  return (
    <Screen maxWidth={hasSideKeypad ? listWidth + keypadWidth : undefined}>
      <View className={clsx('flex-1', hasSideKeypad && 'flex-row')}>
        <View className="flex-1" style={{ maxWidth: listWidth }}>
          {children}
        </View>
        {keypad}
      </View>
    </Screen>
  );
}
