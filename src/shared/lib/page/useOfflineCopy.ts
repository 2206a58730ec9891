import { create } from 'zustand';

interface OfflineCopy {
  /** Null on a phone, where the app is installed and needs no copy. */
  status: 'ready' | 'pending' | 'unavailable' | null;
}

/** Whether the page will open with no connection. Only `keepOffline` sets it. */
export const useOfflineCopy = create<OfflineCopy>(() => ({ status: null }));
