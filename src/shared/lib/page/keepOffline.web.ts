import { logFailure } from '../feedback/log';
import { onReturn } from '../lifecycle/appState';
import { useOfflineCopy } from './useOfflineCopy';

/** A browser forgets a first worker whose download failed, and does nothing for one that it has. */
function register() {
  navigator.serviceWorker
    .register(`${process.env.EXPO_BASE_URL ?? ''}/sw.js`)
    .catch((error) => logFailure('The service worker was not registered', error));
}

export function keepOffline() {
  // Only a release has the worker, and only HTTPS and localhost may use one.
  if (__DEV__ || !navigator.serviceWorker) {
    useOfflineCopy.setState({ status: 'unavailable' });
    return function stop() {};
  }

  useOfflineCopy.setState({ status: 'pending' });
  // A worker becomes active only once it holds every file.
  void navigator.serviceWorker.ready.then(() => useOfflineCopy.setState({ status: 'ready' }));

  register();
  addEventListener('online', register);
  const stopOnReturn = onReturn(register);
  return function stop() {
    removeEventListener('online', register);
    stopOnReturn();
  };
}
