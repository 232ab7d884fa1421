import { mean, rootMeanSquare, sampleStandardDeviation } from 'simple-statistics';

export const READING_MS = { hrv_hr: 60000, hr_only: 30000 };
export const MIN_QUALITY = 0.6;
export const MIN_INTERVALS = { hrv_hr: 40, hr_only: 15 };

const MIN_INTERVAL_MS = 300;
const MAX_INTERVAL_MS = 2000;
const MAX_CHANGE = 0.2;

/**
 * The intervals between `beats` (`{ timeMs, isSound }`), each `{ lengthMs, endMs, isAccepted }`.
 * Rejected ones stay in the list. An interval is compared with the one before it, accepted or not.
 * `slackMs` moves the limits by that much timing error, to find the verdicts that were close.
 */
export function judgeIntervals(beats, slackMs = 0) {
	const intervals = [];
	for (let index = 1; index < beats.length; index++) {
		const lengthMs = beats[index].timeMs - beats[index - 1].timeMs;
		const priorMs = index > 1 ? intervals[index - 2].lengthMs : lengthMs;
		const isAccepted =
			beats[index - 1].isSound &&
			beats[index].isSound &&
			lengthMs >= MIN_INTERVAL_MS - slackMs / 2 &&
			lengthMs <= MAX_INTERVAL_MS &&
			Math.abs(lengthMs - priorMs) <= MAX_CHANGE * priorMs + slackMs;
		intervals.push({ lengthMs, endMs: beats[index].timeMs, isAccepted });
	}
	return intervals;
}

/**
 * The figures of a reading. Differences are taken only between neighbours that were both accepted.
 * A figure that has too few intervals behind it is null.
 */
export function summarizeIntervals(intervals) {
	const accepted = intervals.filter((interval) => interval.isAccepted);
	const rrIntervalsMs = accepted.map((interval) => interval.lengthMs);
	const differencesMs = [];
	for (let index = 1; index < intervals.length; index++) {
		if (intervals[index].isAccepted && intervals[index - 1].isAccepted) {
			differencesMs.push(intervals[index].lengthMs - intervals[index - 1].lengthMs);
		}
	}
	return {
		heartRateBpm: accepted.length > 0 ? 60000 / mean(rrIntervalsMs) : null,
		rmssdMs: differencesMs.length > 0 ? rootMeanSquare(differencesMs) : null,
		sdnnMs: accepted.length > 1 ? sampleStandardDeviation(rrIntervalsMs) : null,
		rrIntervalsMs,
		rrTimesMs: accepted.map((interval) => interval.endMs),
		qualityScore: accepted.length > 0 ? accepted.length / intervals.length : 0,
	};
}
