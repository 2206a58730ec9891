import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { usePreferences, useScheme } from '~/entity/preferences';
import { paletteFor } from '~/shared/consts/palette';
import { tintSystemBar } from '~/shared/lib/page/tintSystemBar';
import { PaletteContext, ThemeScope } from '~/shared/ui';

export function AppTheme({ children }: PropsWithChildren) {
  const scheme = useScheme();
  const accent = usePreferences((state) => state.accent);
  const palette = useMemo(() => paletteFor(scheme, accent), [scheme, accent]);
  const barIcons = scheme === 'dark' ? 'light' : 'dark';

  // The window's own colour shows behind screen transitions and while rotating.
  useEffect(() => {
    void setBackgroundColorAsync(palette.ground);
    tintSystemBar(palette.ground);
  }, [palette.ground]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={barIcons} />
      <NavigationBar style={barIcons} />
      <ThemeScope>{children}</ThemeScope>
    </PaletteContext>
  );
}
