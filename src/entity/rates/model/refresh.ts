import { isOnScreen } from '~/shared/lib/lifecycle/appState';
import { logBug, logFailure } from '~/shared/lib/feedback/log';
import { fetchRates } from '../api/fetchRates';
import { isLive } from '../api/provider';
import { failureKind, RatesError, type RefreshFailure } from '../lib/failure';
import { isAgeUnknown, isDue } from '../lib/freshness';
import { checkAnswer, type ListedCodes } from '../lib/judge';
import { mayRepeatToast, pauseLeft, retryDelay } from '../lib/timing';
import { updateLastReturn, useLastReturn } from './lastReturn';
import { adoptStoredSnapshot, saveSnapshot } from './persistence';
import type { RateSnapshot } from './snapshot';
import { useRates } from './useRates';
import { ASKERS, enter, IDLE, requestOf, useRefresh, type Asker, type Refresh } from './useRefresh';

/** What the user is to hear of. Even a silent success is reported, as it ends a failure's toast. */
export type RefreshReport =
  | { failure: RefreshFailure }
  | { success: 'silent' | 'spoken' | 'shown'; hasNothingNewer?: boolean };

/** What the layer above supplies. With no screen there is nobody to report to. */
const client = {} as { getListedCodes(): ListedCodes; report?(report: RefreshReport): void };

export const connectRefresh = (given: typeof client) => void Object.assign(client, given);

const state = useRefresh.getState;
const inHand = () => useRates.getState().snapshot;
const isOwed = () => state().phase.name !== 'idle';
const areRatesDue = () => isDue(inHand(), useLastReturn.getState().futureDownload, Date.now());

/** Joins the request under way or starts one, on behalf of whoever hears most. */
function ask(newAsker: Asker, retries = 0) {
  if (!isOnScreen() && newAsker !== 'background') return;
  const { phase, rateLimitedAt } = state();
  const isOutranked = 'asker' in phase && ASKERS.indexOf(phase.asker) > ASKERS.indexOf(newAsker);
  const asker = isOutranked ? phase.asker : newAsker;
  if (phase.name === 'refreshing' && isLive(phase.request.startedAt, Date.now()))
    return enter({ phase: { ...phase, asker }, retries });
  const pause = asker === 'pull' && isOnScreen() ? 0 : pauseLeft(rateLimitedAt, Date.now());
  return pause > 0 ? owe(asker, pause, { retries }) : start(asker, retries);
}

function start(asker: Asker, retries = 0) {
  const controller = new AbortController();
  const request = { startedAt: Date.now(), controller, done: download(controller) };
  enter({ phase: { name: 'refreshing', asker, request, wasLeft: !isOnScreen() }, retries });
}

function owe(asker: Asker, delay: number, change?: Partial<Refresh>) {
  if (!isOnScreen()) return enter({ ...change, phase: { name: 'parked', asker } });
  const timer = setTimeout(() => ask('retry', state().retries + 1), delay);
  enter({ ...change, phase: { name: 'waiting', timer } });
}

async function download(controller: AbortController) {
  const outcome = await fetchRates(controller.signal)
    .then((answer) => checkAnswer(answer, inHand(), client.getListedCodes()))
    .catch((error: unknown) => ({ error }));
  const { phase } = state();
  if (phase.name !== 'refreshing' || phase.request.controller !== controller) return;
  return 'error' in outcome ? fail(outcome.error, phase) : succeed(outcome, phase.asker);
}

async function succeed(answer: RateSnapshot, asker: Asker) {
  const isSilent = asker === 'background' || !isOnScreen();
  const success = isSilent ? 'silent' : asker === 'pull' ? 'shown' : 'spoken';
  const hasNothingNewer = answer.providerUpdatedAt === inHand().providerUpdatedAt;
  useRates.setState({ snapshot: answer });
  enter(IDLE);
  client.report?.({ success, hasNothingNewer });
  await saveSnapshot(answer);
}

function fail(error: unknown, { asker, wasLeft }: { asker: Asker; wasLeft: boolean }) {
  const failure: RefreshFailure = error instanceof RatesError ? error.failure : { cause: 'bug' };
  if (error instanceof RatesError) logFailure(`A refresh (${asker}) failed`, error.message);
  else logBug(`A refresh (${asker}) met a bug`, error);
  // The system may have cut it off while the app was away, which says nothing of the network.
  if (wasLeft && isOnScreen() && ['noAnswer', 'timeout'].includes(failure.cause))
    return start(asker);

  const now = Date.now();
  const rateLimitedAt = failure.cause === 'rateLimited' ? now : state().rateLimitedAt;
  const delay = Math.max(retryDelay(state().retries), pauseLeft(rateLimitedAt, now));
  // The background task reports nothing, not even in the label.
  owe(asker, delay, { rateLimitedAt, ...(asker !== 'background' && { failure }) });

  const shownAt = `${failureKind(failure)}At` as const;
  const isNews = mayRepeatToast(useLastReturn.getState()[shownAt], inHand().fetchedAt, now);
  if (isOnScreen() && (asker === 'pull' || (asker === 'return' && isNews))) {
    updateLastReturn({ [shownAt]: now });
    client.report?.({ failure });
  }
  return failure;
}

/** Reads the stored rates. New ones, from the background task or another tab, are a success. */
export async function loadSnapshot() {
  if (!(await adoptStoredSnapshot())) return;
  const { phase } = state();
  enter(phase.name === 'refreshing' ? { ...IDLE, phase } : IDLE);
  client.report?.({ success: 'silent' });
}

/** All that can happen to a refresh from outside. One that failed is owed until one succeeds. */
export const refreshOn = {
  pull: () => ask('pull'),

  async return() {
    const [snapshot, now] = [inHand(), Date.now()];
    const isAhead = snapshot.source === 'network' && isAgeUnknown(snapshot, now);
    const futureDownload = isAhead ? snapshot.fetchedAt : useLastReturn.getState().futureDownload;
    updateLastReturn({ lastForegroundCheck: now, futureDownload });
    await loadSnapshot();
    if (areRatesDue()) ask('return');
    else if (isOwed()) ask('retry');
  },

  leave() {
    const { phase } = state();
    if (phase.name === 'refreshing') enter({ phase: { ...phase, wasLeft: true } });
    if (phase.name === 'waiting') enter({ phase: { name: 'parked', asker: 'retry' } });
  },

  connection(isAnother: boolean) {
    const { phase } = state();
    // A request may hang for good on the network that has gone.
    if (phase.name === 'refreshing' && isAnother && isOnScreen()) start(phase.asker);
    else if (isOwed()) ask('retry');
  },

  listChange() {
    const { failure } = state();
    if (failure?.cause !== 'missingRates') return;
    if (failure.codes.some((code) => !client.getListedCodes().needed.includes(code))) ask('retry');
  },

  async backgroundTask() {
    const before = inHand();
    if (areRatesDue() || isOwed()) ask('background');
    const failure = await requestOf(state().phase)?.done;
    if (failure && failureKind(failure) === 'failedError') return 'failed';
    return inHand() === before ? 'skipped' : 'updated';
  },
};
