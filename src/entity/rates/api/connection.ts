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

/** Asks afresh, as a suspended app hears of no changes. Unknown does not count as offline. */
export async function isOffline() {
  const state = await refresh().catch((error) => logFailure('NetInfo failed', error));
  return state ? isNone(state) : false;
}

/**
 * Calls back when a connection appears, or gives way to one of another type. NetInfo also reports
 * each check, and changes such as 4G to 5G, which are no reason to ask the provider again.
 */
export function onNewConnection(listener: () => void) {
  let lastType: string | undefined;
  return addEventListener((state) => {
    const type = isNone(state) ? 'none' : state.type;
    const isNew = type !== 'none' && lastType !== undefined && type !== lastType;
    lastType = type;
    if (isNew) listener();
  });
}
