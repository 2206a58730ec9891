import { HOUR } from '~/shared/consts/time';
import { isWithin } from '~/shared/lib/isWithin';
import { RATE_LIMIT_PAUSE } from '../api/provider';
import type { RateSnapshot } from '../model/snapshot';

/** Whether the app should refresh by itself. A pull never asks. */
export const isRefreshDue = (
  { snapshot, rateLimitedAt }: { snapshot: RateSnapshot; rateLimitedAt: number | null },
  now: number
) => !isWithin(HOUR, snapshot.fetchedAt, now) && !isWithin(RATE_LIMIT_PAUSE, rateLimitedAt, now);
