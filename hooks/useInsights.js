import { dismissInsight, readInsights } from '@/services/insights/insights';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

export const useInsights = () => useRead(readInsights);

export const useDismissInsight = () => useWrite(dismissInsight);
