import { keepPreviousData } from '@tanstack/react-query';
import { readTrends } from '@/services/trends/read-trends';
import { useImpactTable } from './useImpact';
import { useAllowedRange } from './useRange';
import { UNRENDERED, useRead } from './useRead';

export const useTrends = (days) => useRead(readTrends, days, { placeholderData: keepPreviousData });

/** Keeps Trends' first range read while any tab is in view, so that it opens whole. */
export function useTrendsReadAhead() {
	const days = useAllowedRange();
	useRead(readTrends, days, UNRENDERED);
	useImpactTable(days, UNRENDERED);
}
