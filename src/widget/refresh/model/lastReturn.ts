import { z } from 'zod/v3';
import { createStore } from 'zustand';
import { defineRecord } from '~/shared/lib/storage';

const lastReturnSchema = z.object({
  lastForegroundCheck: z.number().nullable(),
  /** The failure that the user was last told of, until a refresh succeeds. */
  toldFailure: z.enum(['failedOffline', 'failedError']).nullable(),
});

type LastReturn = z.infer<typeof lastReturnSchema>;

// A record of its own: it is written on every return, and the preferences only by their user.
const lastReturnRecord = defineRecord('lastReturn', lastReturnSchema);

export const lastReturn = createStore<LastReturn>(() => ({
  lastForegroundCheck: null,
  toldFailure: null,
}));

export async function loadLastReturn() {
  const stored = await lastReturnRecord.read();
  if (stored) lastReturn.setState(stored);
}

export function updateLastReturn(change: Partial<LastReturn>) {
  lastReturn.setState(change);
  void lastReturnRecord.write(lastReturn.getState());
}
