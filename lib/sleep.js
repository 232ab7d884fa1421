import { DAY_MS, dayFromNumber, HOUR_MS, MINUTE_MS, wallClock } from './days';

const MAX_WAKING_MS = HOUR_MS;
const EVENING_MS = 18 * HOUR_MS;
const NOON_MS = 12 * HOUR_MS;
const WESTMOST_MINUTES = -12 * 60;
const EASTMOST_MINUTES = 14 * 60;

const isOverADay = ({ startMs, endMs }) => endMs - startMs > DAY_MS;

/** The number of the day that sleep from this instant counts toward: from 18:00, the next one. */
const nightNumberAt = (atMs, offsetMinutes) =>
	Math.floor((atMs + offsetMinutes * MINUTE_MS - EVENING_MS) / DAY_MS) + 1;

const nightAt = (atMs, offsetMinutes) => dayFromNumber(nightNumberAt(atMs, offsetMinutes));

/**
 * Joins intervals at most an hour apart, counting time that several of them cover once. One longer
 * than a day is a recording left running, and is ignored: it would swallow the nights under it.
 */
function stretchesOf(intervals) {
	const stretches = [];
	for (const interval of intervals) {
		if (isOverADay(interval)) continue;
		const { startMs, endMs, offsetMinutes } = interval;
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
		const { timeOfDayMs } = wallClock(startMs, offsetMinutes);
		if (asleepMs <= 0 || (timeOfDayMs >= NOON_MS && timeOfDayMs < EVENING_MS)) continue;
		const night = nightAt(startMs, offsetMinutes);
		nights.set(night, (nights.get(night) ?? 0) + asleepMs);
	}
	return new Map([...nights].map(([night, asleepMs]) => [night, asleepMs / HOUR_MS]));
}

/** The nights on which a chain begins: a stretch that runs for more than a day. */
export function chainedNights(intervals) {
	return stretchesOf(intervals)
		.filter(isOverADay)
		.map(({ startMs, offsetMinutes }) => nightAt(startMs, offsetMinutes));
}

/**
 * The nights whose total can change when these intervals come or go, since each may join stretches
 * from any zone. A chain that reaches one can begin further back: see `chainedNights`.
 */
export function nightsNear(intervals) {
	const numbers = new Set();
	for (const { startMs, endMs } of intervals.filter((interval) => !isOverADay(interval))) {
		const first = nightNumberAt(startMs - MAX_WAKING_MS - DAY_MS, WESTMOST_MINUTES);
		const last = nightNumberAt(endMs + MAX_WAKING_MS, EASTMOST_MINUTES);
		for (let number = first; number <= last; number += 1) numbers.add(number);
	}
	return [...numbers].map(dayFromNumber);
}
