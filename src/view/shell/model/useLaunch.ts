import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { loadConverter } from '~/entity/converter';
import { followNumberStyle, loadPreferences } from '~/entity/preferences';
import { loadSnapshot } from '~/entity/rates';

import { followReduceMotion } from '~/shared/lib/reduceMotion';
import { settleAfterPaint, useIsSettled } from '~/shared/lib/useIsSettled';
import { scheduleBackgroundRefresh } from '~/widget/background-refresh';
import { loadLastReturn, startAutoRefresh } from '~/widget/refresh';
import { reportStorageTrouble } from './reportStorageTrouble';

/** True once the fonts and every record are in, so the first frame is the user's own screen. */
export function useLaunch(fonts: Promise<void>) {
  const [isReady, setIsReady] = useState(false);
  const isSettled = useIsSettled();

  useEffect(() => {
    void Promise.all([
      fonts,
      loadConverter(),
      loadPreferences(),
      loadSnapshot(),
      loadLastReturn(),
    ]).then(() => setIsReady(true));
  }, [fonts]);

  useEffect(() => {
    if (!isReady) return;
    hide();
    settleAfterPaint();
    return followReduceMotion();
  }, [isReady]);

  useEffect(() => {
    if (!isSettled) return;
    scheduleBackgroundRefresh();
    const stops = [followNumberStyle(), reportStorageTrouble(), startAutoRefresh()];
    return () => stops.forEach((stop) => stop());
  }, [isSettled]);

  return isReady;
}
