import { shiftDay } from '@/lib/days';

/** How many days, ending today, the rules look at. */
export const INSIGHT_DAYS = 7;

// A baseline is exp(mean(ln x)), so a steady 50 comes back as 50.00000000000001.
const ROUNDING_ERROR = 1e-9;

/** Strictly below, beyond rounding error. False when either side is missing. */
export const isBelow = (value, limit) =>
	value != null && limit != null && value < limit - ROUNDING_ERROR;

export const isBelowUsualRange = (day) => isBelow(day.morningHrvMs, day.baselineLowMs);

/**
 * The last `INSIGHT_DAYS` days, today first, each as its summary plus the `tags` logged on it.
 * A day without data has only its `date` and no tags, so a gap ends a streak.
 */
export function recentDays({ today, summaries, entries }) {
	return Array.from({ length: INSIGHT_DAYS }, (_, daysAgo) => {
		const date = shiftDay(today, -daysAgo);
		const activities = entries.find((entry) => entry.date === date)?.activities ?? [];
		const summary = summaries.find((row) => row.date === date);
		return { ...summary, date, tags: activities.map(({ tag }) => tag) };
	});
}

/** "42 ms against a baseline of 50 ms", with a decimal when whole numbers would hide the gap. */
export function hrvAgainstBaseline({ morningHrvMs, baselineHrvMs }) {
	const digits = Math.abs(morningHrvMs - baselineHrvMs) < 1 ? 1 : 0;
	const [today, usual] = [morningHrvMs, baselineHrvMs].map((ms) => Number(ms.toFixed(digits)));
	return `${today} ms against a baseline of ${usual} ms`;
}
