import { wallClock } from './days';

/** A clock is `{ now(), offsetMinutesAt(atMs) }`. This is the day that it shows now. */
export function todayOf(clock) {
	const nowMs = clock.now();
	return wallClock(nowMs, clock.offsetMinutesAt(nowMs)).date;
}
