import '../../global.css';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { loadFonts } from '~/shared/lib/loadFonts';
import { AppStack, AppTheme, GestureRoot, SecondTapShield, useLaunch } from '~/view/shell';

export { ErrorScreen as ErrorBoundary } from '~/shared/ui';

void preventAutoHideAsync();
// Started here, the fonts load while the router sets itself up.
const fonts = loadFonts();

export default function RootLayout() {
  if (!useLaunch(fonts)) return null;
  return (
    <GestureRoot>
      <AppTheme>
        <AppStack />
        <SecondTapShield />
      </AppTheme>
    </GestureRoot>
  );
}
