// Heart rate is the mean of the accepted intervals, so it depends on which ones were left out. That
// matters most at a fast, very variable pulse: at 150 bpm, 5 ms on the mean interval is 2 bpm.
import { judgeIntervals, summarizeIntervals } from './rules';

/** Beyond this, the misshapen beats were faster or slower than the rest. */
const MAX_SHAPE_SHIFT_BPM = 1.5;
/** About the timing error in the difference of two intervals, and how far it may move the rate. */
const SLACK_MS = 10;
const MAX_SLACK_SHIFT_BPM = 2;
const MAX_CHANCE_SHIFT_BPM = 1.2;

/** The rate if the rejection rules alone chose the intervals, with their limits moved by `slackMs`. */
function rateByRules(beats, slackMs) {
	const unmasked = beats.map(({ timeMs }) => ({ timeMs, isSound: true }));
	return summarizeIntervals(judgeIntervals(unmasked, slackMs)).heartRateBpm;
}

/** The standard error that comes of leaving beats out, had they been picked by chance. */
function chanceShiftBpm(beats, { heartRateBpm, sdnnMs, rrIntervalsMs }) {
	const meanMs = 60000 / heartRateBpm;
	// Counted from the time that passed, since one rejected interval can hide many missed beats.
	const expected = (beats[beats.length - 1].timeMs - beats[0].timeMs) / meanMs;
	const leftOut = Math.max(0, expected - rrIntervalsMs.length);
	return (heartRateBpm * (sdnnMs / meanMs) * Math.sqrt(leftOut)) / rrIntervalsMs.length;
}

/** Whether the rate in `figures` (of two or more intervals) hangs on which `beats` were left out. */
export function isRateDoubtful(beats, figures) {
	const shiftBpm = (slackMs) => Math.abs(rateByRules(beats, slackMs) - figures.heartRateBpm);
	return (
		chanceShiftBpm(beats, figures) > MAX_CHANCE_SHIFT_BPM ||
		shiftBpm(0) > MAX_SHAPE_SHIFT_BPM ||
		Math.max(shiftBpm(SLACK_MS), shiftBpm(-SLACK_MS)) > MAX_SLACK_SHIFT_BPM
	);
}
