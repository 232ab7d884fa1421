import { listPlans } from '@/services/billing/list-plans';
import { useRead } from './useRead';

/** Never kept between visits: an old price, or plans shown while offline, would mislead. */
export const usePlans = () => useRead(listPlans, null, { gcTime: 0 });
