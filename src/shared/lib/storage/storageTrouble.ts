import { createStore } from 'zustand';
import { retryFailedWrites, type StorageTrouble } from './records';

/** What stands between the user's own records and storage. Each update is news for the user. */
export const storageTrouble = createStore<{ trouble: StorageTrouble | null }>(() => ({
  trouble: null,
}));

/** Notes a trouble once, however often it is met. */
export function noteTrouble(trouble: StorageTrouble | null) {
  if (trouble && trouble !== storageTrouble.getState().trouble)
    storageTrouble.setState({ trouble });
}

/**
 * Follows the writes of one change by the user, and resolves to whether it is stored. Every failure
 * is told, except that a routine change such as a key does not repeat the last.
 */
export async function saveChange(writes: Promise<StorageTrouble | null>[], isRoutine = false) {
  retryFailedWrites();
  const trouble = (await Promise.all(writes)).find(Boolean) ?? null;
  if (trouble && isRoutine) noteTrouble(trouble);
  else storageTrouble.setState({ trouble });
  return !trouble;
}
