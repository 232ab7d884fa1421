import { useMemo } from 'react';
import { wallClock } from '@/lib/days';
import { formatDay, formatSleep, formatTime } from '@/lib/format';
import { coversDay } from '@/lib/readings';
import { useToday } from '@/stores/today';
import { useApp } from './useApp';
import { useSettings } from './useSettings';

/** Formatters that follow the user's units and today's date. */
export function useFormat() {
	const { clock } = useApp();
	const { clockFormat, sleepFormat } = useSettings();
	const today = useToday();

	return useMemo(() => {
		const day = (date) => formatDay(date, today);
		const time = (timeOfDayMs) => formatTime(timeOfDayMs, clockFormat);
		return {
			day,
			time,
			readingTime: (reading) => (coversDay(reading) ? 'All day' : time(reading.timeOfDayMs)),
			sleep: (hours) => formatSleep(hours, sleepFormat),
			/** An instant in the device's zone: "Today, 07:05". */
			moment(atMs) {
				const { date, timeOfDayMs } = wallClock(atMs, clock.offsetMinutesAt(atMs));
				return `${day(date)}, ${time(timeOfDayMs)}`;
			},
		};
	}, [clock, clockFormat, sleepFormat, today]);
}
