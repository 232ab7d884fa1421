import { explainToday } from '@/services/days/explain-day';
import { readDashboard } from '@/services/days/read-dashboard';
import { useRead } from './useRead';

export const useDashboard = () => useRead(readDashboard);

export const useScoreExplanation = () => useRead(explainToday);
