import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { readDayReadings, readHistoryPage } from '@/services/history/read-history';
import { queryKeyOf } from './query-keys';
import { useApp } from './useApp';
import { useRead } from './useRead';

/** Pages further away are dropped and read again on the way back, so memory stays flat. */
const PAGES_KEPT = 6;

const allRows = ({ pages }) => pages.flatMap(({ rows }) => rows);

export function useHistory(filter) {
	const app = useApp();
	return useInfiniteQuery({
		queryKey: queryKeyOf(readHistoryPage, filter),
		queryFn: ({ pageParam }) => readHistoryPage(app, { filter, cursor: pageParam }),
		initialPageParam: {},
		getNextPageParam: ({ older }) => older,
		getPreviousPageParam: ({ newer }) => newer,
		maxPages: PAGES_KEPT,
		select: allRows,
		subscribed: useIsFocused(),
	});
}

export const useDayReadings = (date) => useRead(readDayReadings, date);
