import { dayNumber } from '@/lib/days';
import { SHORT_SLEEP, SHORT_SLEEP_HOURS } from './factors';

// Imported HRV can reach back years before the first entry, and those days say nothing of habits.
const LOGGING_MARGIN_DAYS = 7;

/**
 * For someone who logs only when something happened (under half the days, never "nothing to
 * report"), the stretch of day numbers in which silence means "without". Null for anyone else.
 */
function findSilentStretch(days, numbers) {
	if (days.some((day) => day.tags?.length === 0)) return null;
	const logged = numbers.filter((_, i) => days[i].tags);
	if (logged.length === 0) return null;
	const from = Math.max(numbers[0], logged[0] - LOGGING_MARGIN_DAYS);
	const to = Math.min(numbers[numbers.length - 1], logged[logged.length - 1] + LOGGING_MARGIN_DAYS);
	return logged.length < (to - from + 1) / 2 ? { from, to } : null;
}

/**
 * Sets each morning beside what came before it. The first day only supplies its activities.
 * A morning's `tags` are the previous day's, null when that day is unknown; `isShortNight` is null
 * when its sleep is. Dates must ascend, and may skip days.
 */
export function pairMornings(days) {
	const numbers = days.map((day) => dayNumber(day.date));
	const silent = findSilentStretch(days, numbers);
	const byNumber = new Map(numbers.map((number, i) => [number, days[i]]));

	const mornings = days.slice(1).map((day, i) => {
		const number = numbers[i + 1];
		const eve = byNumber.get(number - 1);
		const isSilent = silent !== null && number - 1 >= silent.from && number - 1 <= silent.to;
		return {
			number,
			day,
			tags: eve?.tags ?? (isSilent ? [] : null),
			intensities: eve?.intensities,
			isShortNight: day.sleepHours == null ? null : day.sleepHours < SHORT_SLEEP_HOURS,
		};
	});
	return { mornings, logsEventsOnly: silent !== null };
}

export const hasHrv = ({ day }) => Number.isFinite(day.hrvMs) && day.hrvMs > 0;

/** Whether a morning followed `tag`: true, false, or null when that is unknown. */
export function followed(morning, tag) {
	if (tag === SHORT_SLEEP) return morning.isShortNight;
	return morning.tags ? morning.tags.includes(tag) : null;
}

/** How many of `sides`, each true, false or null, are with and without. */
export function countSides(sides) {
	return {
		daysWith: sides.filter((side) => side === true).length,
		daysWithout: sides.filter((side) => side === false).length,
	};
}
