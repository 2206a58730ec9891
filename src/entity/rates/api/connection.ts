import {
  addEventListener,
  configure,
  refresh,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { logFailure } from '~/shared/lib/feedback/log';

// Left on, NetInfo would probe a third-party host.
configure({ reachabilityShouldRun: () => false });

// Phones report a connection that they cannot name as not connected, so only its type is telling.
// Chromium is the other way round: offline, its type is "unknown".
const isNone = (state: NetInfoState) =>
  process.env.EXPO_OS === 'web' ? state.isConnected === false : state.type === 'none';

let checksUnderWay = 0;

/** Asks afresh, as a suspended app hears of no changes. Unknown does not count as offline. */
export async function isOffline() {
  checksUnderWay += 1;
  const state = await refresh().catch((error) => logFailure('NetInfo failed', error));
  checksUnderWay -= 1;
  return state ? isNone(state) : false;
}

/**
 * Calls back when a connection is reported, saying whether it is of another type than the last.
 * NetInfo echoes each check to its listeners, and passing those on would make a retry loop.
 */
export function onConnection(listener: (isAnother: boolean) => void) {
  let lastType: string | undefined;
  return addEventListener((state) => {
    const isAnother = lastType !== undefined && state.type !== lastType;
    lastType = state.type;
    if (!isNone(state) && checksUnderWay === 0) listener(isAnother);
  });
}
