import { keepPreviousData } from '@tanstack/react-query';
import { readTrends } from '@/services/trends/read-trends';
import { useRead } from './useRead';

export const useTrends = (days) => useRead(readTrends, days, { placeholderData: keepPreviousData });
