/** A phone has the whole app installed. The browser's twin has a service worker keep it. */
export function keepOffline() {
  return function stop() {};
}
