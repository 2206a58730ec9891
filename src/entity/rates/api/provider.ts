import { MINUTE, SECOND } from '~/shared/consts/time';
import { isWithin } from '~/shared/lib/numbers/isWithin';

export const RATES_URL =
  process.env.EXPO_PUBLIC_RATES_URL || 'https://open.er-api.com/v6/latest/USD';

/** The provider's terms ask for this link wherever its rates show. */
export const ATTRIBUTION = {
  text: 'Rates By Exchange Rate API',
  url: 'https://www.exchangerate-api.com',
} as const;

export const REQUEST_TIMEOUT = 10 * SECOND;

/** Timers stop while the app is suspended, so a request's age is read from the clock. */
export const isLive = (startedAt: number, now: number) => isWithin(REQUEST_TIMEOUT, startedAt, now);

/** How long the provider refuses an address after HTTP 429. */
export const RATE_LIMIT_PAUSE = 20 * MINUTE;
