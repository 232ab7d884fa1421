import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { LAST_DAY } from '@/lib/days';
import { readDayReadings, readHistoryPage } from '@/services/history/read-history';
import { queryKeyOf } from './query-keys';
import { useApp } from './useApp';
import { useRead } from './useRead';

const allRows = ({ pages }) => pages.flatMap(({ rows }) => rows);

export function useHistory(filter) {
	const app = useApp();
	return useInfiniteQuery({
		queryKey: queryKeyOf(readHistoryPage, filter),
		queryFn: ({ pageParam }) => readHistoryPage(app, { filter, upTo: pageParam }),
		initialPageParam: LAST_DAY,
		getNextPageParam: ({ olderDate }) => olderDate,
		select: allRows,
		subscribed: useIsFocused(),
	});
}

export const useDayReadings = (date) => useRead(readDayReadings, date);
