import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { chunk } from 'simple-statistics';
import {
	readDayReadings,
	readHistoryDates,
	readHistoryDays,
} from '@/services/history/read-history';
import { useApp } from './useApp';
import { queryOf, useRead } from './useRead';

const FIRST_COUNT = 30;
const DAYS_A_BATCH = 5;
/** Days that have scrolled out of view are soon forgotten, so memory does not grow with the list. */
const BATCH_OPTIONS = { gcTime: 2000, placeholderData: keepPreviousData };

function outlineOf({ dates, ...rest }) {
	const batches = chunk(dates, DAYS_A_BATCH);
	return { ...rest, days: batches.flatMap((batch) => batch.map((date) => ({ date, batch }))) };
}

function useDates(filter, count, options) {
	const app = useApp();

	// With the top days read beforehand and kept, the list opens whole.
	async function queryFn({ client }) {
		const found = await readHistoryDates(app, { filter, count });
		const top = { filter, dates: found.dates.slice(0, DAYS_A_BATCH) };
		await client.prefetchQuery({ ...queryOf(app, readHistoryDays, top), gcTime: Infinity });
		return found;
	}

	return useRead(readHistoryDates, { filter, count }, { queryFn, gcTime: 0, ...options });
}

/** Keeps the top of History read while any tab is in view, without rendering the caller again. */
export function useHistoryReadAhead() {
	useDates('all', FIRST_COUNT, { notifyOnChangeProps: [] });
}

/**
 * The query for the `days` to list, each only a `date` and the `batch` of dates that it is read
 * with, and `showOlder` to make the list longer.
 */
export function useHistoryOutline(filter) {
	const [count, setCount] = useState(FIRST_COUNT);
	const query = useDates(filter, count, { select: outlineOf, placeholderData: keepPreviousData });
	const showOlder = () => query.data.hasOlder && setCount(2 * query.data.days.length);
	return { query, showOlder };
}

/** One day of the outline. Its `data` is undefined until it has been read. */
export function useHistoryDay(filter, { date, batch }) {
	const select = (days) => days[date];
	return useRead(readHistoryDays, { filter, dates: batch }, { ...BATCH_OPTIONS, select });
}

export const useDayReadings = (date) => useRead(readDayReadings, date);
