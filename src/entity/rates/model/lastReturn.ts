import { z } from 'zod/v3';
import { create } from 'zustand';
import { defineRecord } from '~/shared/lib/storage/records';

const moment = z.number().nullable().catch(null);

const lastReturnSchema = z.object({
  lastForegroundCheck: moment,
  /** The fetchedAt of a download that a return found lying in the future. */
  futureDownload: moment,
  /** When each of the two failure toasts last showed. */
  failedOfflineAt: moment,
  failedErrorAt: moment,
});

type LastReturn = z.infer<typeof lastReturnSchema>;

// A record of its own: it is written on every return, and the preferences only by their user.
const lastReturnRecord = defineRecord<LastReturn>('lastReturn', {
  1: lastReturnSchema
    .extend({ toldFailure: z.enum(['failedOffline', 'failedError']).nullable() })
    .transform(({ toldFailure, ...rest }) =>
      toldFailure ? { ...rest, [`${toldFailure}At`]: rest.lastForegroundCheck } : rest
    ),
  2: lastReturnSchema,
});

export const useLastReturn = create<LastReturn>(() => lastReturnSchema.parse({}));

export async function loadLastReturn() {
  if (await lastReturnRecord.load()) useLastReturn.setState(lastReturnRecord.data() ?? {});
}

export function updateLastReturn(change: Partial<LastReturn>) {
  useLastReturn.setState(change);
  void lastReturnRecord.write(useLastReturn.getState());
}
