import { BackgroundFetchResult, registerTaskAsync } from 'expo-background-fetch';
import { defineTask } from 'expo-task-manager';
import { HOUR, SECOND } from '~/shared/consts/time';
import { logFailure } from '~/shared/lib/feedback/log';
import { refreshInBackground } from '../model/refreshInBackground';

const TASK = 'refresh-rates';

const RESULTS = {
  updated: BackgroundFetchResult.NewData,
  skipped: BackgroundFetchResult.NoData,
  failed: BackgroundFetchResult.Failed,
};

export const defineBackgroundRefresh = () =>
  defineTask(TASK, async () => RESULTS[await refreshInBackground()]);

export function scheduleBackgroundRefresh() {
  const options = {
    minimumInterval: (6 * HOUR) / SECOND,
    stopOnTerminate: false,
    startOnBoot: true,
  };
  // Expo Go and restricted phones refuse; the refresh on return covers them.
  registerTaskAsync(TASK, options).catch((error) =>
    logFailure('Registering the background task failed', error)
  );
}
