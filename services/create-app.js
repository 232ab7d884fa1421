import { createQueue } from '@/lib/queue';

/**
 * The first argument of every service: `db`, `settings`, `clock`, `newId` and the devices, plus
 * `syncQueue`, which keeps syncs, imports and wipes from overlapping.
 */
export const createApp = (parts) => ({ isDemo: false, syncQueue: createQueue(), ...parts });
