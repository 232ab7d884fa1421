import { keepPreviousData } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { readTrends } from '@/services/trends/read-trends';
import { useImpactTable } from './useImpact';
import { useAllowedRange } from './useRange';
import { useRead } from './useRead';

export const useTrends = (days) => useRead(readTrends, days, { placeholderData: keepPreviousData });

/**
 * Keeps Trends' first range read, so that the tab opens whole. That stops once the tab shows the
 * range, or each write would draw it again while it is out of view.
 */
export function useTrendsReadAhead() {
	const rangeDays = useAllowedRange();
	const navigation = useNavigation();
	const options = {
		enabled: (query) => navigation.isFocused() && query.getObserversCount() <= 1,
		notifyOnChangeProps: [],
	};
	useRead(readTrends, rangeDays, options);
	useImpactTable(rangeDays, options);
}
