import { z } from 'zod/v3';
import { defineRecord } from '~/shared/lib/storage/records';
import { goesBackInTime } from '../lib/judge';
import { epochSecondsSchema, isPositive, pickRates, type RateSnapshot } from './snapshot';
import { getSnapshot, useRates } from './useRates';

const snapshotRecord = defineRecord<RateSnapshot>('snapshot', {
  1: z.object({
    base: z.literal('USD'),
    rates: z
      .record(z.unknown())
      .transform((table) => pickRates(table, isPositive))
      .refine((rates) => 'QAR' in rates),
    providerUpdatedAt: epochSecondsSchema,
    fetchedAt: z.number().positive().finite(),
    source: z.literal('network'),
  }),
});

export const saveSnapshot = snapshotRecord.write;

/**
 * Takes rates that were stored since the last look, and resolves to whether it did. Which download
 * came last is not asked: once the clock has moved, two tabs would each answer "mine".
 */
export async function adoptStoredSnapshot() {
  const hasNews = await snapshotRecord.load();
  const [stored, inHand] = [snapshotRecord.data(), getSnapshot()];
  if (!stored || goesBackInTime(stored, inHand, Date.now())) {
    if (inHand.source === 'network') await saveSnapshot(inHand);
    return false;
  }
  if (hasNews) useRates.setState({ snapshot: stored });
  return hasNews;
}
