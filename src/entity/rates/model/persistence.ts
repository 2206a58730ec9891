import { z } from 'zod/v3';
import { defineRecord } from '~/shared/lib/storage';
import { isLaterDownload } from '../lib/judge';
import { epochSecondsSchema, ratesSchema, type RateSnapshot } from './snapshot';
import { useRates } from './useRates';
import { useRefresh, type LastReturn } from './useRefresh';

const snapshotRecord = defineRecord<RateSnapshot>(
  'snapshot',
  z.object({
    base: z.literal('USD'),
    rates: ratesSchema.refine((rates) => 'QAR' in rates),
    providerUpdatedAt: epochSecondsSchema,
    fetchedAt: z.number().positive().finite(),
    source: z.literal('network'),
  })
);

// A record of its own: it is written on every return, and the preferences only by their user.
const lastReturnRecord = defineRecord<LastReturn>(
  'lastReturn',
  z.object({
    lastForegroundCheck: z.number().nullable(),
    toldFailure: z.enum(['failedOffline', 'failedError']).nullable(),
    futureDownload: z.number().nullable().catch(null),
  })
);

export const saveSnapshot = snapshotRecord.write;

/** Brings the rates in hand and the stored ones level: whichever came later replaces the other. */
export async function loadSnapshot() {
  await snapshotRecord.load();
  const [stored, inHand] = [snapshotRecord.data(), useRates.getState().snapshot];
  if (stored && isLaterDownload(stored, inHand, Date.now())) {
    useRates.setState({ snapshot: stored });
    useRefresh.setState({ outcome: null });
  } else if (inHand.source === 'network' && inHand.fetchedAt !== stored?.fetchedAt) {
    await saveSnapshot(inHand);
  }
}

export async function loadLastReturn() {
  if (await lastReturnRecord.load()) useRefresh.setState(lastReturnRecord.data() ?? {});
}

export function updateLastReturn(change: Partial<LastReturn>) {
  useRefresh.setState(change);
  const { lastForegroundCheck, toldFailure, futureDownload } = useRefresh.getState();
  void lastReturnRecord.write({ lastForegroundCheck, toldFailure, futureDownload });
}
