import { DAY, MINUTE, SECOND } from '~/shared/consts/time';
import { isWithin } from '~/shared/lib/numbers/isWithin';
import { RATE_LIMIT_PAUSE } from '../api/provider';

export const retryDelay = (retries: number) =>
  [5 * SECOND, 30 * SECOND, 2 * MINUTE][retries] ?? 15 * MINUTE;

/** How much longer the provider refuses this address. A clock set back ends the wait. */
export const pauseLeft = (rateLimitedAt: number | null, now: number) =>
  rateLimitedAt === null || rateLimitedAt > now ? 0 : rateLimitedAt + RATE_LIMIT_PAUSE - now;

/** A traveller without data switches apps all day: a toast waits a day, or for a success. */
export const mayRepeatToast = (shownAt: number | null, fetchedAt: number, now: number) =>
  !isWithin(DAY, shownAt, now) || (Number(shownAt) < fetchedAt && fetchedAt <= now);
