import { DAY, MINUTE, SECOND } from '~/shared/consts/time';
import { isWithin } from '~/shared/lib/numbers/isWithin';
import { RATE_LIMIT_PAUSE } from '../api/provider';
import type { RefreshFailure } from './failure';

/** How the user learns of each outcome. Of two that are wanted at once, the higher rank wins. */
export const FEEDBACK = {
  none: { rank: 0, success: 'silent', failure: 'silent' },
  quiet: { rank: 1, success: 'spoken', failure: 'silent' },
  sparing: { rank: 2, success: 'spoken', failure: 'onceADay' },
  full: { rank: 3, success: 'shown', failure: 'shown' },
} as const;

export type Feedback = keyof typeof FEEDBACK;

/** What can start a try. A retry is any event that gives an owed refresh a new chance. */
export const TRIGGERS = {
  pull: { feedback: 'full', waitsAfter429: false, setsLabel: true },
  return: { feedback: 'sparing', waitsAfter429: true, setsLabel: true },
  retry: { feedback: 'quiet', waitsAfter429: true, setsLabel: true },
  timer: { feedback: 'quiet', waitsAfter429: true, setsLabel: true },
  background: { feedback: 'none', waitsAfter429: true, setsLabel: false },
} as const;

export type Trigger = keyof typeof TRIGGERS;

export const fullerFeedback = (one: Feedback, other: Feedback) =>
  FEEDBACK[one].rank > FEEDBACK[other].rank ? one : other;

/** A traveller without data switches apps all day: a toast waits a day, or for a success. */
export const mayRepeatToast = (shownAt: number | null, fetchedAt: number, now: number) =>
  !isWithin(DAY, shownAt, now) || (Number(shownAt) < fetchedAt && fetchedAt <= now);

/** Only a success clears it: the provider counts requests by address, and a hotel shares one. */
export interface Backoff {
  failedRequests: number;
  rateLimitedAt: number | null;
}

const FIRST_DELAYS = [5 * SECOND, 30 * SECOND, 2 * MINUTE];
const STEADY_DELAY = 15 * MINUTE;
/** A phone that has just woken can report no connection when it has one. */
const SECOND_LOOK_DELAY = 5 * SECOND;

/** How much longer the provider refuses this address. A clock set back ends the wait. */
export const pauseLeft = ({ rateLimitedAt }: Backoff, now: number) =>
  rateLimitedAt === null || rateLimitedAt > now ? 0 : rateLimitedAt + RATE_LIMIT_PAUSE - now;

export const isHeldBack = (backoff: Backoff, triggers: Trigger[], now: number) =>
  pauseLeft(backoff, now) > 0 && triggers.every((trigger) => TRIGGERS[trigger].waitsAfter429);

/** The wait before the next try, apart from a 429's. A try that made no request is not counted. */
export function planRetry(
  before: Backoff,
  { cause }: RefreshFailure,
  triggers: Trigger[],
  now: number
) {
  if (cause === 'heldBack') return { backoff: before, delay: 0 };
  if (cause === 'noConnection') {
    const needsSecondLook = triggers.some((trigger) => trigger !== 'timer');
    return { backoff: before, delay: needsSecondLook ? SECOND_LOOK_DELAY : STEADY_DELAY };
  }
  const backoff = {
    failedRequests: before.failedRequests + 1,
    rateLimitedAt: cause === 'rateLimited' ? now : before.rateLimitedAt,
  };
  return { backoff, delay: FIRST_DELAYS[before.failedRequests] ?? STEADY_DELAY };
}
