import { create } from 'zustand';
import type { RefreshFailure } from '../lib/failure';
import type { ListedCodes } from '../lib/judge';
import type { Backoff, Feedback, Trigger } from '../lib/policy';

/** One try at a refresh, which all the triggers that overlap it share. */
export interface Attempt {
  triggers: Trigger[];
  /** Asked when the answer lands, since the list can change meanwhile. */
  getListedCodes: () => ListedCodes;
}

interface RatesRequest {
  startedAt: number;
  controller: AbortController;
  done: Promise<RefreshFailure | void>;
}

/** Waiting and parked both owe a refresh: on screen by a timer, and off it at the return. */
type Phase =
  | { name: 'idle' }
  | { name: 'refreshing'; attempt: Attempt; request: RatesRequest; wasLeft: boolean }
  | { name: 'waiting'; timer: ReturnType<typeof setTimeout> }
  | { name: 'parked' };

interface Refresh {
  phase: Phase;
  /** What the user has yet to be told. It outlasts a try that fails off the screen. */
  feedback: Feedback;
  /** The one that the label shows, until a success. */
  failure: RefreshFailure | null;
  backoff: Backoff;
}

export const NO_FAILURES = { failure: null, backoff: { failedRequests: 0, rateLimitedAt: null } };

export const IDLE: Refresh = { phase: { name: 'idle' }, feedback: 'none', ...NO_FAILURES };

export const useRefresh = create<Refresh>(() => IDLE);

export const requestOf = (phase: Phase) => (phase.name === 'refreshing' ? phase.request : null);

/** The only way that the phase changes. The one that ends takes its timer or request with it. */
export function enter(next: Partial<Refresh> & { phase: Phase }) {
  const { phase } = useRefresh.getState();
  if (phase.name === 'waiting') clearTimeout(phase.timer);
  if (requestOf(phase) !== requestOf(next.phase)) requestOf(phase)?.controller.abort();
  useRefresh.setState(next);
}
