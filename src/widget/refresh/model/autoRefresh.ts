import {
  isRefreshDue,
  loadSnapshot,
  onConnection,
  useRates,
  whenRefreshSettles,
} from '~/entity/rates';
import { MINUTE } from '~/shared/consts/time';
import { isOnScreen, onReturn } from '~/shared/lib/appState';
import { isWithin } from '~/shared/lib/isWithin';
import { lastReturn, updateLastReturn } from './lastReturn';
import { refreshAndReport } from './refreshAndReport';

/** A traveller without data switches apps all day, and needs telling only once. */
const QUIET_SPELL = 10 * MINUTE;

async function refreshIfDue() {
  if (!isRefreshDue(useRates.getState(), Date.now())) return;
  await refreshAndReport({ mayRepeatFailure: false });
}

async function handleReturn() {
  const now = Date.now();
  const isQuiet = isWithin(QUIET_SPELL, lastReturn.getState().lastForegroundCheck, now);
  // After a longer absence a failure is news again, whichever of the next returns meets it.
  updateLastReturn({ lastForegroundCheck: now, ...(!isQuiet && { toldFailure: null }) });
  await loadSnapshot();
  await refreshIfDue();
}

async function handleConnection() {
  // A request that was under way as the network changed may yet fail.
  await whenRefreshSettles();
  const isUnfinished = useRates.getState().refreshState === 'failedOffline';
  if (isUnfinished && isOnScreen()) await refreshIfDue();
}

/** Treats the launch as the first return, then follows the app and the connection. */
export function startAutoRefresh() {
  const stops = [onReturn(handleReturn), onConnection(handleConnection)];
  if (isOnScreen()) void handleReturn();
  return () => stops.forEach((stop) => stop());
}
