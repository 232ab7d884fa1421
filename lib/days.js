// A day is a `yyyy-MM-dd` string. Arithmetic runs on UTC day numbers, so no zone can shift it.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

/** Days since 1970-01-01. */
export const dayNumber = (day) => Date.parse(day) / DAY_MS;

export const dayFromNumber = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);

export const shiftDay = (day, days) => dayFromNumber(dayNumber(day) + days);

/** Negative when `to` is before `from`. */
export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);

/** Every day from `from` to `to`, both included; empty when `to` is before `from`. */
export function dayRange(from, to) {
	const first = dayNumber(from);
	return Array.from({ length: dayNumber(to) - first + 1 }, (_, i) => dayFromNumber(first + i));
}

/** 0 is Sunday and 6 is Saturday. */
export const weekdayOf = (day) => new Date(day).getUTCDay();

/**
 * The wall clock at an instant, `offsetMinutes` east of UTC.
 * @returns {{ date: string, timeOfDayMs: number }}
 */
export function wallClock(atMs, offsetMinutes) {
	const localMs = atMs + offsetMinutes * MINUTE_MS;
	const number = Math.floor(localMs / DAY_MS);
	return { date: dayFromNumber(number), timeOfDayMs: localMs - number * DAY_MS };
}

/** Bounds that hold every day, for reading a whole table by date. */
export const FIRST_DAY = '0001-01-01';
export const LAST_DAY = '9999-12-31';
