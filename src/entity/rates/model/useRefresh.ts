import { create } from 'zustand';
import type { RefreshFailure } from '../lib/failure';

/** Who wants a refresh, from the one who hears least of it to the one who hears most. */
export const ASKERS = ['background', 'retry', 'return', 'pull'] as const;

export type Asker = (typeof ASKERS)[number];

/** Waiting and parked both owe a refresh: on screen by a timer, and off it at the return. */
type Phase =
  | { name: 'idle' }
  | { name: 'refreshing'; asker: Asker; request: RatesRequest; wasLeft: boolean }
  | { name: 'waiting'; timer: ReturnType<typeof setTimeout> }
  | { name: 'parked'; asker: Asker };

interface RatesRequest {
  startedAt: number;
  controller: AbortController;
  done: Promise<RefreshFailure | void>;
}

export interface Refresh {
  phase: Phase;
  /** The last one, until a success. */
  failure: RefreshFailure | null;
  /** Timed tries since anything else last asked. */
  retries: number;
  rateLimitedAt: number | null;
}

export const IDLE: Refresh = {
  phase: { name: 'idle' },
  failure: null,
  retries: 0,
  rateLimitedAt: null,
};

export const useRefresh = create<Refresh>(() => IDLE);

export const requestOf = (phase: Phase) => (phase.name === 'refreshing' ? phase.request : null);

/** The only way that the state changes. The phase that ends takes its timer or request with it. */
export function enter(next: Partial<Refresh> & { phase: Phase }) {
  const { phase } = useRefresh.getState();
  if (phase.name === 'waiting') clearTimeout(phase.timer);
  if (requestOf(phase) !== requestOf(next.phase)) requestOf(phase)?.controller.abort();
  useRefresh.setState(next);
}
