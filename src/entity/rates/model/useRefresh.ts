import { create } from 'zustand';
import type { RefreshFailure } from '../lib/failure';

/** Who wants a refresh, from the one who hears least of it to the one who hears most. */
export const ASKERS = ['background', 'retry', 'return', 'pull'] as const;

export type Asker = (typeof ASKERS)[number];

export interface RefreshOutcome {
  /** Null when the rates were replaced. */
  failure: RefreshFailure | null;
  asker: Asker;
  /** It failed with the app off the screen, or perhaps because it was. It is owed another try. */
  isUnfinished: boolean;
}

interface Request {
  startedAt: number;
  controller: AbortController;
  /** Of all who have joined it, the one who hears most. */
  asker: Asker;
  wasInterrupted: boolean;
  done: Promise<RefreshOutcome | null>;
}

/** The part that is stored. */
export interface LastReturn {
  lastForegroundCheck: number | null;
  /** The failure that the user was last told of, until a refresh succeeds. */
  toldFailure: 'failedOffline' | 'failedError' | null;
  /** The fetchedAt of a download that a return found lying in the future. */
  futureDownload: number | null;
}

interface RefreshState extends LastReturn {
  /** The one request under way. */
  request: Request | null;
  /** How the last one ended. Each request sets it once, so each is reported once. */
  outcome: RefreshOutcome | null;
  retriesMade: number;
  /** When the provider last answered HTTP 429. */
  rateLimitedAt: number | null;
}

/** All that the app knows of refreshing, but for the rates themselves. */
export const useRefresh = create<RefreshState>(() => ({
  request: null,
  outcome: null,
  retriesMade: 0,
  rateLimitedAt: null,
  lastForegroundCheck: null,
  toldFailure: null,
  futureDownload: null,
}));
