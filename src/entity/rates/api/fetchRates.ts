import axios, { AxiosError, HttpStatusCode, isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod/v3';
import { RatesError, type RequestFailure } from '../lib/failure';
import { validRates } from '../lib/judge';
import { epochSecondsSchema, type RateSnapshot } from '../model/snapshot';
import { isOffline } from './connection';
import { isLive, RATES_URL, REQUEST_TIMEOUT } from './provider';

// The provider's errors can come with HTTP 200, so the body has to say "success" itself.
const answerSchema = z.object({
  result: z.literal('success'),
  base_code: z.literal('USD'),
  time_last_update_unix: epochSecondsSchema,
  rates: z.record(z.unknown()),
});

// A browser's cache would answer for an hour, even with the provider down, and only fetch can make
// it check first. On a phone these options would add a query and a User-Agent header.
const REVALIDATION: AxiosRequestConfig =
  process.env.EXPO_OS === 'web' ? { adapter: 'fetch', fetchOptions: { cache: 'no-cache' } } : {};

function causeOf({ code, response }: AxiosError, isInTime: boolean): RequestFailure {
  if (response)
    return response.status === HttpStatusCode.TooManyRequests ? 'rateLimited' : 'server';
  // Android can report its own timeout as a plain network error.
  return isInTime && code !== AxiosError.ETIMEDOUT ? 'noAnswer' : 'timeout';
}

interface Asking {
  signal: AbortSignal;
  /** Whether a 429 is being waited out. Having no connection comes before that. */
  isHeldBack: () => boolean;
}

async function download({ signal, isHeldBack }: Asking): Promise<RateSnapshot> {
  const startedAt = Date.now();
  // Offline, the system's cache could answer and pass old rates off as new.
  if (await isOffline()) throw new RatesError({ cause: 'noConnection' }, 'no request was made');
  if (isHeldBack()) throw new RatesError({ cause: 'heldBack' }, 'no request was made');

  const { data, headers } = await axios
    .get(RATES_URL, {
      ...REVALIDATION,
      signal,
      timeout: REQUEST_TIMEOUT,
      transitional: { clarifyTimeoutError: true },
      // React Native sends cookies, and axios its own Accept header, unless told not to.
      withCredentials: false,
      headers: { Accept: false },
    })
    .catch((error: unknown) => {
      if (!isAxiosError(error)) throw error;
      // Axios says only "Network Error". React Native leaves the system's own words in the body.
      const evidence = (!error.response && error.request?.responseText) || error.message;
      throw new RatesError({ cause: causeOf(error, isLive(startedAt, Date.now())) }, evidence);
    });
  const fetchedAt = Date.now();
  if (!isLive(startedAt, fetchedAt)) throw new RatesError({ cause: 'timeout' }, 'a late answer');

  const { data: answer, error } = answerSchema.safeParse(data);
  if (!answer) {
    const fault = data?.['error-type'] ?? `bad ${error.issues[0]?.path[0] ?? 'body'}`;
    throw new RatesError({ cause: 'invalid' }, `${headers['content-type']}, ${fault}`);
  }
  return {
    base: 'USD',
    rates: validRates(answer.rates),
    providerUpdatedAt: answer.time_last_update_unix,
    fetchedAt,
    source: 'network',
  };
}

/**
 * The app's only request. Whatever it rejects with but a RatesError is a bug. It has a deadline of
 * its own, since iOS times only the silence between packets, and nothing times the connection check.
 */
export function fetchRates(asking: Asking) {
  let timer: ReturnType<typeof setTimeout>;
  const deadline = new Promise<never>((_, reject) => {
    const giveUp = () => reject(new RatesError({ cause: 'timeout' }, 'no answer in time'));
    timer = setTimeout(giveUp, REQUEST_TIMEOUT);
  });
  return Promise.race([download(asking), deadline]).finally(() => clearTimeout(timer));
}
