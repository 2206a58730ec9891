import { logBug, logFailure } from '~/shared/lib/feedback/log';
import { isOnScreen } from '~/shared/lib/lifecycle/appState';
import { fetchRates } from '../api/fetchRates';
import { isLive } from '../api/provider';
import { isUnanswered, RatesError, type RefreshFailure } from '../lib/failure';
import { checkAnswer, type ListedCodes } from '../lib/judge';
import {
  fullerFeedback,
  isHeldBack,
  pauseLeft,
  planRetry,
  TRIGGERS,
  type Trigger,
} from '../lib/policy';
import { adoptStoredSnapshot, saveSnapshot } from './persistence';
import { reportFailure, reportSuccess } from './reports';
import type { RateSnapshot } from './snapshot';
import { getSnapshot, useRates } from './useRates';
import { enter, IDLE, NO_FAILURES, useRefresh, type Attempt } from './useRefresh';

const { getState, setState } = useRefresh;

/** Joins the request under way or starts one. */
export function tryRefresh(trigger: Trigger, getListedCodes: () => ListedCodes) {
  const { phase, feedback } = getState();
  setState({ feedback: fullerFeedback(feedback, TRIGGERS[trigger].feedback) });
  if (phase.name === 'refreshing' && isLive(phase.request.startedAt, Date.now())) {
    const triggers = [...new Set([...phase.attempt.triggers, trigger])];
    return enter({ phase: { ...phase, attempt: { triggers, getListedCodes } } });
  }
  start({ triggers: [trigger], getListedCodes });
}

/** Makes a request, in place of any that is under way. */
export function start(attempt: Attempt) {
  const controller = new AbortController();
  const request = { startedAt: Date.now(), controller, done: download(attempt, controller) };
  enter({ phase: { name: 'refreshing', attempt, request, wasLeft: !isOnScreen() } });
}

/** Asked at the last moment, since a pull, which does not wait, may have joined the try by then. */
function isTryHeldBack() {
  const { phase, backoff } = getState();
  return phase.name === 'refreshing' && isHeldBack(backoff, phase.attempt.triggers, Date.now());
}

async function download({ getListedCodes }: Attempt, controller: AbortController) {
  const outcome = await fetchRates({ signal: controller.signal, isHeldBack: isTryHeldBack })
    .then((answer) => checkAnswer(answer, getSnapshot(), getListedCodes()))
    .catch((error: unknown) => ({ error }));
  const { phase } = getState();
  if (phase.name !== 'refreshing' || phase.request.controller !== controller) return;
  if (!('error' in outcome)) return succeed(outcome);

  const { attempt, wasLeft } = phase;
  const failure = logAsFailure(outcome.error, attempt);
  // The system may have cut it off while the app was away, which says nothing of the network.
  if (wasLeft && isOnScreen() && isUnanswered(failure)) return start(attempt);
  const { backoff, delay } = planRetry(getState().backoff, failure, attempt.triggers, Date.now());
  setState({ backoff });
  owe(attempt, failure, delay);
  return failure;
}

function logAsFailure(error: unknown, { triggers }: Attempt): RefreshFailure {
  const what = `A refresh (${triggers.join(', ')})`;
  if (error instanceof RatesError) {
    logFailure(`${what} failed`, error.message);
    return error.failure;
  }
  logBug(`${what} met a bug`, error);
  return { cause: 'bug' };
}

async function succeed(answer: RateSnapshot) {
  const { feedback } = getState();
  const hasSameRates = answer.providerUpdatedAt === getSnapshot().providerUpdatedAt;
  useRates.setState({ snapshot: answer });
  enter(IDLE);
  reportSuccess(feedback, hasSameRates);
  await saveSnapshot(answer);
}

function owe({ triggers, getListedCodes }: Attempt, failure: RefreshFailure, delay: number) {
  const { feedback, backoff } = getState();
  if (triggers.some((trigger) => TRIGGERS[trigger].setsLabel)) setState({ failure });
  if (!isOnScreen()) return enter({ phase: { name: 'parked' } });
  const wait = Math.max(delay, pauseLeft(backoff, Date.now()));
  const timer = setTimeout(() => tryRefresh('timer', getListedCodes), wait);
  enter({ phase: { name: 'waiting', timer }, feedback: 'none' });
  reportFailure(feedback, failure);
}

/** Reads the stored rates. New ones, from the background task or another tab, are a success. */
export async function loadSnapshot() {
  if (!(await adoptStoredSnapshot())) return;
  if (getState().phase.name === 'refreshing') setState(NO_FAILURES);
  else enter(IDLE);
  reportSuccess('none');
}
