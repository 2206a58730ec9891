import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { loadConverter, selectAfterAbsence } from '~/entity/converter';
import { followNumberStyle, loadPreferences } from '~/entity/preferences';
import { loadSnapshot } from '~/entity/rates';
import { afterPaint } from '~/shared/lib/afterPaint';
import { loadFonts } from '~/shared/lib/loadFonts';
import { followReduceMotion } from '~/shared/lib/motion';
import { scheduleBackgroundRefresh } from '~/widget/background-refresh';
import { loadLastReturn, startAutoRefresh } from '~/widget/refresh';
import { reportStorageTrouble } from './reportStorageTrouble';

// At module scope, as the router would hide the splash screen with its own first render.
void preventAutoHideAsync();

/** Whatever fails here has a default, and must not keep the numbers away. */
const readForFirstFrame = () =>
  Promise.allSettled([
    loadFonts(),
    loadConverter(),
    loadPreferences(),
    loadSnapshot(),
    loadLastReturn(),
  ]);

/** None depends on a screen or on another. Each returns the function that stops it. */
const SERVICES = [
  followReduceMotion,
  followNumberStyle,
  selectAfterAbsence,
  reportStorageTrouble,
  startAutoRefresh,
];

/**
 * The launch, in order:
 * 1. Behind the splash screen, read the records and the fonts.
 * 2. Draw the user's own screen, ready for a touch, and lift the splash screen.
 * 3. Once that frame is painted, start the services.
 */
export function useLaunch() {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => void readForFirstFrame().then(() => setIsReady(true)), []);

  useEffect(() => {
    if (!isReady) return;
    hide();
    let stops: (() => void)[] = [];
    const cancelStart = afterPaint(() => {
      scheduleBackgroundRefresh();
      stops = SERVICES.map((start) => start());
    });
    return () => [cancelStart, ...stops].forEach((stop) => stop());
  }, [isReady]);

  return isReady;
}
