import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from '~/shared/lib/access/useTextScale';
import { layoutFor, WindowLayoutContext } from '~/shared/lib/layout/windowLayout';
import { useLaunch } from '../../model/launch';
import { AppDirection } from '../AppDirection';
import { AppStack } from '../AppStack';
import { AppTheme } from '../AppTheme';

/** Everything that the screens stand on. It draws nothing until the launch has read what they show. */
export function AppShell() {
  const isReady = useLaunch();
  const { width, height } = useWindowDimensions();
  const { left, right, top, bottom } = useSafeAreaInsets();
  const textScale = useTextScale();
  const layout = useMemo(
    () => layoutFor(width - left - right, height - top - bottom, textScale),
    [width, left, right, height, top, bottom, textScale]
  );

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <WindowLayoutContext value={layout}>
        <AppTheme>
          <AppDirection>
            <AppStack />
          </AppDirection>
        </AppTheme>
      </WindowLayoutContext>
    </GestureHandlerRootView>
  );
}
