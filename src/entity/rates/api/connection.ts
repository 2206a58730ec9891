import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

// Left on, NetInfo would probe a third-party host. Without the probe only isConnected is telling.
configure({ reachabilityShouldRun: () => false });

let checksUnderWay = 0;

/** Asks afresh, as iOS sends no changes to a suspended app. Unknown does not count as offline. */
export async function isOffline() {
  checksUnderWay += 1;
  const state = await refresh().catch(() => null);
  checksUnderWay -= 1;
  return state?.isConnected === false;
}

/** NetInfo echoes each check to its listeners. Passing those on would make a retry loop. */
export const onConnection = (listener: () => void) =>
  addEventListener(({ isConnected }) => {
    if (isConnected && checksUnderWay === 0) listener();
  });
