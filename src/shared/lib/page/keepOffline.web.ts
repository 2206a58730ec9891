import { logFailure } from '../feedback/log';

/** Only a release has the worker, and only HTTPS and localhost may use one. */
export function keepOffline() {
  if (__DEV__) return;
  navigator.serviceWorker
    ?.register('/sw.js')
    .catch((error) => logFailure('The service worker was not registered', error));
}
