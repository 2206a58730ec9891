import { HOUR } from '~/shared/consts/time';
import { isOnScreen } from '~/shared/lib/appState';
import { isWithin } from '~/shared/lib/isWithin';
import { isOffline } from '../api/connection';
import { fetchRates } from '../api/fetchRates';
import { RATE_LIMIT_PAUSE, REQUEST_TIMEOUT } from '../api/provider';
import { RatesError, type RefreshFailure } from '../lib/failure';
import { judgeAnswer, type ListedCodes } from '../lib/judge';
import { saveSnapshot } from './persistence';
import type { RateSnapshot } from './snapshot';
import { useRates } from './useRates';
import { ASKERS, useRefresh, type Asker } from './useRefresh';

/** Whether the app should refresh by itself. A pull never asks. */
export function isRefreshDue(now: number) {
  const { fetchedAt } = useRates.getState().snapshot;
  const { rateLimitedAt, futureDownload } = useRefresh.getState();
  const isOld = !isWithin(HOUR, fetchedAt, now) || fetchedAt === futureDownload;
  return isOld && !isWithin(RATE_LIMIT_PAUSE, rateLimitedAt, now);
}

// Timers stop while the app is suspended, so a request's age is read from the clock.
const isLive = (startedAt: number) => isWithin(REQUEST_TIMEOUT, startedAt, Date.now());

async function download(
  startedAt: number,
  signal: AbortSignal
): Promise<RateSnapshot | RefreshFailure> {
  // Offline, the system's cache could answer and pass old rates off as new.
  if (await isOffline()) return { cause: 'noConnection' };
  try {
    const snapshot = await fetchRates(signal);
    return isLive(startedAt) ? snapshot : { cause: 'timeout' };
  } catch (error) {
    const failure: RefreshFailure =
      error instanceof RatesError ? error.failure : { cause: 'invalid' };
    // Android can report its own timeout as a plain network error.
    return failure.cause === 'noAnswer' && !isLive(startedAt) ? { cause: 'timeout' } : failure;
  }
}

async function run(startedAt: number, signal: AbortSignal, getListedCodes: () => ListedCodes) {
  const answer = await download(startedAt, signal);
  const { request, rateLimitedAt } = useRefresh.getState();
  if (signal.aborted || !request) return null;

  const failure =
    'cause' in answer
      ? answer
      : judgeAnswer(answer, useRates.getState().snapshot, getListedCodes());
  const snapshot = failure || 'cause' in answer ? null : answer;
  const isUnanswered = failure?.cause === 'noAnswer' || failure?.cause === 'timeout';
  const isUnfinished =
    (isUnanswered && request.wasInterrupted) || (failure !== null && !isOnScreen());
  const outcome = { failure, asker: request.asker, isUnfinished };

  if (snapshot) useRates.setState({ snapshot });
  useRefresh.setState({
    request: null,
    outcome,
    rateLimitedAt: failure?.cause === 'rateLimited' ? Date.now() : failure && rateLimitedAt,
  });
  if (snapshot) await saveSnapshot(snapshot);
  return outcome;
}

/** Gives up the request under way, whose answer is then ignored. */
export function dropRequest() {
  useRefresh.getState().request?.controller.abort();
  useRefresh.setState({ request: null });
}

/** Notes that the app has left the screen, where the system may cut the request under way. */
export const interruptRequest = () =>
  useRefresh.setState(({ request }) => ({
    request: request && { ...request, wasInterrupted: true },
  }));

/**
 * Starts a refresh or joins the one under way. It resolves to null for a request that was left
 * hanging and replaced by a later one.
 */
export function refreshRates(newAsker: Asker, getListedCodes: () => ListedCodes) {
  const { request } = useRefresh.getState();
  const asker =
    request && ASKERS.indexOf(request.asker) > ASKERS.indexOf(newAsker) ? request.asker : newAsker;
  if (request && isLive(request.startedAt)) {
    useRefresh.setState({ request: { ...request, asker } });
    return request.done;
  }

  request?.controller.abort();
  const [startedAt, controller] = [Date.now(), new AbortController()];
  const done = run(startedAt, controller.signal, getListedCodes);
  useRefresh.setState({
    request: { startedAt, controller, asker, wasInterrupted: !isOnScreen(), done },
  });
  return done;
}
