import { create } from 'zustand';

/**
 * `progress` is `{ sampleCount }` while a sync runs, and otherwise null. `error` is the message of
 * the last sync if that failed, and otherwise null.
 */
export const useSyncProgress = create(() => ({ progress: null, error: null }));
