import { create } from 'zustand';

/**
 * An import goes on when its screen is left. `running` is `{ fileName, phase, fraction, cancel }`
 * or null, and `outcome` is the last one's `{ added, unreadable }` or `{ error }` until it is seen.
 */
export const useImportStore = create(() => ({ running: null, outcome: null, isInView: false }));
