import { DAY_MS, HOUR_MS, shiftDay, wallClock } from './days';

const MAX_WAKING_MS = HOUR_MS;
const EVENING_MS = 18 * HOUR_MS;
const NOON_MS = 12 * HOUR_MS;

/**
 * Joins intervals at most an hour apart, counting time that several of them cover once. One longer
 * than a day is a recording left running, and is ignored: it would swallow the nights under it.
 */
function stretchesOf(intervals) {
	const stretches = [];
	for (const { startMs, endMs, offsetMinutes } of intervals) {
		if (endMs - startMs > DAY_MS) continue;
		const last = stretches.at(-1);
		if (last && startMs - last.endMs <= MAX_WAKING_MS) {
			last.asleepMs += Math.max(0, endMs - Math.max(startMs, last.endMs));
			last.endMs = Math.max(last.endMs, endMs);
		} else {
			stretches.push({ startMs, endMs, offsetMinutes, asleepMs: endMs - startMs });
		}
	}
	return stretches;
}

/**
 * A map from date to the hours slept in the night that ended on it: every stretch that starts from
 * 18:00 the day before until noon. One that starts in the afternoon is a nap and is left out.
 * @param intervals asleep intervals `{ startMs, endMs, offsetMinutes }`, earliest first
 */
export function sleepHoursByNight(intervals) {
	const nights = new Map();
	for (const { startMs, offsetMinutes, asleepMs } of stretchesOf(intervals)) {
		const { date, timeOfDayMs } = wallClock(startMs, offsetMinutes);
		if (asleepMs <= 0 || (timeOfDayMs >= NOON_MS && timeOfDayMs < EVENING_MS)) continue;
		const night = timeOfDayMs >= EVENING_MS ? shiftDay(date, 1) : date;
		nights.set(night, (nights.get(night) ?? 0) + asleepMs);
	}
	return new Map([...nights].map(([night, asleepMs]) => [night, asleepMs / HOUR_MS]));
}

/** The nights whose total can change when this interval comes or goes, since it may join stretches. */
export function nightsNear({ startMs, offsetMinutes }) {
	const { date } = wallClock(startMs, offsetMinutes);
	return [-1, 0, 1, 2].map((days) => shiftDay(date, days));
}
