import { createStore } from 'zustand';
import type { CurrencyCode } from '~/entity/currency';
import { isWithin } from '~/shared/lib/isWithin';
import { isOffline } from '../api/connection';
import { fetchRates } from '../api/fetchRates';
import { REQUEST_TIMEOUT } from '../api/provider';
import { RatesError, type RatesFailure } from '../api/RatesError';
import { saveSnapshot } from './persistence';
import type { RateSnapshot } from './snapshot';
import { getRates, useRates, type RefreshOutcome } from './useRates';

interface Attempt {
  startedAt: number;
  controller: AbortController;
  outcome: Promise<RefreshOutcome | null>;
}

type ListedCodes = () => readonly CurrencyCode[];

const underWay = createStore<{ attempt: Attempt | null }>(() => ({ attempt: null }));

const failed = (lastError: string): RefreshOutcome => ({ refreshState: 'failedError', lastError });

const FAILURES: Record<RatesFailure, RefreshOutcome> = {
  offline: { refreshState: 'failedOffline', lastError: null },
  timeout: failed('The rates service took too long'),
  rateLimited: failed('The rates service is busy'),
  server: failed('The rates service has a problem'),
  invalid: failed('The answer was not valid rates'),
};

// Timers stop while the app is suspended, so a request's age is read from the clock.
const isLive = (startedAt: number) => isWithin(REQUEST_TIMEOUT, startedAt, Date.now());

async function download(startedAt: number, signal: AbortSignal) {
  // Offline, the system's cache could answer and pass old rates off as new.
  if (await isOffline()) return 'offline';
  try {
    const snapshot = await fetchRates(signal);
    return isLive(startedAt) ? snapshot : 'timeout';
  } catch (error) {
    const failure = error instanceof RatesError ? error.failure : 'invalid';
    // Android can report its own timeout as a plain network error.
    return failure === 'offline' && !isLive(startedAt) ? 'timeout' : failure;
  }
}

function judge(answer: RateSnapshot | RatesFailure, getListedCodes: ListedCodes): RefreshOutcome {
  if (typeof answer === 'string') return { ...FAILURES[answer] };
  // A listed currency that has no rate already must not hold up the others.
  const lost = new Set(getListedCodes().filter((code) => getRates()[code] && !answer.rates[code]));
  return lost.size > 0
    ? failed(`No valid rate for ${[...lost].join(', ')}`)
    : { refreshState: 'idle', lastError: null };
}

async function run(startedAt: number, signal: AbortSignal, getListedCodes: ListedCodes) {
  const answer = await download(startedAt, signal);
  if (signal.aborted) return null;
  underWay.setState({ attempt: null });
  if (answer === 'rateLimited') useRates.setState({ rateLimitedAt: Date.now() });

  const outcome = judge(answer, getListedCodes);
  if (typeof answer === 'string' || outcome.refreshState !== 'idle') {
    useRates.setState(outcome);
  } else {
    useRates.setState({ ...outcome, snapshot: answer, rateLimitedAt: null });
    await saveSnapshot(answer);
  }
  return outcome;
}

/**
 * Starts a refresh or joins the one under way; all who join get the same outcome object.
 * It resolves to null for a request that was left hanging and replaced by a later one.
 */
export function refreshRates(getListedCodes: ListedCodes) {
  const { attempt } = underWay.getState();
  if (attempt && isLive(attempt.startedAt)) return attempt.outcome;
  attempt?.controller.abort();

  const startedAt = Date.now();
  const controller = new AbortController();
  const outcome = run(startedAt, controller.signal, getListedCodes);
  underWay.setState({ attempt: { startedAt, controller, outcome } });
  useRates.setState({ refreshState: 'refreshing' });
  return outcome;
}

export const whenRefreshSettles = () => underWay.getState().attempt?.outcome;
