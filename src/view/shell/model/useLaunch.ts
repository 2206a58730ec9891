import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { loadConverter } from '~/entity/converter';
import { followNumberStyle, loadPreferences } from '~/entity/preferences';
import { loadSnapshot } from '~/entity/rates';
import { loadFonts } from '~/shared/lib/loadFonts';
import { followReduceMotion } from '~/shared/lib/reduceMotion';
import { scheduleBackgroundRefresh } from '~/widget/background-refresh';
import { loadLastReturn, startAutoRefresh } from '~/widget/refresh';
import { reportStorageTrouble } from './reportStorageTrouble';

/** True once the fonts and every record are in, so the first frame is the user's own screen. */
export function useLaunch() {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // Settled, not fulfilled: a font that fails to load must not keep the numbers away.
    void Promise.allSettled([
      loadFonts(),
      loadConverter(),
      loadPreferences(),
      loadSnapshot(),
      loadLastReturn(),
    ]).then(() => setIsReady(true));
  }, []);

  useEffect(() => {
    if (!isReady) return;
    hide();
    scheduleBackgroundRefresh();
    const stops = [
      followReduceMotion(),
      followNumberStyle(),
      reportStorageTrouble(),
      startAutoRefresh(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [isReady]);

  return isReady;
}
