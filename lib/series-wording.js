import { formatSigned } from './format';

/** "1:05", or "30:00": minutes and seconds. */
export function formatTimer(ms) {
	const seconds = Math.round(ms / 1000);
	return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "1 min 5 s", "30 min" or "40 s". */
function formatElapsed(ms) {
	const total = Math.round(ms / 1000);
	const [minutes, seconds] = [Math.floor(total / 60), total % 60];
	if (minutes === 0) return `${seconds} s`;
	return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

/** "+6 bpm", or "No change", since "0 bpm" would read as a heart rate. */
export const formatChange = (bpm) =>
	Math.round(bpm) === 0 ? 'No change' : `${formatSigned(bpm)} bpm`;

/** The line under an entry of summariseSteps; null for a first step that was taken. */
export function describeStep({ readingId, changeBpm, elapsedMs, isOffSchedule }) {
	if (readingId === null) return 'No reading';
	if (changeBpm === null) return null;
	const change = `${formatChange(changeBpm)} after ${formatElapsed(elapsedMs)}`;
	return isOffSchedule ? `${change}. Off schedule, so not in the trend.` : change;
}

/** The last step against the first, as a fact with no grade. */
export function describeOutcome({ changeBpm, elapsedMs }) {
	const change =
		changeBpm === 0
			? 'the same'
			: `${Math.abs(changeBpm)} bpm ${changeBpm > 0 ? 'higher' : 'lower'}`;
	return `Your heart rate was ${change} ${formatElapsed(elapsedMs)} after the first reading began.`;
}
