import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { pause } from '~/entity/converter';
import { followNumberStyle } from '~/entity/preferences';
import { loadLastReturn, loadSnapshot } from '~/entity/rates';
import { getWords } from '~/shared/i18n';
import { afterPaint } from '~/shared/lib/lifecycle/afterPaint';
import { loadArabicFonts, loadFonts } from '~/shared/lib/fonts/loadFonts';
import { logFailure } from '~/shared/lib/feedback/log';
import { followReduceMotion } from '~/shared/lib/access/motion';
import { onAbsence } from '~/shared/lib/lifecycle/onAbsence';
import { keepOffline } from '~/shared/lib/page/keepOffline';
import { scheduleBackgroundRefresh } from '~/widget/background-refresh';
import { startAutoRefresh } from '~/widget/refresh';
import { followStorage, loadUsersRecords } from './followStorage';
import { reportStorageTrouble } from './reportStorageTrouble';

// The launch, in order:
// 1. Behind the splash screen, read the records and the fonts while the router sets itself up.
// 2. Draw the user's own screen, ready for a touch, and lift the splash screen.
// 3. Once that frame is painted, start the services.

let reading: Promise<unknown> | undefined;

const attempt = (name: string, work: Promise<unknown>) =>
  work.catch((error) => logFailure(`The launch step "${name}" failed`, error));

/** Step 1. Whatever fails here has a default, and must not keep the numbers away. */
export function beginLaunch() {
  void attempt('splash screen', preventAutoHideAsync());
  reading = Promise.all([
    attempt('fonts', loadFonts()),
    attempt('records', loadUsersRecords()).then(
      () => getWords().language === 'ar' && attempt('Arabic fonts', loadArabicFonts())
    ),
    attempt('rates', loadSnapshot()),
    attempt('last return', loadLastReturn()),
  ]);
}

/** Step 3. No service depends on a screen or on another. Each returns the function that stops it. */
function startServices() {
  scheduleBackgroundRefresh();
  return [
    keepOffline(),
    followReduceMotion(),
    followNumberStyle(),
    onAbsence(pause),
    followStorage(),
    reportStorageTrouble(),
    startAutoRefresh(),
  ];
}

/** Step 2: true once the screens may be drawn. */
export function useLaunch() {
  const [isRead, setIsRead] = useState(false);

  useEffect(() => void reading?.then(() => setIsRead(true)), []);

  useEffect(() => {
    if (!isRead) return;
    hide();
    let stops: (() => void)[] = [];
    const cancelStart = afterPaint(() => (stops = startServices()));
    return () => [cancelStart, ...stops].forEach((stop) => stop());
  }, [isRead]);

  return isRead;
}
