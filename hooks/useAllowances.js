import { readAllowances } from '@/services/tier';
import { useRead } from './useRead';

/** What is left today: `{ hrv_hr, hr_only, manual_sync, auto_sync }`, each Infinity for premium. */
export const useAllowances = () => useRead(readAllowances);
