import '../../global.css';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppStack, AppTheme, useLaunch } from '~/view/shell';

export { ErrorScreen as ErrorBoundary } from '~/shared/ui';

void preventAutoHideAsync();

export default function RootLayout() {
  if (!useLaunch()) return null;
  return (
    <GestureHandlerRootView>
      <AppTheme>
        <AppStack />
      </AppTheme>
    </GestureHandlerRootView>
  );
}
