import axios, { AxiosError, HttpStatusCode, isAxiosError } from 'axios';
import { z } from 'zod/v3';
import { epochSecondsSchema, ratesSchema, type RateSnapshot } from '../model/snapshot';
import { RATES_URL, REQUEST_TIMEOUT } from './provider';
import { RatesError, type RatesFailure } from './RatesError';

// The provider's errors can come with HTTP 200, so the body has to say "success" itself.
const answerSchema = z.object({
  result: z.literal('success'),
  base_code: z.literal('USD'),
  time_last_update_unix: epochSecondsSchema,
  rates: ratesSchema,
});

function failureOf(error: unknown): RatesFailure {
  if (!isAxiosError(error)) return 'invalid';
  if (error.code === AxiosError.ETIMEDOUT) return 'timeout';
  if (!error.response) return 'offline';
  return error.response.status === HttpStatusCode.TooManyRequests ? 'rateLimited' : 'server';
}

/** The app's only request. It rejects with a RatesError. */
export async function fetchRates(signal?: AbortSignal): Promise<RateSnapshot> {
  try {
    const response = await axios.get<unknown>(RATES_URL, {
      signal,
      timeout: REQUEST_TIMEOUT,
      transitional: { clarifyTimeoutError: true },
      // React Native sends cookies, and axios its own Accept header, unless told not to.
      withCredentials: false,
      headers: { Accept: false },
    });
    const answer = answerSchema.parse(response.data);
    return {
      base: 'USD',
      rates: answer.rates,
      providerUpdatedAt: answer.time_last_update_unix,
      fetchedAt: Date.now(),
      source: 'network',
    };
  } catch (error) {
    throw new RatesError(failureOf(error));
  }
}
