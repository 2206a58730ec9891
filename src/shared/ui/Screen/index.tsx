import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '../../consts/layout';
import { PageKind } from '../../lib/touch/windowPlaces';

interface ScreenProps extends PropsWithChildren {
  /** A sheet that the system presents already sits below the status bar. */
  isSystemSheet?: boolean;
  maxWidth?: number;
}

/** The ground and the centred column. Each screen keeps clear of the bottom inset itself. */
export function Screen({ isSystemSheet, maxWidth = COLUMN_WIDTH, children }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  // Hidden from a browser's Tab key and screen readers, but still laid out.
  const isCovered = !useIsFocused();
  return (
    <View
      className={clsx('flex-1 items-center bg-ground', isCovered && 'web:invisible')}
      style={{ paddingTop: isSystemSheet ? 0 : top, paddingLeft: left, paddingRight: right }}>
      <View className="w-full flex-1" style={{ maxWidth }}>
        <PageKind value={isSystemSheet ? 'sheet' : 'window'}>{children}</PageKind>
      </View>
    </View>
  );
}
