import { getListedCodes } from '~/entity/converter';
import {
  dropRequest,
  interruptRequest,
  isAgeUnknown,
  isOfflineFailure,
  isRefreshDue,
  loadSnapshot,
  onConnection,
  refreshRates,
  updateLastReturn,
  useRates,
  useRefresh,
  type Asker,
  type RefreshOutcome,
} from '~/entity/rates';
import { HOUR, MINUTE, SECOND } from '~/shared/consts/time';
import { isOnScreen, onPresenceChange } from '~/shared/lib/appState';
import { isWithin } from '~/shared/lib/isWithin';
import { reportOutcome } from './reportOutcome';

/** A traveller without data switches apps all day, and needs telling only once. */
const QUIET_SPELL = 6 * HOUR;

const RETRY_DELAYS = [5 * SECOND, 30 * SECOND, 2 * MINUTE];

/** A pull always refreshes. Anything else does on screen, and while the rates are due. */
function refreshFor(asker: Asker) {
  if (asker === 'pull' || (isOnScreen() && isRefreshDue(Date.now())))
    void refreshRates(asker, getListedCodes);
}

/** A fresh start, which has all of its retries ahead. */
function startOver(asker: Asker) {
  useRefresh.setState({ retriesMade: 0 });
  refreshFor(asker);
}

export const pull = () => startOver('pull');

/** Only a refresh that the user asked for shows that it is under way. */
export const useIsPulling = () => useRefresh(({ request }) => request?.asker === 'pull');

async function handleReturn() {
  const now = Date.now();
  const { lastForegroundCheck, request, outcome } = useRefresh.getState();
  const { snapshot } = useRates.getState();
  updateLastReturn({
    lastForegroundCheck: now,
    // After a longer absence a failure is news again, whichever of the next returns meets it.
    ...(!isWithin(QUIET_SPELL, lastForegroundCheck, now) && { toldFailure: null }),
    ...(snapshot.source === 'network' &&
      isAgeUnknown(snapshot, now) && { futureDownload: snapshot.fetchedAt }),
  });

  const unfinished = request ?? (outcome?.isUnfinished ? outcome : null);
  if (unfinished?.asker === 'pull') return pull();
  await loadSnapshot();
  startOver('return');
}

function handleConnection(isAnother: boolean) {
  const { request, outcome } = useRefresh.getState();
  if (!isOnScreen()) return;
  if (request) {
    if (!isAnother) return;
    // It may hang for good on the network that has gone.
    dropRequest();
    startOver(request.asker);
  } else if (outcome?.failure) {
    startOver('retry');
    // With nothing to fetch, the label has no try left that would take its "Offline" away.
    if (isOfflineFailure(outcome.failure) && !useRefresh.getState().request)
      useRefresh.setState({ outcome: null });
  }
}

/** Treats the launch as the first return, then sees each refresh through to its end. */
export function startAutoRefresh() {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const cancelRetry = () => clearTimeout(retryTimer);

  function handleOutcome(outcome: RefreshOutcome) {
    if (!isOnScreen() || outcome.asker === 'background') return;
    if (outcome.isUnfinished) return refreshFor(outcome.asker);
    reportOutcome(outcome);

    const { retriesMade } = useRefresh.getState();
    const delay = RETRY_DELAYS[retriesMade];
    // With no connection there is nothing to repeat: its coming back is the cue.
    const isWorthRepeating =
      outcome.failure && outcome.failure.cause !== 'noConnection' && isRefreshDue(Date.now());
    if (delay === undefined || !isWorthRepeating) return;
    retryTimer = setTimeout(() => {
      useRefresh.setState({ retriesMade: retriesMade + 1 });
      refreshFor('retry');
    }, delay);
  }

  const stops = [
    cancelRetry,
    onConnection(handleConnection),
    onPresenceChange((isActive) => {
      if (isActive) return void handleReturn();
      if (isOnScreen()) return;
      cancelRetry();
      interruptRequest();
    }),
    useRefresh.subscribe(({ request, outcome }, before) => {
      if (request) cancelRetry();
      if (outcome && outcome !== before.outcome) handleOutcome(outcome);
    }),
  ];
  if (isOnScreen()) void handleReturn();
  return () => stops.forEach((stop) => stop());
}
