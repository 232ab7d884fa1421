import { create } from 'zustand';

/** `progress` is `{ sampleCount }` while a sync runs, and otherwise null. */
export const useSyncProgress = create(() => ({ progress: null }));
