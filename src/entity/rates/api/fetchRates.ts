import axios, { AxiosError, HttpStatusCode, isAxiosError } from 'axios';
import { z } from 'zod/v3';
import { RatesError, type RequestFailure } from '../lib/failure';
import { epochSecondsSchema, ratesSchema, type RateSnapshot } from '../model/snapshot';
import { RATES_URL, REQUEST_TIMEOUT } from './provider';

// The provider's errors can come with HTTP 200, so the body has to say "success" itself.
const answerSchema = z.object({
  result: z.literal('success'),
  base_code: z.literal('USD'),
  time_last_update_unix: epochSecondsSchema,
  rates: z.record(z.unknown()),
});

function causeOf(error: unknown): RequestFailure {
  if (!isAxiosError(error)) return 'invalid';
  if (error.code === AxiosError.ETIMEDOUT) return 'timeout';
  if (!error.response) return 'noAnswer';
  return error.response.status === HttpStatusCode.TooManyRequests ? 'rateLimited' : 'server';
}

async function request(signal?: AbortSignal) {
  try {
    const response = await axios.get<unknown>(RATES_URL, {
      signal,
      timeout: REQUEST_TIMEOUT,
      transitional: { clarifyTimeoutError: true },
      // React Native sends cookies, and axios its own Accept header, unless told not to.
      withCredentials: false,
      headers: { Accept: false },
    });
    return answerSchema.parse(response.data);
  } catch (error) {
    throw new RatesError({ cause: causeOf(error) });
  }
}

/** The app's only request. It rejects with a RatesError. */
export async function fetchRates(signal?: AbortSignal): Promise<RateSnapshot> {
  const answer = await request(signal);
  const rates = ratesSchema.parse(answer.rates);
  // A table whose dollar is not worth a dollar is wrong throughout, whoever lists the dollar.
  if ('USD' in answer.rates && !rates.USD) {
    throw new RatesError({ cause: 'missingRates', codes: ['USD'], isCuredByRemoval: false });
  }
  return {
    base: 'USD',
    rates,
    providerUpdatedAt: answer.time_last_update_unix,
    fetchedAt: Date.now(),
    source: 'network',
  };
}
