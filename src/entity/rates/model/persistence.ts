import { z } from 'zod/v3';
import { createStore } from 'zustand';
import { defineRecord } from '~/shared/lib/storage';
import { epochSecondsSchema, ratesSchema, type RateSnapshot } from './snapshot';
import { useRates } from './useRates';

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

// "Newer" cannot be told from dates once the clock has moved, but "changed since we looked" can.
const lastSeen = createStore<{ fetchedAt: number | null }>(() => ({ fetchedAt: null }));

/** Adopts the stored rates at launch, and later those that the background task left. */
export async function loadSnapshot() {
  const shown = useRates.getState().snapshot;
  const stored = await snapshotRecord.read();
  const wasOvertaken = useRates.getState().snapshot !== shown;
  if (!stored || wasOvertaken || stored.fetchedAt === lastSeen.getState().fetchedAt) return;
  lastSeen.setState({ fetchedAt: stored.fetchedAt });
  useRates.setState({ snapshot: stored });
}

export async function saveSnapshot(snapshot: RateSnapshot) {
  if (await snapshotRecord.write(snapshot)) lastSeen.setState({ fetchedAt: snapshot.fetchedAt });
}
